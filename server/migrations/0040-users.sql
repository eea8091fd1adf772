create type user_role as enum ('owner', 'admin', 'don', 'staff');

create table users (
  -- Null for an account that belongs to no agency; it cannot sign in.
  agency_id uuid default current_agency_id() references agencies,
  id uuid primary key default gen_random_uuid(),
  email text not null check (email = lower(email)),
  display_name text not null,
  role user_role not null,
  finance_access boolean not null default false,
  active boolean not null default true,
  employee_id uuid,
  created_at timestamptz not null,
  password_reset_requested_at timestamptz,
  -- A revoked invitation releases its email address. The row remains for the records that name it.
  invitation_revoked_at timestamptz check (invitation_revoked_at is null or not active),
  unique (agency_id, id),
  unique (agency_id, employee_id),
  foreign key (agency_id, employee_id) references employees
);
create unique index on users (email) where invitation_revoked_at is null;
call enable_agency_isolation('users');
