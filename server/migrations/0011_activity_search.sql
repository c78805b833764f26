-- Up Migration

-- A generated column needs an immutable function. unaccent is not one, because its rules can change.
create function fold_text(value text) returns text language sql immutable parallel safe
  return lower(unaccent('unaccent', value));

-- Stored, because folding every summary would take most of a search's time.
alter table audit_events
  add column folded_summary text collate "C" not null generated always as (fold_text(summary)) stored;
create index on audit_events (org_id, created_at);
