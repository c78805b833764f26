-- Up Migration

-- One drop of files in the web console.
create table upload_batches (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null references organizations,
  name text not null,
  file_count integer not null,
  created_by uuid not null,
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, created_by) references users (org_id, id)
);
create index on upload_batches (org_id, created_at);
call isolate_tenant_table('upload_batches');

create table upload_entries (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null,
  batch_id uuid not null,
  path text not null,
  -- As the browser reported it. Null when the browser did not read the file.
  sha256 text,
  -- What the path names.
  property_id uuid,
  type_id uuid,
  state text not null check (state in ('pending', 'uploaded', 'skipped', 'rejected')),
  reason text,
  document_id uuid,
  primary key (org_id, id),
  foreign key (org_id, batch_id) references upload_batches,
  foreign key (org_id, property_id) references properties,
  foreign key (org_id, type_id) references document_types,
  foreign key (org_id, document_id) references documents on delete set null (document_id)
);
create index on upload_entries (org_id, batch_id, path, id);
create index on upload_entries (org_id, document_id);
call isolate_tenant_table('upload_entries');
