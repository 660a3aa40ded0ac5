CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"challenge" text NOT NULL,
	"account_id" bigint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" bigint NOT NULL,
	"display_name" text NOT NULL,
	"avatar_url" text DEFAULT '' NOT NULL,
	"bracket" smallint,
	"simulated" boolean DEFAULT false NOT NULL,
	"profile_read_at" timestamp (3) with time zone,
	"plan" text DEFAULT 'free' NOT NULL,
	"trial_used" boolean DEFAULT false NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_account_id_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "store_notices" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "store_notices_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"key" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"period" text NOT NULL,
	"active" boolean NOT NULL,
	"trial" boolean NOT NULL,
	"renews" boolean NOT NULL,
	"replaced" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	"check_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_store_key_pk" PRIMARY KEY("store","key")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"review_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"is_counted" boolean DEFAULT false NOT NULL,
	"subject" json,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coachings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"week_start" date NOT NULL,
	"week_from" timestamp (3) with time zone NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"report_check_at" timestamp (3) with time zone NOT NULL,
	"awaits_import" boolean DEFAULT false NOT NULL,
	"focus" json,
	"view" text,
	"bracket" smallint,
	"has_new_games" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	"notify" boolean DEFAULT true NOT NULL,
	CONSTRAINT "follows_key" PRIMARY KEY("user_id","friend_id")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"metric" text NOT NULL,
	"comparator" text NOT NULL,
	"target" double precision NOT NULL,
	"window_games" smallint NOT NULL,
	"label" text NOT NULL,
	"habit_kind" text,
	"turbo" boolean NOT NULL,
	"ticks" json NOT NULL,
	"games" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"set_at" timestamp (3) with time zone NOT NULL,
	"met_at" timestamp (3) with time zone,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "database_claim" (
	"population" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_cursor" (
	"is_only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"position" bigint,
	"pages" bigint DEFAULT 0 NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"looks_asked" integer DEFAULT 1 NOT NULL,
	"looks_done" integer DEFAULT 0 NOT NULL,
	"looked_at" timestamp (3) with time zone,
	"next_look_at" timestamp (3) with time zone NOT NULL,
	"is_private" boolean DEFAULT false NOT NULL,
	"source_down" boolean DEFAULT false NOT NULL,
	"imported" integer DEFAULT 0 NOT NULL,
	"remaining" integer DEFAULT 0 NOT NULL,
	"revision" text,
	"backfill_cursor" text,
	"backfill_at" timestamp (3) with time zone,
	"is_backfill_resting" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "set_aside_games" (
	"user_id" uuid NOT NULL,
	"match_id" bigint NOT NULL,
	"entry" jsonb NOT NULL,
	"stage" text NOT NULL,
	"has_failed" boolean NOT NULL,
	"tries" integer NOT NULL,
	"retry_at" timestamp (3) with time zone,
	CONSTRAINT "set_aside_games_key" PRIMARY KEY("user_id","match_id")
);
--> statement-breakpoint
CREATE TABLE "upstream_spending" (
	"upstream" text PRIMARY KEY NOT NULL,
	"spending" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "awaited_matches" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"match_id" bigint NOT NULL,
	"looks" smallint NOT NULL,
	"next_look_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"pair_code" text NOT NULL,
	"code_expires_at" timestamp (3) with time zone,
	"token_hash" text,
	"state" text NOT NULL,
	"last_event_at" timestamp (3) with time zone,
	"game_number" integer DEFAULT 0 NOT NULL,
	"game" json,
	"choices" json NOT NULL,
	CONSTRAINT "live_sessions_user_unique" UNIQUE("user_id"),
	CONSTRAINT "live_sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "pair_guesses" (
	"guesser" text NOT NULL,
	"period" integer NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "pair_guesses_key" PRIMARY KEY("guesser","period")
);
--> statement-breakpoint
CREATE TABLE "games" (
	"user_id" uuid NOT NULL,
	"match_id" bigint NOT NULL,
	"player" smallint NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"duration_sec" integer NOT NULL,
	"queue" text NOT NULL,
	"result" text NOT NULL,
	"hero" integer NOT NULL,
	"position" smallint NOT NULL,
	"kills" integer NOT NULL,
	"deaths" integer NOT NULL,
	"assists" integer NOT NULL,
	"gpm" integer NOT NULL,
	"xpm" integer NOT NULL,
	"imp" smallint NOT NULL,
	"lobby" json,
	"summary" jsonb NOT NULL,
	CONSTRAINT "games_key" PRIMARY KEY("user_id","match_id")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" bigint PRIMARY KEY NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"is_scored" boolean NOT NULL,
	"has_timeline" boolean NOT NULL,
	"account_ids" bigint[] NOT NULL,
	"ratings" json NOT NULL,
	"replay_check_at" timestamp (3) with time zone,
	"replay_checks" smallint DEFAULT 0 NOT NULL,
	"data" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"name" text PRIMARY KEY NOT NULL,
	"tried_at" timestamp (3) with time zone NOT NULL,
	"fetched_at" timestamp (3) with time zone,
	"data" json
);
--> statement-breakpoint
CREATE TABLE "hero_snapshots" (
	"patch" text PRIMARY KEY NOT NULL,
	"counts" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id" uuid NOT NULL,
	"burst_id" uuid NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"is_update" boolean NOT NULL,
	"rounds" smallint DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deliveries_one_per_burst" UNIQUE("device_id","burst_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"token" text NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_one_per_session" UNIQUE("session_id"),
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "mentions" (
	"notification_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	"match_id" bigint NOT NULL,
	CONSTRAINT "mentions_key" PRIMARY KEY("notification_id","friend_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"place" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cause" text NOT NULL,
	"burst_id" uuid NOT NULL,
	"content" json,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_one_per_cause" UNIQUE("user_id","kind","cause")
);
--> statement-breakpoint
CREATE TABLE "push_prefs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"review_ready" boolean DEFAULT true NOT NULL,
	"weekly_report" boolean DEFAULT true NOT NULL,
	"friend_finished" boolean DEFAULT true NOT NULL,
	"quiet_hours" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"week_from" timestamp (3) with time zone NOT NULL,
	"week_until" timestamp (3) with time zone NOT NULL,
	"focus" json,
	"content" json NOT NULL,
	"next_focus" json,
	CONSTRAINT "reports_one_per_week" UNIQUE("user_id","week_start")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"match_id" bigint NOT NULL,
	"status" text NOT NULL,
	"quota_month" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"waiting_for_replay" boolean NOT NULL,
	"error" text,
	"content" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_one_per_game" UNIQUE("user_id","match_id")
);
--> statement-breakpoint
CREATE TABLE "benchmarks" (
	"fit" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"data" json
);
--> statement-breakpoint
CREATE TABLE "learnt_matches" (
	"fit" text NOT NULL,
	"match_id" bigint NOT NULL,
	CONSTRAINT "learnt_matches_key" PRIMARY KEY("fit","match_id")
);
--> statement-breakpoint
CREATE TABLE "spent_sign_ins" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coachings" ADD CONSTRAINT "coachings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_friend_id_users_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_aside_games" ADD CONSTRAINT "set_aside_games_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awaited_matches" ADD CONSTRAINT "awaited_matches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_sessions" ADD CONSTRAINT "live_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_follow" FOREIGN KEY ("user_id","friend_id") REFERENCES "public"."follows"("user_id","friend_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_prefs" ADD CONSTRAINT "push_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "store_notices_age" ON "store_notices" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_due" ON "subscriptions" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "chat_messages_thread" ON "chat_messages" USING btree ("review_id","sequence");--> statement-breakpoint
CREATE INDEX "coachings_report_check" ON "coachings" USING btree ("report_check_at");--> statement-breakpoint
CREATE INDEX "follows_friend" ON "follows" USING btree ("friend_id");--> statement-breakpoint
CREATE INDEX "goals_user" ON "goals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "imports_next_look" ON "imports" USING btree ("next_look_at");--> statement-breakpoint
CREATE INDEX "imports_backfill" ON "imports" USING btree ("backfill_at") WHERE "imports"."backfill_at" is not null;--> statement-breakpoint
CREATE INDEX "set_aside_games_retry" ON "set_aside_games" USING btree ("retry_at");--> statement-breakpoint
CREATE INDEX "awaited_matches_due" ON "awaited_matches" USING btree ("next_look_at");--> statement-breakpoint
CREATE UNIQUE INDEX "live_sessions_open_code" ON "live_sessions" USING btree ("pair_code") WHERE "live_sessions"."code_expires_at" is not null;--> statement-breakpoint
CREATE INDEX "games_in_order" ON "games" USING btree ("user_id","started_at","match_id");--> statement-breakpoint
CREATE INDEX "games_match" ON "games" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "matches_accounts" ON "matches" USING gin ("account_ids");--> statement-breakpoint
CREATE INDEX "matches_ended" ON "matches" USING btree ("ended_at");--> statement-breakpoint
CREATE INDEX "matches_replay_check" ON "matches" USING btree ("replay_check_at") WHERE "matches"."replay_check_at" is not null;--> statement-breakpoint
CREATE INDEX "deliveries_due" ON "deliveries" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "devices_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mentions_friend" ON "mentions" USING btree ("friend_id");--> statement-breakpoint
CREATE INDEX "mentions_user" ON "mentions" USING btree ("user_id","friend_id");--> statement-breakpoint
CREATE INDEX "notifications_in_order" ON "notifications" USING btree ("user_id","place");--> statement-breakpoint
CREATE INDEX "notifications_fresh" ON "notifications" USING btree ("user_id","expires_at");--> statement-breakpoint
CREATE INDEX "notifications_age" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "reviews_match" ON "reviews" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "reviews_quota" ON "reviews" USING btree ("user_id","quota_month");--> statement-breakpoint
CREATE INDEX "reviews_due" ON "reviews" USING btree ("due_at") WHERE "reviews"."due_at" is not null;