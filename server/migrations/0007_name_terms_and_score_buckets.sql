CREATE TABLE "score_buckets" (
	"local_date" date NOT NULL,
	"max_score" bigint NOT NULL,
	"user_count" integer NOT NULL,
	CONSTRAINT "score_buckets_local_date_max_score_pk" PRIMARY KEY("local_date","max_score")
);
--> statement-breakpoint
CREATE TABLE "name_terms" (
	"user_id" uuid NOT NULL,
	"term" text NOT NULL,
	"search_name" text NOT NULL,
	CONSTRAINT "name_terms_user_id_term_pk" PRIMARY KEY("user_id","term")
);
--> statement-breakpoint
DROP INDEX "users_search_name_index";--> statement-breakpoint
ALTER TABLE "name_terms" ADD CONSTRAINT "name_terms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "name_terms_search_index" ON "name_terms" USING btree ("term" collate "C","search_name","user_id");--> statement-breakpoint
-- A term runs to the next space. It starts wherever that does not split two letters a-z, so
-- "anne-marie" is found by "marie", and a name in a script without spaces by any of its characters.
CREATE FUNCTION refresh_name_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM name_terms WHERE user_id = NEW.id;
  END IF;
  INSERT INTO name_terms (user_id, term, search_name)
  SELECT DISTINCT NEW.id, substring(substr(NEW.search_name, start_index) FROM '^\S+'), NEW.search_name
  FROM generate_series(1, length(NEW.search_name)) AS start_index
  WHERE substr(' ' || NEW.search_name, start_index, 2) !~ '[a-z]{2}|.\s';
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER refresh_name_terms AFTER INSERT OR UPDATE OF display_name ON users
FOR EACH ROW EXECUTE FUNCTION refresh_name_terms();--> statement-breakpoint
-- Runs the trigger for the existing users.
UPDATE users SET display_name = display_name;--> statement-breakpoint
-- A bucket is 12000 wide, which is one effort point.
CREATE FUNCTION get_bucket_max_score(score bigint) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (score / 12000 + 1) * 12000 - 1;--> statement-breakpoint
-- Buckets are written in key order, so that concurrent transactions do not deadlock.
CREATE FUNCTION update_score_buckets() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_OP
  WHEN 'INSERT' THEN
    INSERT INTO score_buckets AS bucket (local_date, max_score, user_count)
    SELECT local_date, get_bucket_max_score(leaderboard_score) AS max_score, count(*)
    FROM inserted_rows GROUP BY local_date, max_score ORDER BY local_date, max_score
    ON CONFLICT (local_date, max_score) DO UPDATE SET user_count = bucket.user_count + excluded.user_count;
  WHEN 'UPDATE' THEN
    INSERT INTO score_buckets AS bucket (local_date, max_score, user_count)
    SELECT local_date, get_bucket_max_score(score) AS max_score, sum(count_change)
    FROM (VALUES (OLD.local_date, OLD.leaderboard_score, -1), (NEW.local_date, NEW.leaderboard_score, 1))
      AS changes (local_date, score, count_change)
    GROUP BY local_date, max_score ORDER BY local_date, max_score
    ON CONFLICT (local_date, max_score) DO UPDATE SET user_count = bucket.user_count + excluded.user_count;
  WHEN 'DELETE' THEN
    UPDATE score_buckets AS bucket SET user_count = bucket.user_count - deleted.user_count
    FROM (
      SELECT local_date, get_bucket_max_score(leaderboard_score) AS max_score, count(*) AS user_count
      FROM deleted_rows GROUP BY local_date, max_score ORDER BY local_date, max_score
    ) AS deleted
    WHERE (bucket.local_date, bucket.max_score) = (deleted.local_date, deleted.max_score);
  END CASE;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER add_to_score_buckets AFTER INSERT ON daily_totals
REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_score_buckets();--> statement-breakpoint
CREATE TRIGGER move_between_score_buckets AFTER UPDATE OF local_date, leaderboard_score ON daily_totals
FOR EACH ROW EXECUTE FUNCTION update_score_buckets();--> statement-breakpoint
CREATE TRIGGER remove_from_score_buckets AFTER DELETE ON daily_totals
REFERENCING OLD TABLE AS deleted_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_score_buckets();--> statement-breakpoint
INSERT INTO score_buckets (local_date, max_score, user_count)
SELECT local_date, get_bucket_max_score(leaderboard_score) AS max_score, count(*)
FROM daily_totals GROUP BY local_date, max_score;
