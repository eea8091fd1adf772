create type actor_type as enum ('user', 'api_key', 'job', 'operator');

create table audit_events (
  agency_id uuid not null default current_agency_id() references agencies,
  id bigint generated always as identity,
  actor_type actor_type not null,
  user_id uuid,
  -- The name of the API key or the job.
  actor_name text,
  action text not null,
  entity text not null,
  entity_id text,
  -- Ids, counts, dates and enum values only: this column is not encrypted.
  details jsonb,
  reason encrypted_value,
  -- Milliseconds, the precision of a list cursor.
  at timestamptz(3) not null,
  primary key (agency_id, at, id),
  foreign key (agency_id, user_id) references users (agency_id, id)
);
create index on audit_events (agency_id, user_id, at, id);
create index on audit_events (agency_id, action, at, id);
create index on audit_events (agency_id, entity, at, id);
call enable_agency_isolation('audit_events', 'select, insert');
