-- One row per date and source. A date with any row here takes no revenue from its shifts.
create table revenue_entries (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  date date not null,
  payer_id uuid,
  amount_cents bigint not null,
  primary key (agency_id, id),
  unique nulls not distinct (agency_id, date, payer_id),
  foreign key (agency_id, payer_id) references payers
);
call enable_agency_isolation('revenue_entries');

create type category_kind as enum ('income', 'expense');

create table pnl_categories (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  -- An account can be named after a client.
  name encrypted_value not null,
  kind category_kind not null,
  -- The kind of the report section that listed the category; null if no file has said.
  section_kind category_kind,
  primary key (agency_id, id)
);
call enable_agency_isolation('pnl_categories');

create table pnl_lines (
  agency_id uuid not null default current_agency_id(),
  id uuid not null default gen_random_uuid(),
  month text not null check (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
  category_id uuid not null,
  -- Null for a line that has only a budget.
  actual_cents bigint,
  budget_cents bigint not null default 0,
  primary key (agency_id, id),
  unique (agency_id, month, category_id),
  foreign key (agency_id, category_id) references pnl_categories
);
call enable_agency_isolation('pnl_lines');
