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
ALTER TABLE "insights" ADD CONSTRAINT "insights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stale_insights" ADD CONSTRAINT "stale_insights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_metrics" ADD CONSTRAINT "workout_metrics_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "insights_user_id_week_start_index" ON "insights" USING btree ("user_id","week_start");--> statement-breakpoint
CREATE INDEX "insights_week_start_user_id_index" ON "insights" USING btree ("week_start","user_id");