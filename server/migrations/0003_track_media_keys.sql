-- Keeps unreferenced_media exact for the columns named in the trigger's arguments, so that every way
-- of dropping a key, a cascade included, leads to the deletion of its file.
CREATE FUNCTION track_media_keys() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_row jsonb := to_jsonb(OLD);
  new_row jsonb := to_jsonb(NEW);
  key_column text;
  old_key text;
  new_key text;
BEGIN
  FOREACH key_column IN ARRAY TG_ARGV LOOP
    old_key := old_row ->> key_column;
    new_key := new_row ->> key_column;
    CONTINUE WHEN old_key IS NOT DISTINCT FROM new_key;
    IF old_key IS NOT NULL THEN
      INSERT INTO unreferenced_media (key) VALUES (old_key) ON CONFLICT DO NOTHING;
    END IF;
    IF new_key IS NOT NULL THEN
      DELETE FROM unreferenced_media WHERE key = new_key;
    END IF;
  END LOOP;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER track_media_keys AFTER INSERT OR DELETE OR UPDATE OF avatar_key ON users
FOR EACH ROW EXECUTE FUNCTION track_media_keys('avatar_key');
--> statement-breakpoint
CREATE TRIGGER track_media_keys AFTER INSERT OR DELETE OR UPDATE OF image_key, small_image_key ON photos
FOR EACH ROW EXECUTE FUNCTION track_media_keys('image_key', 'small_image_key');
--> statement-breakpoint
CREATE TRIGGER track_media_keys
AFTER INSERT OR DELETE OR UPDATE OF model_key, usdz_key, thumbnail_key, small_thumbnail_key ON builds
FOR EACH ROW EXECUTE FUNCTION track_media_keys('model_key', 'usdz_key', 'thumbnail_key', 'small_thumbnail_key');
