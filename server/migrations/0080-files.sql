create type file_record_type as enum ('conversation', 'credential', 'obligation');

-- The contents are in FILE_STORAGE_DIRECTORY, at <agency_id>/<id>.
create table files (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  name encrypted_value not null,
  mime_type text not null,
  -- 0 until the contents have been written.
  size_bytes integer not null default 0,
  uploaded_by uuid not null,
  uploaded_at timestamptz not null,
  -- The record whose readers may read the file. Null for an unattached file.
  record_type file_record_type,
  record_id uuid check ((record_id is null) = (record_type is null)),
  primary key (agency_id, id),
  foreign key (agency_id, uploaded_by) references users (agency_id, id)
);
create index on files (agency_id, uploaded_at) where record_id is null;
call enable_agency_isolation('files');
