-- Up Migration

-- A user has read every alert up to sequence_number, so marking all as read writes one row.
create table alert_read_marks (
  org_id uuid not null,
  user_id uuid not null,
  sequence_number bigint not null,
  read_at timestamptz(3) not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references users (org_id, id)
);
call isolate_tenant_table('alert_read_marks');
