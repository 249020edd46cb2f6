CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"display_name" text,
	"search_name" text GENERATED ALWAYS AS (normalize_search_text(display_name)) STORED,
	"birth_year" smallint,
	"sex" text DEFAULT 'unspecified' NOT NULL,
	"weight_kg" double precision,
	"resting_hr" smallint DEFAULT 60 NOT NULL,
	"max_hr" smallint,
	"is_coach" boolean DEFAULT false NOT NULL,
	"units" text DEFAULT 'metric' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lifetime_totals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"workout_count" integer NOT NULL,
	"zone5_sec" bigint NOT NULL,
	"effort_sec" bigint NOT NULL,
	"distance_m" bigint NOT NULL,
	"elev_gain_m" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_badges" (
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"earned_date" date NOT NULL,
	CONSTRAINT "user_badges_user_id_code_pk" PRIMARY KEY("user_id","code")
);
--> statement-breakpoint
CREATE TABLE "challenge_entries" (
	"challenge_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"progress_sec" integer NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"completed_date" date,
	CONSTRAINT "challenge_entries_challenge_id_user_id_pk" PRIMARY KEY("challenge_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid,
	"recurrence_key" text,
	"title" text NOT NULL,
	"min_effort" smallint NOT NULL,
	"target_minutes" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "challenges_recurrence_key_unique" UNIQUE("recurrence_key")
);
--> statement-breakpoint
CREATE TABLE "insights" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"summary" jsonb NOT NULL,
	"details" jsonb NOT NULL,
	"cumulative_stats" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stale_insights" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"week_start" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workout_metrics" (
	"workout_id" uuid PRIMARY KEY NOT NULL,
	"training_load" double precision NOT NULL,
	"zone_effort_sec" integer[] NOT NULL,
	"moderate_sec" integer NOT NULL,
	"vigorous_sec" integer NOT NULL,
	"peak_efforts" jsonb NOT NULL,
	"excess_hr" smallint
);
--> statement-breakpoint
CREATE TABLE "score_buckets" (
	"local_date" date NOT NULL,
	"max_score" bigint NOT NULL,
	"user_count" integer NOT NULL,
	CONSTRAINT "score_buckets_local_date_max_score_pk" PRIMARY KEY("local_date","max_score")
);
--> statement-breakpoint
CREATE TABLE "unattached_photos" (
	"file_name" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"aspect_ratio" real NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"post_id" uuid NOT NULL,
	"comment_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_reporter_content_unique" UNIQUE NULLS NOT DISTINCT("reporter_id","post_id","comment_id")
);
--> statement-breakpoint
CREATE TABLE "nudges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"local_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "name_terms" (
	"user_id" uuid NOT NULL,
	"term" text NOT NULL,
	"search_name" text NOT NULL,
	CONSTRAINT "name_terms_user_id_term_pk" PRIMARY KEY("user_id","term")
);
--> statement-breakpoint
CREATE TABLE "plan_grants" (
	"email" text NOT NULL,
	"plan_id" uuid NOT NULL,
	"granted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plan_grants_email_plan_id_pk" PRIMARY KEY("email","plan_id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"steps" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "likes_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"photo_file_names" text[] NOT NULL,
	"first_photo_aspect_ratio" real,
	"workout_id" uuid,
	"route_shape" json,
	"like_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"entity_id" uuid NOT NULL,
	CONSTRAINT "tombstones_user_id_entity_id_pk" PRIMARY KEY("user_id","entity_id")
);
--> statement-breakpoint
CREATE TABLE "daily_totals" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"leaderboard_score" bigint NOT NULL,
	"streak_length" integer NOT NULL,
	CONSTRAINT "daily_totals_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "workout_timelines" (
	"workout_id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"indoor" boolean NOT NULL,
	"source" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"local_date" date NOT NULL,
	"duration_sec" integer NOT NULL,
	"distance_m" double precision,
	"steps" integer,
	"elev_gain_m" double precision,
	"plan_step_id" uuid,
	"title" text NOT NULL,
	"notes" text,
	"profile" jsonb NOT NULL,
	"avg_effort" smallint NOT NULL,
	"max_effort" smallint NOT NULL,
	"avg_hr" smallint,
	"effort_sec" integer NOT NULL,
	"zone_sec" integer[] NOT NULL,
	"calories" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lifetime_totals" ADD CONSTRAINT "lifetime_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_challenge_id_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."challenges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insights" ADD CONSTRAINT "insights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stale_insights" ADD CONSTRAINT "stale_insights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_metrics" ADD CONSTRAINT "workout_metrics_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unattached_photos" ADD CONSTRAINT "unattached_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_terms" ADD CONSTRAINT "name_terms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_grants" ADD CONSTRAINT "plan_grants_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_totals" ADD CONSTRAINT "daily_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_timelines" ADD CONSTRAINT "workout_timelines_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "challenge_entries_user_id_ends_at_challenge_id_index" ON "challenge_entries" USING btree ("user_id","ends_at","challenge_id");--> statement-breakpoint
CREATE INDEX "challenge_entries_user_id_completed_date_index" ON "challenge_entries" USING btree ("user_id","completed_date") WHERE "challenge_entries"."completed_date" is not null;--> statement-breakpoint
CREATE INDEX "challenges_creator_id_ends_at_index" ON "challenges" USING btree ("creator_id","ends_at");--> statement-breakpoint
CREATE INDEX "challenges_public_ends_at_index" ON "challenges" USING btree ("ends_at") WHERE "challenges"."recurrence_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "insights_user_id_week_start_index" ON "insights" USING btree ("user_id","week_start");--> statement-breakpoint
CREATE INDEX "insights_week_start_user_id_index" ON "insights" USING btree ("week_start","user_id");--> statement-breakpoint
CREATE INDEX "unattached_photos_user_id_index" ON "unattached_photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_post_id_index" ON "reports" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "reports_comment_id_index" ON "reports" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "reports_created_at_id_index" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "nudges_from_id_local_date_to_id_index" ON "nudges" USING btree ("from_id","local_date","to_id");--> statement-breakpoint
CREATE INDEX "nudges_to_id_index" ON "nudges" USING btree ("to_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "follows_follower_id_created_at_followee_id_index" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_created_at_follower_id_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "name_terms_search_index" ON "name_terms" USING btree ("term" collate "C","search_name","user_id");--> statement-breakpoint
CREATE INDEX "plan_grants_plan_id_index" ON "plan_grants" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_user_id_index" ON "comments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "likes_post_id_index" ON "likes" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "posts_user_id_created_at_id_index" ON "posts" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_created_at_id_user_id_index" ON "posts" USING btree ("created_at","id","user_id");--> statement-breakpoint
CREATE INDEX "posts_workout_id_index" ON "posts" USING btree ("workout_id");--> statement-breakpoint
CREATE INDEX "daily_totals_user_id_streak_length_index" ON "daily_totals" USING btree ("user_id","streak_length");--> statement-breakpoint
CREATE INDEX "daily_totals_local_date_leaderboard_score_user_id_index" ON "daily_totals" USING btree ("local_date","leaderboard_score","user_id");--> statement-breakpoint
CREATE INDEX "daily_totals_local_date_user_id_leaderboard_score_index" ON "daily_totals" USING btree ("local_date","user_id","leaderboard_score");--> statement-breakpoint
CREATE INDEX "workouts_user_id_started_at_id_index" ON "workouts" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "workouts_user_id_type_started_at_id_index" ON "workouts" USING btree ("user_id","type","started_at","id");--> statement-breakpoint
CREATE INDEX "workouts_user_id_local_date_index" ON "workouts" USING btree ("user_id","local_date");--> statement-breakpoint
-- drizzle-kit generates no functions or triggers, so the rest of this file is written by hand.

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
FOR EACH STATEMENT EXECUTE FUNCTION update_score_buckets();
