-- Up Migration

-- Every console page counts the review queue. This index answers without reading the table.
create index documents_review_queue on documents (org_id, uploaded_at, id) include (review_reason)
  where state = 'needs_review' and deleted_at is null;

-- What a batch's report says of an entry. The triggers below keep it current, so that counting a
-- batch does not read its documents.
alter table upload_entries add column outcome text;
create index on upload_entries (org_id, batch_id, outcome);

create function set_entry_outcome() returns trigger language plpgsql as $$
begin
  new.outcome := case when new.state <> 'uploaded' then new.state else coalesce(
    (select case state when 'superseded' then 'filed' when 'failed' then 'rejected' else state end
     from documents where org_id = new.org_id and id = new.document_id and deleted_at is null),
    'deleted') end;
  return new;
end $$;

create trigger set_entry_outcome before insert or update on upload_entries
  for each row execute function set_entry_outcome();

create function refresh_entry_outcome() returns trigger language plpgsql as $$
begin
  -- set_entry_outcome replaces the null.
  update upload_entries set outcome = null where org_id = new.org_id and document_id = new.id;
  return null;
end $$;

create trigger refresh_entry_outcome after update of state, deleted_at on documents
  for each row when (new.origin = 'bulk') execute function refresh_entry_outcome();

-- Row-level security shows one organization's entries at a time.
do $$
declare
  organization_id uuid;
begin
  foreach organization_id in array array(select id from organizations) loop
    perform set_config('app.org_id', organization_id::text, true);
    update upload_entries set outcome = null where org_id = organization_id;
  end loop;
  perform set_config('app.org_id', '', true);
end $$;

alter table upload_entries alter column outcome set not null;
