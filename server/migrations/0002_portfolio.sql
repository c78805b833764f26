-- Up Migration

create table document_types (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null references organizations,
  key text,
  name text not null,
  keywords text[] not null default '{}',
  required_for text[] not null default '{}',
  expires boolean not null default true,
  lead_days integer[],
  position integer not null,
  primary key (org_id, id),
  unique (org_id, key)
);
call isolate_tenant_table('document_types');
call track_changes('document_types');

create table properties (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null references organizations,
  name text not null,
  street text not null,
  municipality text not null,
  state text not null,
  postal_code text not null check (postal_code ~ '^[0-9]{5}$'),
  cadastral_key text,
  type text not null
    check (type in ('comercial', 'habitacional', 'industrial', 'terreno', 'oficinas')),
  -- [{ typeId, isRequired, reason }]
  slot_overrides jsonb not null default '[]',
  archived boolean not null default false,
  updated_at timestamptz(3) not null,
  primary key (org_id, id)
);
create index on properties (org_id, archived, name, id);
call isolate_tenant_table('properties');
call track_changes('properties');

create table documents (
  id uuid not null,
  org_id uuid not null references organizations,
  -- Suggestions until the document has a version.
  property_id uuid,
  type_id uuid,
  label text,
  -- The slot that the upload started from.
  requested_property_id uuid,
  requested_type_id uuid,
  origin text not null check (origin in ('phone', 'bulk')),
  idempotency_key text,
  file_name text not null,
  storage_key text not null,
  mime_type text not null,
  size_bytes integer not null,
  sha256 text not null,
  page_count integer,
  has_thumbnail boolean not null default false,
  has_preview boolean not null default false,
  state text not null
    check (state in ('processing', 'needs_review', 'filed', 'failed', 'superseded')),
  version integer,
  is_history boolean not null default false,
  issued_on date,
  expires_on date,
  has_no_expiry boolean not null default false,
  extracted jsonb not null default '{"amountMxn": null, "referenceNumber": null}',
  sources jsonb not null default '{}',
  candidates jsonb not null default '{"propertyIds": [], "typeIds": [], "dates": []}',
  confidence double precision check (confidence between 0 and 1),
  review_reason text,
  duplicate_of_id uuid,
  uploaded_by uuid not null,
  uploaded_at timestamptz(3) not null,
  classified_at timestamptz(3),
  confirmed_at timestamptz(3),
  deleted_at timestamptz(3),
  primary key (org_id, id),
  unique (org_id, uploaded_by, idempotency_key),
  foreign key (org_id, property_id) references properties,
  foreign key (org_id, type_id) references document_types,
  foreign key (org_id, requested_property_id) references properties,
  foreign key (org_id, requested_type_id) references document_types,
  foreign key (org_id, duplicate_of_id) references documents on delete set null (duplicate_of_id),
  foreign key (org_id, uploaded_by) references users (org_id, id),
  check ((state in ('filed', 'superseded')) = (version is not null)),
  check (version is null or (property_id is not null and type_id is not null)),
  check (state <> 'filed' or (deleted_at is null and not is_history))
);
create unique index documents_one_filed_per_series
  on documents (org_id, property_id, type_id, label) nulls not distinct where state = 'filed';
create unique index documents_unique_version
  on documents (org_id, property_id, type_id, label, version) nulls not distinct
  where version is not null;
create index on documents (org_id, uploaded_at, id);
create index on documents (org_id, property_id, uploaded_at, id);
create index on documents (org_id, state, uploaded_at, id) where state <> 'filed';
create index on documents (org_id, sha256);
create index on documents (org_id, deleted_at) where deleted_at is not null;
create index on documents (org_id, duplicate_of_id) where duplicate_of_id is not null;
call isolate_tenant_table('documents');
call track_changes('documents');

create extension if not exists unaccent;
create text search configuration spanish_unaccent (copy = spanish);
alter text search configuration spanish_unaccent
  alter mapping for word, hword, hword_part with unaccent, spanish_stem;

create table document_text_storage (
  org_id uuid not null,
  document_id uuid not null,
  content text not null,
  -- Without the translation, the parser keeps "-04417" of a folio as one signed token.
  search_vector tsvector not null generated always as
    (to_tsvector('spanish_unaccent', translate(content, '-/.@_+<>', '        '))) stored,
  primary key (org_id, document_id),
  foreign key (org_id, document_id) references documents on delete cascade
);
create index on document_text_storage using gin (search_vector);
call isolate_tenant_table('document_text_storage');

-- The @@ operator is not leakproof, so a row-level policy would disable the GIN index. Queries use
-- this view instead: it reads the table as its owner and applies the same filter.
alter table document_text_storage no force row level security;
create view document_texts as
  select * from document_text_storage where org_id = get_current_org_id() with check option;

-- One row for each document in `processing`, so that one query finds the stalled ones.
create table pending_classifications (
  org_id uuid not null,
  document_id uuid not null,
  origin text not null,
  queued_at timestamptz(3) not null,
  started_at timestamptz(3),
  primary key (org_id, document_id),
  foreign key (org_id, document_id) references documents on delete cascade
);
call isolate_directory_table('pending_classifications');

create table worker_heartbeat (last_seen_at timestamptz(3) not null);
insert into worker_heartbeat values ('epoch');

create table audit_events (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null references organizations,
  sequence_number bigint generated always as identity,
  -- Null when the server acted by itself.
  actor_id uuid,
  action text not null,
  subject_id uuid not null,
  property_id uuid,
  summary text not null,
  -- [{ field, oldValue, newValue }]
  changes jsonb not null default '[]',
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, actor_id) references users (org_id, id),
  foreign key (org_id, property_id) references properties
);
create index on audit_events (org_id, sequence_number);
create index on audit_events (org_id, property_id, sequence_number);
call isolate_tenant_table('audit_events');
