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

-- With fastupdate, every search would also scan the list of pending insertions. The tables are locked
-- in the order of refresh_user_search_documents, or a concurrent profile change causes a deadlock.
CREATE INDEX user_search_documents_monthly_prefix_index ON user_search_documents USING gin (
  append_month(list_search_prefixes(folded_text), get_month_number(created_at)) COLLATE "C"
) WITH (fastupdate = off);
--> statement-breakpoint

CREATE INDEX build_search_documents_monthly_prefix_index ON build_search_documents USING gin (
  append_month(list_search_prefixes(folded_text), get_month_number(published_at)) COLLATE "C"
) WITH (fastupdate = off);
