-- Up Migration

create table approvals (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null references organizations,
  sequence_number bigint generated always as identity,
  subject_type text not null check (subject_type in ('procedure', 'document', 'expense')),
  subject_id uuid not null,
  -- Copied at the request, so that the history outlives a purged document or a deleted expense.
  subject_title text not null,
  property_id uuid not null,
  -- The subject itself, or the procedure of an expense.
  procedure_id uuid,
  amount_mxn numeric(12, 2) check (amount_mxn >= 0),
  target_stage text check (target_stage in ('en_proceso', 'concluido')),
  -- The stage that a withdrawal restores.
  previous_stage text,
  approver_role text not null default 'approver' check (approver_role in ('approver', 'admin')),
  request_note text,
  requested_by uuid not null,
  requested_at timestamptz(3) not null,
  state text not null default 'pending'
    check (state in ('pending', 'approved', 'rejected', 'withdrawn')),
  -- Null when the server withdrew the request by itself.
  decided_by uuid,
  decided_at timestamptz(3),
  note text,
  primary key (org_id, id),
  foreign key (org_id, property_id) references properties,
  foreign key (org_id, procedure_id) references procedures,
  foreign key (org_id, requested_by) references users (org_id, id),
  foreign key (org_id, decided_by) references users (org_id, id),
  check ((state = 'pending') = (decided_at is null)),
  check (state <> 'rejected' or note is not null),
  check (state = 'withdrawn' or decided_by <> requested_by)
);
create unique index approvals_one_pending_per_subject
  on approvals (org_id, subject_id) where state = 'pending';
create index on approvals (org_id, sequence_number);
create index on approvals (org_id, decided_at, id);
create index on approvals (org_id, subject_id);
create index on approvals (org_id, property_id);
create index on approvals (org_id, procedure_id);
call isolate_tenant_table('approvals');

create table alerts (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null,
  sequence_number bigint generated always as identity,
  user_id uuid not null,
  kind text not null check (kind in ('expiry', 'due', 'approval')),
  document_id uuid,
  procedure_id uuid,
  approval_id uuid,
  subject_id uuid not null
    generated always as (coalesce(approval_id, document_id, procedure_id)) stored,
  -- The expiry or due date. It and lead_day_count are null in an approval alert.
  target_on date,
  lead_day_count integer,
  fire_on date not null,
  -- Alerts with the same key share one row of the inbox.
  group_key text collate "C" not null,
  -- A cancelled row stays, so that undoing a change does not announce a lead day again.
  state text not null default 'active' check (state in ('active', 'superseded', 'cancelled')),
  -- The daily run whose email and push carry the alert.
  digest_on date,
  read_at timestamptz(3),
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  unique nulls not distinct (org_id, subject_id, user_id, target_on, lead_day_count),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, document_id) references documents on delete cascade,
  foreign key (org_id, procedure_id) references procedures,
  foreign key (org_id, approval_id) references approvals
);
create index on alerts (user_id, sequence_number) where state <> 'cancelled';
create index on alerts (user_id, group_key) include (org_id, kind, sequence_number, read_at)
  where state = 'active';
create index on alerts (document_id);
call isolate_tenant_table('alerts');

alter table organizations add column last_alert_run_on date;

-- A directory table, because a phone can pass to a user of another organization.
create table push_tokens (
  token text primary key,
  platform text not null check (platform in ('ios', 'android')),
  org_id uuid not null,
  user_id uuid not null,
  session_id uuid not null references sessions on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on push_tokens (session_id);
create index on push_tokens (org_id, user_id);
call isolate_directory_table('push_tokens');
