CREATE TABLE "deleted_players" (
	"player_hash" text PRIMARY KEY NOT NULL,
	"quota_month" timestamp (3) with time zone NOT NULL,
	"reviews_used" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_key" (
	"is_only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "used_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_import_on_hold" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "carried_reviews" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "carried_month" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "test_claimed_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "sessions_used" ON "sessions" USING btree ("used_at");