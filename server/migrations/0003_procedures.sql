-- Up Migration

create table procedures (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null references organizations,
  property_id uuid not null,
  title text not null,
  kind text not null check (kind in ('tramite', 'renovacion')),
  stage text not null check (stage in (
    'borrador', 'en_proceso', 'en_espera_autoridad', 'en_aprobacion', 'concluido', 'cancelado')),
  owner_id uuid not null,
  due_on date not null,
  cost_mxn numeric(12, 2) not null check (cost_mxn >= 0),
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, property_id) references properties,
  foreign key (org_id, owner_id) references users (org_id, id)
);
call isolate_tenant_table('procedures');
call track_changes('procedures');

create table procedure_documents (
  org_id uuid not null,
  procedure_id uuid not null,
  document_id uuid not null,
  primary key (org_id, procedure_id, document_id),
  foreign key (org_id, procedure_id) references procedures,
  foreign key (org_id, document_id) references documents on delete cascade
);
create index on procedure_documents (org_id, document_id);
call isolate_tenant_table('procedure_documents');
