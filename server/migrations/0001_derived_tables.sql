-- Converts stored and typed text to the form in which search compares them: lower case, without
-- accents, and with one space before each word. 'Poe’s X-Wing' becomes ' poe'' s x- wing', so a
-- typed word matches when its folded form is a substring. The ICU collation makes the result
-- independent of the database's locale.
CREATE FUNCTION fold_search_text(source text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  -- Combining accents, Hebrew and Arabic vowel marks, variation selectors and invisible characters.
  ignored_characters CONSTANT text COLLATE "und-x-icu" :=
    '[\u00AD\u0300-\u036F\u0591-\u05BD\u05BF-\u05C7\u0640\u064B-\u065F\u0670\u1AB0-\u1AFF'
    '\u1DC0-\u1DFF\u200B-\u200F\u202A-\u202E\u2060-\u2069\u20D0-\u20FF\uFE00-\uFE0F\uFE20-\uFE2F]';
  -- Thai, Lao, Myanmar, Khmer, Chinese, Japanese and emoji, which are written without spaces.
  single_character_words CONSTANT text COLLATE "und-x-icu" :=
    '[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u2190-\u2BFF\u3040-\u30FF\u3400-\u9FFF'
    '\U0001F000-\U0001FAFF\U00020000-\U0003FFFF]';
  word_terminators CONSTANT text COLLATE "und-x-icu" := '[[:punct:]$+<=>^`|~]';
  folded text COLLATE "und-x-icu" := translate(source, '‘’‚‛ʼ´“”„‟‐‑‒–—−', '''''''''''''""""------');
BEGIN
  folded := lower(normalize(folded, NFKD));
  folded := regexp_replace(folded, ignored_characters, '', 'g');
  -- Unicode does not decompose these letters.
  folded := translate(folded, 'øłđðħıς', 'olddhiσ');
  folded := replace(replace(replace(folded, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe');
  folded := regexp_replace(folded, word_terminators, '\& ', 'g');
  folded := regexp_replace(folded, single_character_words, ' \& ', 'g');
  RETURN rtrim(regexp_replace(' ' || folded, '\s+', ' ', 'g'));
END $$;
--> statement-breakpoint

-- The keys that a search looks up: its folded words, cut to 8 characters. The index therefore only
-- selects candidates, and the substring comparison decides.
CREATE FUNCTION list_search_keys(folded_text text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT
RETURN ARRAY(SELECT left(word, 8) FROM string_to_table(ltrim(folded_text), ' ') AS word);
--> statement-breakpoint

-- The keys under which a document is indexed: ' red car' gives {r,re,red,c,ca,car}.
CREATE FUNCTION list_search_prefixes(folded_text text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT
RETURN ARRAY(
  SELECT left(key, generate_series(1, length(key))) FROM unnest(list_search_keys(folded_text)) AS key
);
--> statement-breakpoint

-- The two views define the content of the document tables.
CREATE VIEW build_search_source AS
SELECT builds.id AS build_id, owner_id, published_at, theme,
  fold_search_text(
    concat_ws(' ', title, replace(theme::text, '-', ' '), set_number, handle, display_name)
  ) AS folded_text
FROM builds JOIN users ON users.id = builds.owner_id
WHERE is_published AND NOT hidden;
--> statement-breakpoint

CREATE VIEW user_search_source AS
SELECT id AS user_id, created_at, fold_search_text(handle || ' ' || display_name) AS folded_text
FROM users
WHERE handle IS NOT NULL;
--> statement-breakpoint

-- Every trigger below runs at commit and takes this lock first. It is therefore the last lock that
-- a transaction waits for, which rules out deadlocks, and each trigger sees the result of the
-- previous commit. The derived tables have no foreign keys, whose checks would take further locks.
CREATE FUNCTION lock_derived_tables() RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock(hashtext('brickorbit_derived_tables'));
--> statement-breakpoint

CREATE FUNCTION refresh_build_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.is_published OR NEW.is_published THEN
    PERFORM lock_derived_tables();
    DELETE FROM build_search_documents WHERE build_id = coalesce(NEW.id, OLD.id);
    INSERT INTO build_search_documents SELECT * FROM build_search_source WHERE build_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE CONSTRAINT TRIGGER builds_refresh_search_document
AFTER INSERT OR DELETE OR UPDATE OF title, theme, set_number, is_published, published_at, hidden
ON builds INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_build_search_document();
--> statement-breakpoint

CREATE FUNCTION refresh_user_search_documents() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (OLD.handle, OLD.display_name) IS DISTINCT FROM (NEW.handle, NEW.display_name) THEN
    PERFORM lock_derived_tables();
    DELETE FROM user_search_documents WHERE user_id = coalesce(NEW.id, OLD.id);
    INSERT INTO user_search_documents SELECT * FROM user_search_source WHERE user_id = NEW.id;
    UPDATE build_search_documents AS documents SET folded_text = source.folded_text
    FROM build_search_source AS source
    WHERE source.owner_id = NEW.id AND documents.build_id = source.build_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE CONSTRAINT TRIGGER users_refresh_search_documents
AFTER INSERT OR DELETE OR UPDATE OF handle, display_name
ON users INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_user_search_documents();
--> statement-breakpoint

-- `difference` is 1 or -1.
CREATE FUNCTION adjust_theme_counts(builder_id uuid, build_theme theme, difference integer)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  new_count integer;
BEGIN
  PERFORM lock_derived_tables();
  INSERT INTO builder_theme_counts AS counts (owner_id, theme, build_count)
  VALUES (builder_id, build_theme, difference)
  ON CONFLICT (owner_id, theme) DO UPDATE SET build_count = counts.build_count + difference
  RETURNING build_count INTO new_count;
  DELETE FROM builder_theme_counts WHERE owner_id = builder_id AND build_count = 0;

  -- The builder count changes when the builder's count moves between 0 and 1.
  INSERT INTO theme_counts AS counts (theme, build_count, builder_count)
  VALUES (build_theme, difference, sign(new_count) - sign(new_count - difference))
  ON CONFLICT (theme) DO UPDATE SET
    build_count = counts.build_count + excluded.build_count,
    builder_count = counts.builder_count + excluded.builder_count;
END $$;
--> statement-breakpoint

CREATE FUNCTION update_theme_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.is_published AND NOT OLD.hidden THEN
    PERFORM adjust_theme_counts(OLD.owner_id, OLD.theme, -1);
  END IF;
  IF NEW.is_published AND NOT NEW.hidden THEN
    PERFORM adjust_theme_counts(NEW.owner_id, NEW.theme, 1);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE CONSTRAINT TRIGGER builds_update_theme_counts
AFTER INSERT OR DELETE OR UPDATE OF theme, is_published, hidden
ON builds INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_theme_counts();
--> statement-breakpoint

CREATE FUNCTION update_follower_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  followee_id CONSTANT uuid := coalesce(NEW.followee_id, OLD.followee_id);
  difference CONSTANT integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  PERFORM lock_derived_tables();
  INSERT INTO follower_counts AS counts (user_id, follower_count) VALUES (followee_id, difference)
  ON CONFLICT (user_id) DO UPDATE SET follower_count = counts.follower_count + difference;
  DELETE FROM follower_counts WHERE user_id = followee_id AND follower_count = 0;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE CONSTRAINT TRIGGER follows_update_follower_count
AFTER INSERT OR DELETE
ON follows INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_follower_count();
