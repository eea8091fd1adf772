create type note_status as enum ('pending', 'scored', 'failed', 'reviewed');

create table notes (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  external_id text,
  client_id uuid not null,
  employee_id uuid not null,
  text encrypted_value not null,
  -- Increases when an import changes the note, so that a score of the old text is not stored.
  version integer not null default 1,
  written_at timestamptz not null,
  status note_status not null default 'pending',
  -- The override if there is one, otherwise original_score.
  score integer,
  original_score integer,
  scorer_name text,
  -- JSON: { findings, rubricElements }.
  score_details encrypted_value,
  failed_attempt_count integer not null default 0,
  -- When scoring is due. During an attempt, when to presume that its process has died.
  next_attempt_at timestamptz,
  -- True while a backlog job is scoring the note.
  claimed_by_backlog boolean not null default false,
  override_reason encrypted_value,
  reviewed_at timestamptz,
  reviewed_by uuid,
  -- Failed notes, then scores from the lowest, then pending notes.
  review_rank integer not null generated always as (
    coalesce(score, case when status = 'failed' then -1 else 101 end)
  ) stored,
  primary key (agency_id, id),
  unique (agency_id, external_id),
  foreign key (agency_id, client_id) references clients,
  foreign key (agency_id, employee_id) references employees,
  foreign key (agency_id, reviewed_by) references users (agency_id, id)
);
-- The ids of a filtered page of notes come from one of these indexes alone.
create index on notes (agency_id, review_rank, written_at desc, id desc)
  include (client_id, employee_id, reviewed_at);
create index on notes (agency_id, review_rank, written_at desc, id desc)
  include (client_id, employee_id) where reviewed_at is null;
create index on notes (agency_id, client_id, written_at, id);
create index on notes (agency_id, written_at) include (score);
create index on notes (agency_id, next_attempt_at) where next_attempt_at is not null;
create index on notes (agency_id) where claimed_by_backlog;
call enable_agency_isolation('notes', 'select, insert, update');

create table note_revisions (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  note_id uuid not null,
  text encrypted_value not null,
  replaced_at timestamptz not null,
  primary key (agency_id, id),
  foreign key (agency_id, note_id) references notes
);
create index on note_revisions (agency_id, note_id);
call enable_agency_isolation('note_revisions', 'select, insert, update');

create type alert_severity as enum ('high', 'medium', 'low');

create table clinical_alerts (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  client_id uuid not null,
  severity alert_severity not null,
  -- JSON: the finding that the alert shows. Its kind describes the client, so it is encrypted too.
  finding encrypted_value not null,
  -- The note of that finding.
  note_id uuid not null,
  note_written_at timestamptz not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  -- Null with a closed_at when a new score closed the alert.
  acknowledged_by uuid,
  action_taken encrypted_value,
  false_alarm boolean not null default false,
  primary key (agency_id, id),
  foreign key (agency_id, client_id) references clients,
  foreign key (agency_id, note_id) references notes,
  foreign key (agency_id, acknowledged_by) references users (agency_id, id)
);
create index on clinical_alerts (agency_id, client_id) where closed_at is null;
create index on clinical_alerts (agency_id, closed_at, id) where closed_at is not null;
call enable_agency_isolation('clinical_alerts', 'select, insert, update');

-- At most one row per note and alert kind.
create table note_findings (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  note_id uuid not null,
  client_id uuid not null,
  written_at timestamptz not null,
  severity alert_severity not null,
  finding encrypted_value not null,
  -- Null when the note was too old to open an alert.
  alert_id uuid,
  primary key (agency_id, id),
  foreign key (agency_id, note_id) references notes,
  foreign key (agency_id, client_id) references clients,
  foreign key (agency_id, alert_id) references clinical_alerts
);
create index on note_findings (agency_id, note_id);
create index on note_findings (agency_id, alert_id);
create index on note_findings (agency_id, written_at) where severity = 'high';
call enable_agency_isolation('note_findings');

create table vital_thresholds (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  -- Null for the agency's row.
  client_id uuid,
  -- JSON. A client's row has only the limits that differ from the agency's.
  limits encrypted_value not null,
  primary key (agency_id, id),
  unique nulls not distinct (agency_id, client_id),
  foreign key (agency_id, client_id) references clients
);
call enable_agency_isolation('vital_thresholds');

create table care_metric_targets (
  agency_id uuid not null default current_agency_id() references agencies,
  key text not null,
  target double precision not null,
  primary key (agency_id, key)
);
call enable_agency_isolation('care_metric_targets');
