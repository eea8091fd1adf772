-- Agency transactions switch to this role, so row-level security applies even to a superuser's
-- connection. Roles are shared by all databases of a cluster, so it may exist already.
do $$
begin
  if not exists (select from pg_roles where rolname = 'hearthline_app') then
    create role hearthline_app nologin;
  end if;
exception
  when duplicate_object or unique_violation then null;
end
$$;

do $$
begin
  set local role hearthline_app;
  reset role;
exception
  when insufficient_privilege then grant hearthline_app to current_user;
end
$$;

grant usage on schema public to hearthline_app;

-- Key rotation finds the columns to re-encrypt by this domain.
create domain encrypted_value as bytea;

create function current_agency_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('hearthline.agency_id', true), '')::uuid;

create procedure enable_agency_isolation(
  table_name regclass,
  privileges text default 'select, insert, update, delete'
)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  -- The subquery hides the id from the planner. A prepared statement's plan serves every agency,
  -- and one that was made for an empty agency can run for minutes on a large one.
  execute format(
    'create policy agency_isolation on %s using (agency_id = (select current_agency_id()))',
    table_name
  );
  execute format('grant %s on %s to hearthline_app', privileges, table_name);
end
$$;

create function enqueue_job(
  name text, payload json, run_at timestamptz, max_attempts integer, job_key text
) returns void
language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
begin
  perform graphile_worker.add_job(
    name,
    json_build_object('agencyId', public.current_agency_id(), 'payload', payload),
    run_at => run_at, max_attempts => max_attempts, job_key => job_key
  );
end
$$;
revoke execute on function enqueue_job from public;
grant execute on function enqueue_job to hearthline_app;

-- Analyzes the tables that have doubled in size. Autovacuum would, but up to a minute later, and
-- until then queries would run with plans for nearly empty tables.
create function analyze_grown_tables() returns void
language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
declare
  table_name regclass;
begin
  for table_name in
    select oid from pg_class
    where relrowsecurity and relnamespace = 'public'::regnamespace
      and pg_relation_size(oid) / current_setting('block_size')::integer > 2 * relpages + 1
  loop
    execute format('analyze (skip_locked) %s', table_name);
  end loop;
end
$$;
revoke execute on function analyze_grown_tables from public;
grant execute on function analyze_grown_tables to hearthline_app;

-- The ids of the keys that stored values may be encrypted with.
create table encryption_keys (
  key_id text primary key
);

-- The columns and their order are those of rate-limiter-flexible.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
