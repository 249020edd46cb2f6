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
ALTER TABLE "lifetime_totals" ADD CONSTRAINT "lifetime_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_challenge_id_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."challenges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "challenge_entries_user_id_ends_at_index" ON "challenge_entries" USING btree ("user_id","ends_at");--> statement-breakpoint
CREATE INDEX "challenge_entries_user_id_completed_date_index" ON "challenge_entries" USING btree ("user_id","completed_date");--> statement-breakpoint
CREATE INDEX "challenges_creator_id_ends_at_index" ON "challenges" USING btree ("creator_id","ends_at");--> statement-breakpoint
CREATE INDEX "challenges_public_ends_at_index" ON "challenges" USING btree ("ends_at") WHERE "challenges"."recurrence_key" is not null;