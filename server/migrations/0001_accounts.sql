-- Up Migration

create function get_current_org_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.org_id', true), '')::uuid;

-- A tenant table shows no rows until app.org_id is set. FORCE applies the policy to its owner.
create procedure isolate_tenant_table(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', table_name);
  execute format(
    'create policy org_isolation on %s using (org_id = get_current_org_id())', table_name);
end $$;

-- A directory table is read before an organization is known, and is isolated once one is set.
create procedure isolate_directory_table(table_name regclass, org_column text default 'org_id')
language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', table_name);
  execute format(
    'create policy org_isolation on %s
       using (get_current_org_id() is null or %I = get_current_org_id())',
    table_name, org_column);
end $$;

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  default_lead_days integer[] not null,
  -- Incremented by every write transaction of the organization.
  change_version bigint not null default 0,
  -- The highest change_version of a purged row. An older snapshot has missed a deletion.
  purged_change_version bigint not null default 0,
  created_at timestamptz(3) not null
);
call isolate_directory_table('organizations', 'id');

create function set_change_version() returns trigger language plpgsql as $$
begin
  new.change_version := (select change_version from organizations where id = new.org_id);
  return new;
end $$;

-- Adds a table to the change feed.
create procedure track_changes(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s add column change_version bigint not null', table_name);
  execute format('create index on %s (org_id, change_version, id)', table_name);
  execute format(
    'create trigger set_change_version before insert or update on %s
       for each row execute function set_change_version()',
    table_name);
end $$;

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  email text not null unique check (email = lower(email)),
  display_name text not null,
  role text not null check (role in ('member', 'approver', 'admin')),
  active boolean not null default true,
  password_hash text,
  created_at timestamptz(3) not null,
  unique (org_id, id)
);
call isolate_directory_table('users');
call track_changes('users');

create table sessions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  kind text not null check (kind in ('phone', 'console')),
  token_hash text not null unique,
  last_used_at timestamptz(3) not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on sessions (org_id, user_id);
call isolate_directory_table('sessions');

-- Emailed single-use secrets. A new one replaces the user's previous one of the same purpose.
create table one_time_secrets (
  org_id uuid not null,
  user_id uuid not null,
  purpose text not null check (purpose in ('magic_link', 'set_password')),
  secret_hash text not null,
  expires_at timestamptz(3) not null,
  primary key (user_id, purpose),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on one_time_secrets (secret_hash);
call isolate_directory_table('one_time_secrets');

create table sign_in_attempts (
  action text not null,
  email text not null,
  attempt_count integer not null,
  expires_at timestamptz(3) not null,
  primary key (email, action)
);
