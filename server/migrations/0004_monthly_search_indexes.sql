-- Release 1.0.0 reads the function and the indexes of 0002_search_indexes during a rolling upgrade.
-- Drop them one release after this migration.

-- Each key of the prefix indexes gets its document's month, so that a search reads one month at a
-- time and stops when its page is full.
CREATE FUNCTION get_month_number(document_time timestamptz) RETURNS integer LANGUAGE sql IMMUTABLE
RETURN 12 * date_part('year', document_time AT TIME ZONE 'UTC')
  + date_part('month', document_time AT TIME ZONE 'UTC');
--> statement-breakpoint

-- {red,car} and 24325 give {red:24325,car:24325}. No key contains a space.
CREATE FUNCTION append_month(keys text[], month_number integer) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  suffix CONSTANT text := ':' || month_number;
BEGIN
  RETURN string_to_array(array_to_string(keys, suffix || ' ') || suffix, ' ');
END $$;
--> statement-breakpoint

-- The result is unchanged. PL/pgSQL keeps its plan, while an SQL function is planned for each query.
CREATE OR REPLACE FUNCTION list_search_keys(folded_text text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
  RETURN ARRAY(SELECT left(word, 8) FROM string_to_table(ltrim(folded_text), ' ') AS word);
END $$;
--> statement-breakpoint

-- The cost keeps PostgreSQL from computing every document's keys for each month of a small table.
ALTER FUNCTION list_search_prefixes COST 10000;
--> statement-breakpoint

-- The words of `source` with an inner hyphen, full stop or apostrophe, without those characters.
-- 'Luke’s red X-Wing' gives 'Lukes XWing'.
CREATE FUNCTION join_compound_words(source text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  joiners CONSTANT text := '-‐‑‒–.''‘’ʼ´';
BEGIN
  RETURN (
    SELECT string_agg(translate(word, joiners, ''), ' ') FROM string_to_table(source, ' ') AS word
    WHERE word ~ ('.[' || joiners || '].')
  );
END $$;
--> statement-breakpoint

-- A trigger locks these tables in this order, and each before its view. Any other order can deadlock.
LOCK user_search_documents, build_search_documents IN SHARE MODE;
--> statement-breakpoint

-- A set number is not joined, because 6020-1 would be found as set 60201.
CREATE OR REPLACE VIEW build_search_source AS
SELECT builds.id AS build_id, owner_id, published_at, theme,
  fold_search_text(concat_ws(
    ' ', title, replace(theme::text, '-', ' '), set_number, handle, display_name,
    join_compound_words(title), join_compound_words(display_name)
  )) AS folded_text
FROM builds JOIN users ON users.id = builds.owner_id
WHERE is_published AND NOT hidden;
--> statement-breakpoint

CREATE OR REPLACE VIEW user_search_source AS
SELECT id AS user_id, created_at,
  fold_search_text(concat_ws(' ', handle, display_name, join_compound_words(display_name)))
    AS folded_text
FROM users
WHERE handle IS NOT NULL;
--> statement-breakpoint

-- The pattern avoids folding the documents that cannot change.
UPDATE user_search_documents AS documents SET folded_text = source.folded_text
FROM user_search_source AS source
WHERE documents.user_id = source.user_id
  AND documents.folded_text ~ '[-.'']' AND documents.folded_text <> source.folded_text;
--> statement-breakpoint

UPDATE build_search_documents AS documents SET folded_text = source.folded_text
FROM build_search_source AS source
WHERE documents.build_id = source.build_id
  AND documents.folded_text ~ '[-.'']' AND documents.folded_text <> source.folded_text;
--> statement-breakpoint

-- With fastupdate, every search would also scan the list of pending insertions.
CREATE INDEX user_search_documents_monthly_prefix_index ON user_search_documents USING gin (
  append_month(list_search_prefixes(folded_text), get_month_number(created_at)) COLLATE "C"
) WITH (fastupdate = off);
--> statement-breakpoint

CREATE INDEX build_search_documents_monthly_prefix_index ON build_search_documents USING gin (
  append_month(list_search_prefixes(folded_text), get_month_number(published_at)) COLLATE "C"
) WITH (fastupdate = off);
