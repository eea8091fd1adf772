create type policy_status as enum ('draft', 'published', 'archived');

create table policies (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  status policy_status not null default 'draft',
  current_version integer not null,
  -- The version in force, which stays behind current_version while a newer draft exists.
  published_version integer,
  primary key (agency_id, id),
  check ((status = 'published') = (published_version is not null))
);
call enable_agency_isolation('policies', 'select, insert, update');

create table policy_versions (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  policy_id uuid not null,
  version integer not null,
  title encrypted_value not null,
  -- JSON: { html, blocks }, both sanitized.
  content encrypted_value not null,
  edited_by uuid not null,
  edited_at timestamptz not null,
  published_at timestamptz,
  restored_from_version integer,
  primary key (agency_id, id),
  unique (agency_id, policy_id, version),
  foreign key (agency_id, policy_id) references policies,
  foreign key (agency_id, edited_by) references users (agency_id, id)
);
call enable_agency_isolation('policy_versions', 'select, insert, update');
