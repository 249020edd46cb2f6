CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- A generated column needs an immutable function, which unaccent is once its dictionary is fixed.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(unaccent('unaccent', normalize(value, NFKC)));
