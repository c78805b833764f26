-- Up Migration

create table reviews (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null references organizations,
  property_id uuid not null,
  name text not null,
  due_on date,
  created_by uuid not null,
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, property_id) references properties,
  foreign key (org_id, created_by) references users (org_id, id)
);
create index on reviews (org_id, created_at, id);
create index on reviews (org_id, property_id);
call isolate_tenant_table('reviews');

create table review_items (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null,
  review_id uuid not null,
  position integer not null,
  label text not null,
  type_id uuid,
  document_id uuid,
  -- Stays true when the purge clears document_id, so the item is still flagged.
  is_linked boolean not null default false,
  done boolean not null default false,
  done_by uuid,
  done_at timestamptz(3),
  primary key (org_id, id),
  unique (org_id, review_id, position),
  foreign key (org_id, review_id) references reviews on delete cascade,
  foreign key (org_id, type_id) references document_types on delete set null (type_id),
  foreign key (org_id, document_id) references documents on delete set null (document_id),
  foreign key (org_id, done_by) references users (org_id, id),
  check (is_linked or document_id is null)
);
create index on review_items (org_id, document_id) where document_id is not null;
call isolate_tenant_table('review_items');
