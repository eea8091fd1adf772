create table employees (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  external_id text,
  -- A keyed hash of the normalized id. Null after a key rotation, until the next import.
  external_id_hash bytea,
  name text not null,
  discipline text not null,
  phone encrypted_value,
  email encrypted_value,
  active boolean not null default true,
  -- Null for a person who was added in the app.
  synced_at timestamptz,
  -- JSON: the source's values at the last import.
  last_imported encrypted_value,
  primary key (agency_id, id),
  unique (agency_id, external_id)
);
create index on employees (agency_id, external_id_hash);
call enable_agency_isolation('employees');

create type client_status as enum ('active', 'discharged');

create table clients (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  -- Often a medical record number. Imports keep it unique, under the agency's directory lock.
  external_id encrypted_value,
  external_id_hash bytea,
  name encrypted_value not null,
  status client_status not null default 'active',
  -- JSON: { latitude, longitude }.
  location encrypted_value,
  -- Null for a person who was added in the app.
  synced_at timestamptz,
  -- JSON: the source's values at the last import.
  last_imported encrypted_value,
  primary key (agency_id, id)
);
create index on clients (agency_id, external_id_hash);
call enable_agency_isolation('clients');
