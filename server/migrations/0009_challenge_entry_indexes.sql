DROP INDEX "challenge_entries_user_id_ends_at_index";--> statement-breakpoint
DROP INDEX "challenge_entries_user_id_completed_date_index";--> statement-breakpoint
CREATE INDEX "challenge_entries_user_id_ends_at_challenge_id_index" ON "challenge_entries" USING btree ("user_id","ends_at","challenge_id");--> statement-breakpoint
CREATE INDEX "challenge_entries_user_id_completed_date_index" ON "challenge_entries" USING btree ("user_id","completed_date") WHERE "challenge_entries"."completed_date" is not null;