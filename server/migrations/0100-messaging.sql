create type conversation_type as enum ('direct', 'group');

create table conversations (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  type conversation_type not null,
  name encrypted_value check ((name is not null) = (type = 'group')),
  -- The two user ids, sorted and joined: two people have one direct conversation.
  direct_key text check ((direct_key is not null) = (type = 'direct')),
  last_sequence_number integer not null default 0,
  last_activity_at timestamptz not null,
  primary key (agency_id, id),
  unique (agency_id, direct_key)
);
call enable_agency_isolation('conversations');

create table conversation_members (
  agency_id uuid not null default current_agency_id(),
  conversation_id uuid not null,
  user_id uuid not null,
  joined_sequence_number integer not null,
  read_sequence_number integer not null,
  -- The member's own messages after read_sequence_number. With it, the unread count is a
  -- subtraction instead of a scan of messages.
  sent_since_read_count integer not null default 0,
  primary key (agency_id, conversation_id, user_id),
  foreign key (agency_id, conversation_id) references conversations,
  foreign key (agency_id, user_id) references users (agency_id, id)
);
create index on conversation_members (agency_id, user_id, conversation_id);
call enable_agency_isolation('conversation_members');

create table messages (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null,
  sequence_number integer not null,
  sender_id uuid not null,
  client_message_id text not null,
  body encrypted_value not null,
  stat boolean not null,
  attachment_file_id uuid,
  sent_at timestamptz not null,
  primary key (agency_id, id),
  unique (agency_id, conversation_id, sequence_number),
  unique (agency_id, client_message_id, sender_id),
  foreign key (agency_id, conversation_id) references conversations,
  foreign key (agency_id, sender_id) references users (agency_id, id),
  foreign key (agency_id, attachment_file_id) references files
);
call enable_agency_isolation('messages');

-- One row for each recipient of a STAT message.
create table stat_receipts (
  agency_id uuid not null default current_agency_id(),
  message_id uuid not null,
  user_id uuid not null,
  conversation_id uuid not null,
  read_at timestamptz,
  remaining_push_count integer not null,
  -- Null when no further push or email is due.
  next_push_at timestamptz,
  next_email_at timestamptz,
  email_attempt_count integer not null default 0,
  primary key (agency_id, message_id, user_id),
  foreign key (agency_id, message_id) references messages,
  foreign key (agency_id, conversation_id) references conversations,
  foreign key (agency_id, user_id) references users (agency_id, id)
);
create index on stat_receipts (agency_id, user_id, conversation_id) where read_at is null;
create index on stat_receipts (agency_id, next_push_at) where next_push_at is not null;
create index on stat_receipts (agency_id, next_email_at) where next_email_at is not null;
call enable_agency_isolation('stat_receipts');
