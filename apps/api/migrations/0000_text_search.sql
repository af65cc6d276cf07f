-- Both extensions are trusted: the owner of the database can create them.
CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- The form in which names are searched, sorted and compared: lowercase and without accents,
-- with hyphens and commas as spaces, and without periods and apostrophes. It is declared
-- IMMUTABLE, which unaccent() is not, so that indexes and generated columns can use it.
CREATE FUNCTION fold_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN translate(lower(unaccent('unaccent'::regdictionary, normalize(value))), '-,.''', '  ');
