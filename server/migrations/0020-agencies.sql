create table agencies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  state text not null check (length(state) = 2),
  timezone text not null,
  suspended boolean not null default false,
  late_clock_in_minutes integer not null default 10,
  missed_visit_minutes integer not null default 60,
  overtime_weekly_hours integer not null default 40,
  gps_mismatch_feet integer not null default 500,
  created_at timestamptz not null
);
alter table agencies enable row level security;
create policy agency_isolation on agencies using (id = current_agency_id());
grant select, insert, update on agencies to hearthline_app;
