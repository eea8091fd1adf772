create type phone_platform as enum ('ios', 'android');
create type push_priority as enum ('normal', 'high');

create table notifications (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  kind text not null,
  title encrypted_value not null,
  body encrypted_value not null,
  path text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (agency_id, id),
  foreign key (agency_id, user_id) references users (agency_id, id) on delete cascade
);
create index on notifications (agency_id, user_id, created_at, id);
create index on notifications (agency_id, user_id, kind) where read_at is null;
call enable_agency_isolation('notifications');

create table push_tokens (
  agency_id uuid not null default current_agency_id(),
  token text not null,
  user_id uuid not null,
  device_id uuid not null,
  platform phone_platform not null,
  primary key (agency_id, token),
  foreign key (agency_id, user_id) references users (agency_id, id) on delete cascade
);
create index on push_tokens (agency_id, user_id);
call enable_agency_isolation('push_tokens');

-- Pushes that the gateway has not accepted yet. Their text names no client.
create table push_deliveries (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  title text not null,
  body text not null,
  path text not null,
  priority push_priority not null,
  thread_id text,
  is_reminder boolean not null default false,
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null,
  primary key (agency_id, id),
  foreign key (agency_id, user_id) references users (agency_id, id) on delete cascade
);
create unique index on push_deliveries (agency_id, user_id) where is_reminder;
call enable_agency_isolation('push_deliveries');

create table reminder_runs (
  agency_id uuid not null default current_agency_id() references agencies,
  job_name text not null,
  last_run_date date not null,
  primary key (agency_id, job_name)
);
call enable_agency_isolation('reminder_runs');

create table sent_reminders (
  agency_id uuid not null default current_agency_id() references agencies,
  subject_id uuid not null,
  due_date date not null,
  -- The smallest reminder day sent so far.
  reminder_day integer not null,
  primary key (agency_id, subject_id, due_date)
);
call enable_agency_isolation('sent_reminders');
