-- One user on one phone, from sign-in to sign-out. It outlasts the sessions that time out on it.
create table devices (
  agency_id uuid not null default current_agency_id(),
  id uuid not null,
  user_id uuid not null,
  token_hash bytea not null,
  name encrypted_value not null,
  quick_sign_in_hash bytea unique,
  quick_sign_in_expires_at timestamptz,
  last_seen_at timestamptz not null,
  primary key (agency_id, id),
  unique (token_hash, user_id),
  foreign key (agency_id, user_id) references users (agency_id, id) on delete cascade
);
create index on devices (agency_id, user_id);
call enable_agency_isolation('devices');

alter table sessions
  -- Has no row in devices until the client registers; a script never does.
  add column device_id uuid not null default gen_random_uuid(),
  add column is_quick_sign_in boolean not null default false;
