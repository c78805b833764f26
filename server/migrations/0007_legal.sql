-- Up Migration

-- Statutes are public and shared by every organization, so these are not tenant tables.
create table legal_statutes (
  slug text primary key,
  title text not null,
  jurisdiction text not null,
  -- The date of the last amendment, or of the original publication if there is none.
  published_on date not null,
  official_url text,
  article_count integer not null,
  -- A new value at each import tells running servers to reload their search index.
  revision uuid not null,
  imported_at timestamptz(3) not null
);

-- One row for each wording of an article. Rows are never deleted and `text` never changes, so a
-- citation always opens the text that it quoted.
create table legal_sources (
  id uuid primary key default gen_random_uuid(),
  statute_slug text not null references legal_statutes (slug),
  title text not null,
  jurisdiction text not null,
  published_on date not null,
  article text not null,
  position integer not null,
  headings text[] not null,
  text text not null,
  -- The Supreme Court invalidated part of the text, which the publisher still prints.
  has_voided_text boolean not null default false,
  chunk_embedding real[] not null,
  is_replaced boolean not null default false
);
create index on legal_sources (statute_slug, position) where not is_replaced;

-- At most one row: the serialized search index of the sources in force.
create table legal_search_indexes (
  release_hash text primary key,
  content bytea not null
);
alter table legal_search_indexes alter content set storage external;
