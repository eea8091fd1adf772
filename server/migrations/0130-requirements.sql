create type compliance_category as enum (
  'general', 'background_checks', 'client_rights', 'clinical', 'emergency_preparedness',
  'employee_health', 'governance', 'incident_reporting', 'infection_control', 'licensure',
  'personnel', 'privacy_security', 'quality', 'records', 'supervision', 'training',
  'workplace_safety'
);
create type obligation_recurrence as enum (
  'none', 'monthly', 'quarterly', 'semiannual', 'annual', 'biennial'
);
create type license_type as enum ('home_care', 'home_health', 'medicare');
create type requirement_scope as enum ('agency', 'client', 'employee', 'event');

-- Shared by all agencies, and written only by migrations.
create table catalog_requirements (
  id uuid primary key default gen_random_uuid(),
  -- 'US' for a federal requirement.
  state text not null,
  code text not null unique,
  title text not null,
  category compliance_category not null,
  recurrence obligation_recurrence not null,
  -- An interval that is not a number of months.
  interval_days integer,
  scope requirement_scope not null,
  -- The regulation's own term for whom it covers.
  applies_to text not null,
  license_types license_type[] not null,
  -- True where only the rule's number and topic were confirmed.
  needs_verification boolean not null,
  -- The copy of the rule that the entry was checked against.
  source text not null
);
grant select on catalog_requirements to hearthline_app;

create table agency_requirements (
  agency_id uuid not null default current_agency_id() references agencies,
  id uuid not null default gen_random_uuid(),
  code encrypted_value not null,
  title encrypted_value not null,
  category compliance_category not null,
  recurrence obligation_recurrence not null,
  primary key (agency_id, id)
);
call enable_agency_isolation('agency_requirements');

create table agency_licenses (
  agency_id uuid not null default current_agency_id() references agencies,
  license_type license_type not null,
  primary key (agency_id, license_type)
);
call enable_agency_isolation('agency_licenses');
