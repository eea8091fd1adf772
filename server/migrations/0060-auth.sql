-- A user has a row here once a password is set.
create table accounts (
  agency_id uuid default current_agency_id(),
  user_id uuid primary key,
  password_hash text not null,
  mfa_enrolled boolean not null default false,
  foreign key (agency_id, user_id) references users (agency_id, id) on update cascade
);
create index on accounts (agency_id, user_id);
call enable_agency_isolation('accounts');

create table setup_tokens (
  agency_id uuid not null default current_agency_id(),
  user_id uuid not null,
  token_hash bytea not null unique,
  expires_at timestamptz not null,
  primary key (agency_id, user_id),
  foreign key (agency_id, user_id) references users (agency_id, id) on delete cascade
);
call enable_agency_isolation('setup_tokens');

create table sign_in_challenges (
  agency_id uuid not null default current_agency_id(),
  id uuid primary key,
  user_id uuid not null,
  code_hash bytea not null,
  attempt_count integer not null default 0,
  send_count integer not null default 1,
  sent_at timestamptz not null,
  foreign key (agency_id, user_id) references users (agency_id, id)
);
call enable_agency_isolation('sign_in_challenges');

create table sessions (
  agency_id uuid not null default current_agency_id(),
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  foreign key (agency_id, user_id) references users (agency_id, id)
);
create index on sessions (agency_id, user_id);
call enable_agency_isolation('sessions');
