create table column_mappings (
  agency_id uuid not null default current_agency_id() references agencies,
  kind text not null,
  header_hash text not null,
  mapping encrypted_value not null,
  primary key (agency_id, kind, header_hash)
);
call enable_agency_isolation('column_mappings');

create type import_source as enum ('file', 'api', 'fhir');
create type import_run_kind as enum (
  'employees', 'clients', 'shifts', 'availability', 'credentials', 'notes', 'revenue', 'pnl',
  'budget', 'directory'
);

create table import_runs (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  kind import_run_kind not null,
  source import_source not null,
  -- The user or API key; null for a job.
  actor_name text,
  created_count integer not null,
  updated_count integer not null,
  unchanged_count integer not null,
  error_count integer not null,
  -- JSON: the first row errors.
  errors encrypted_value,
  -- Why the whole run changed nothing.
  failure_message encrypted_value,
  finished_at timestamptz not null,
  primary key (agency_id, id)
);
create index on import_runs (agency_id, finished_at, id);
create index on import_runs (agency_id)
  where source <> 'file' and created_count + updated_count + error_count = 0;
call enable_agency_isolation('import_runs');

create table fhir_sources (
  agency_id uuid primary key default current_agency_id() references agencies,
  base_url text not null,
  -- JSON: a bearer token, or OAuth client credentials.
  authorization_settings encrypted_value not null,
  next_attempt_at timestamptz not null,
  -- Null unless a pull is waiting or running.
  enqueued_at timestamptz,
  last_success_at timestamptz,
  -- Failed pulls since the last success.
  failure_count integer not null default 0,
  failure_message encrypted_value
);
call enable_agency_isolation('fhir_sources');
