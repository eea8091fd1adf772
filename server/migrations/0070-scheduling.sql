-- A private payer is often the client, so the name is encrypted; shifts group by the id.
create table payers (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  name encrypted_value not null,
  primary key (agency_id, id)
);
call enable_agency_isolation('payers');

create type shift_status as enum (
  'open', 'filled', 'in_progress', 'completed', 'processed', 'cancelled'
);

create table shifts (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  external_id text,
  client_id uuid not null,
  employee_id uuid,
  payer_id uuid,
  -- Shared by the weeks of a repeating shift that was added in the app.
  series_id uuid,
  -- The date of start_at in the agency's time zone.
  start_date date not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  clock_in_at timestamptz,
  clock_out_at timestamptz,
  -- The clock-in that completing as scheduled filled in. While clock_in_at equals it, it is no
  -- evidence of when the visit began.
  assumed_clock_in_at timestamptz,
  -- From the client's home; null unless both locations are known.
  clock_in_distance_feet integer,
  bill_rate_cents integer,
  cancelled boolean not null default false,
  processed_at timestamptz,
  -- JSON: the source's values at the last import.
  last_imported encrypted_value,
  status shift_status not null generated always as (
    case
      when cancelled then 'cancelled'::shift_status
      when processed_at is not null then 'processed'::shift_status
      when employee_id is null then 'open'::shift_status
      when clock_out_at is not null then 'completed'::shift_status
      when clock_in_at is not null then 'in_progress'::shift_status
      else 'filled'::shift_status
    end
  ) stored,
  primary key (agency_id, id),
  unique (agency_id, external_id),
  foreign key (agency_id, client_id) references clients,
  foreign key (agency_id, employee_id) references employees,
  foreign key (agency_id, payer_id) references payers
);
create index on shifts (agency_id, start_date, start_at, id);
create index on shifts (agency_id, employee_id, start_date);
create index on shifts (agency_id, client_id, start_date);
-- Enum comparison is not leakproof, so under row-level security a status filter uses an index only
-- when the index is partial on that status and the query has the status as a literal.
create index on shifts (agency_id, start_at) where status = 'filled';
create index on shifts (agency_id, start_date, start_at, id) where status = 'open';
create index on shifts (agency_id, end_at) where status = 'in_progress';
create index on shifts (agency_id, start_date, start_at, id) where status = 'completed';
-- A year of revenue is summed from this index alone.
create index on shifts (agency_id, start_date) include (status, bill_rate_cents)
  where status in ('completed', 'processed');
call enable_agency_isolation('shifts');

create type exception_type as enum ('missed_visit', 'late_clock_in', 'gps_mismatch', 'overtime');

create table shift_exceptions (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  shift_id uuid not null,
  type exception_type not null,
  -- Minutes late, minutes past the weekly limit, or feet from the client's home.
  magnitude integer,
  created_at timestamptz not null,
  -- When the admins were told of a missed visit.
  notified_at timestamptz,
  resolved_at timestamptz,
  -- Null with a resolved_at when the exception closed because its condition stopped holding.
  resolved_by uuid,
  note encrypted_value,
  primary key (agency_id, id),
  unique (agency_id, shift_id, type),
  foreign key (agency_id, shift_id) references shifts,
  foreign key (agency_id, resolved_by) references users (agency_id, id)
);
create index on shift_exceptions (agency_id, shift_id) where resolved_at is null;
call enable_agency_isolation('shift_exceptions');

-- The latest clock-in or clock-out that a sync or an import has delivered.
create table clock_watermarks (
  agency_id uuid primary key default current_agency_id() references agencies,
  latest_clock_at timestamptz not null
);
call enable_agency_isolation('clock_watermarks');
