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
  -- The amount of the latest approved request.
  approved_amount_mxn numeric(12, 2),
  authority text,
  reference_number text,
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, property_id) references properties,
  foreign key (org_id, owner_id) references users (org_id, id)
);
create index on procedures (org_id, due_on, id);
create index on procedures (org_id, property_id);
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

-- Purging a document deletes its links by cascade, and the change feed must resend the procedure.
create function touch_unlinked_procedure() returns trigger language plpgsql as $$
begin
  update procedures set updated_at = updated_at where org_id = old.org_id and id = old.procedure_id;
  return null;
end $$;
create trigger touch_unlinked_procedure after delete on procedure_documents
  for each row execute function touch_unlinked_procedure();

create table procedure_stage_changes (
  org_id uuid not null,
  procedure_id uuid not null,
  sequence_number bigint generated always as identity,
  stage text not null,
  note text,
  created_by uuid not null,
  created_at timestamptz(3) not null,
  primary key (org_id, procedure_id, sequence_number),
  foreign key (org_id, procedure_id) references procedures,
  foreign key (org_id, created_by) references users (org_id, id)
);
call isolate_tenant_table('procedure_stage_changes');

create table procedure_expenses (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null,
  procedure_id uuid not null,
  sequence_number bigint generated always as identity,
  concept text not null,
  amount_mxn numeric(12, 2) not null check (amount_mxn >= 0),
  created_by uuid not null,
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, procedure_id) references procedures,
  foreign key (org_id, created_by) references users (org_id, id)
);
create index on procedure_expenses (org_id, procedure_id, sequence_number);
call isolate_tenant_table('procedure_expenses');

create table procedure_comments (
  id uuid not null default gen_random_uuid(),
  org_id uuid not null,
  procedure_id uuid not null,
  sequence_number bigint generated always as identity,
  text text not null,
  created_by uuid not null,
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, procedure_id) references procedures,
  foreign key (org_id, created_by) references users (org_id, id)
);
create index on procedure_comments (org_id, procedure_id, sequence_number);
call isolate_tenant_table('procedure_comments');
