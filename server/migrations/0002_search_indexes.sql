-- The second key of the prefix indexes, with which a search reads the latest months first.
CREATE FUNCTION get_month(document_time timestamptz) RETURNS timestamp LANGUAGE sql IMMUTABLE
RETURN date_trunc('month', document_time AT TIME ZONE 'UTC');
--> statement-breakpoint

-- The month is an array because GIN indexes no scalar without an extension. With fastupdate, every
-- search would also scan the list of pending insertions.
CREATE INDEX build_search_documents_prefix_index ON build_search_documents
USING gin (list_search_prefixes(folded_text), (ARRAY[get_month(published_at)]))
WITH (fastupdate = off);
--> statement-breakpoint

CREATE INDEX user_search_documents_prefix_index ON user_search_documents
USING gin (list_search_prefixes(folded_text), (ARRAY[get_month(created_at)]))
WITH (fastupdate = off);
