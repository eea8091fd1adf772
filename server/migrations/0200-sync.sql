create table column_mappings (
  agency_id uuid not null default current_agency_id() references agencies,
  kind text not null,
  header_hash text not null,
  mapping encrypted_value not null,
  primary key (agency_id, kind, header_hash)
);
call enable_agency_isolation('column_mappings');
