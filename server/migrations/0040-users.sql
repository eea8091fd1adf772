create type user_role as enum ('owner', 'admin', 'don', 'staff');

create table users (
  -- Null for an account that belongs to no agency; it cannot sign in.
  agency_id uuid default current_agency_id() references agencies,
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  display_name text not null,
  role user_role not null,
  finance_access boolean not null default false,
  active boolean not null default true,
  employee_id uuid,
  created_at timestamptz not null,
  unique (agency_id, id),
  unique (agency_id, employee_id),
  foreign key (agency_id, employee_id) references employees
);
call enable_agency_isolation('users');
