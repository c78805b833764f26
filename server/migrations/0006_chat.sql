-- Up Migration

create table chat_messages (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  sequence_number bigint generated always as identity,
  channel text not null check (channel in ('copilot', 'legal')),
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  property_ids uuid[] not null default '{}',
  citations jsonb not null default '[]',
  -- Whatever else the channel shows or needs for a follow-up question.
  details jsonb not null default '{}',
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on chat_messages (org_id, user_id, channel, sequence_number);
call isolate_tenant_table('chat_messages');
