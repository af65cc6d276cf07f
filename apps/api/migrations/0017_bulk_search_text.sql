CREATE FUNCTION build_provider_search_text(name text, specialty text, practice_name text, city text)
RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN fold_text(concat_ws(' ', '', name, specialty, practice_name, city));
--> statement-breakpoint
CREATE OR REPLACE FUNCTION set_provider_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT build_provider_search_text(NEW.name, NEW.specialty, practices.name, practices.city)
  INTO NEW.search_text
  FROM practices WHERE practices.id = NEW.practice_id;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE OR REPLACE TRIGGER providers_search_text
BEFORE UPDATE OF name, specialty, practice_id, search_text ON providers
FOR EACH ROW EXECUTE FUNCTION set_provider_search_text();
--> statement-breakpoint
-- A bulk insert supplies search_text itself, which saves a query per row.
CREATE TRIGGER providers_default_search_text
BEFORE INSERT ON providers
FOR EACH ROW WHEN (NEW.search_text = '') EXECUTE FUNCTION set_provider_search_text();
