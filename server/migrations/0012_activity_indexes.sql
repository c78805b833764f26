-- Up Migration

create extension if not exists pg_trgm;

-- With the default limit, the write that fills the pending list takes hundreds of milliseconds.
create index on audit_events using gin (folded_summary gin_trgm_ops) with (gin_pending_list_limit = 128);
create index on audit_events (org_id, action text_pattern_ops);
create index on audit_events (org_id, actor_id, sequence_number);

-- LIKE is not leakproof, so the table gets a filtering view, as document_text_storage has.
alter table audit_events rename to audit_event_storage;
alter table audit_event_storage no force row level security;
create view audit_events as
  select * from audit_event_storage where org_id = get_current_org_id() with check option;
