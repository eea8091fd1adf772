create table api_keys (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  key_hash bytea not null unique,
  key_suffix text not null,
  created_at timestamptz not null,
  last_used_at timestamptz,
  -- A revoked key remains, so that the audit log can name it.
  revoked_at timestamptz,
  primary key (agency_id, id)
);
call enable_agency_isolation('api_keys', 'select, insert, update');
