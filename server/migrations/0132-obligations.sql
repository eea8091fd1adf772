create type obligation_status as enum ('open', 'overdue', 'done', 'void');

create table obligations (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  title encrypted_value not null,
  category compliance_category not null,
  status obligation_status not null default 'open',
  due_date date not null,
  -- The due date that had passed when the obligation was first moved.
  missed_due_date date,
  scored_due_date date not null generated always as (coalesce(missed_due_date, due_date)) stored,
  recurrence obligation_recurrence not null,
  -- The series' day of the month, which due_date falls short of in a shorter month.
  series_day integer not null check (series_day between 1 and 31),
  previous_id uuid,
  owner_id uuid not null,
  reminder_days integer[] not null,
  catalog_requirement_id uuid references catalog_requirements,
  agency_requirement_id uuid,
  completed_on date,
  completed_at timestamptz,
  completed_by uuid,
  evidence_note encrypted_value,
  evidence_file_id uuid,
  void_reason encrypted_value,
  primary key (agency_id, id),
  unique (agency_id, previous_id),
  check (catalog_requirement_id is null or agency_requirement_id is null),
  foreign key (agency_id, previous_id) references obligations,
  foreign key (agency_id, owner_id) references users (agency_id, id),
  foreign key (agency_id, completed_by) references users (agency_id, id),
  foreign key (agency_id, evidence_file_id) references files,
  foreign key (agency_id, agency_requirement_id) references agency_requirements
    on delete set null (agency_requirement_id)
);
create index obligations_by_due_date on obligations (agency_id, due_date, id);
create index obligations_by_scored_due_date on obligations (agency_id, scored_due_date);
create index pending_obligations on obligations (agency_id, due_date, id)
  where status in ('open', 'overdue');
call enable_agency_isolation('obligations', 'select, insert, update');
