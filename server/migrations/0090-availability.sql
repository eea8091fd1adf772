create table availability_blocks (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  -- 0 is Sunday.
  weekday integer not null check (weekday between 0 and 6),
  -- Minutes since midnight in the agency's time zone.
  start_min integer not null check (start_min >= 0),
  end_min integer not null check (end_min > start_min and end_min <= 1440),
  primary key (agency_id, id),
  foreign key (agency_id, employee_id) references employees
);
create index on availability_blocks (agency_id, employee_id);
call enable_agency_isolation('availability_blocks');
