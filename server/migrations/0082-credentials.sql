create type credential_approval as enum ('pending', 'approved', 'rejected');

create table credentials (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  -- One spelling per agency, shared with credential_requirements.type.
  type text not null,
  number encrypted_value,
  issued_on date,
  expires_on date not null check (expires_on >= issued_on),
  document_id uuid,
  approval credential_approval not null default 'approved',
  rejection_reason encrypted_value,
  -- True for the approved credential with the latest expiry of its employee and type.
  is_current boolean not null default false,
  -- JSON: the source's values at the last import.
  last_imported encrypted_value,
  created_at timestamptz not null,
  primary key (agency_id, id),
  foreign key (agency_id, employee_id) references employees,
  foreign key (agency_id, document_id) references files
);
create unique index on credentials (agency_id, employee_id, type, expires_on);
create index on credentials (agency_id, expires_on) where is_current;
create index on credentials (agency_id, created_at) where approval = 'pending';
create index on credentials (agency_id, document_id) where document_id is not null;
call enable_agency_isolation('credentials');

create table credential_requirements (
  agency_id uuid not null default current_agency_id() references agencies,
  -- Matches lower(employees.discipline).
  discipline_key text not null,
  type text not null,
  primary key (agency_id, discipline_key, type)
);
call enable_agency_isolation('credential_requirements');
