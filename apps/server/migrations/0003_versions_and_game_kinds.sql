ALTER TABLE "games" ALTER COLUMN "result" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ALTER COLUMN "data" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "games" ADD COLUMN "kind" text DEFAULT 'normal' NOT NULL;--> statement-breakpoint
ALTER TABLE "games" ADD COLUMN "analysis_version" smallint DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "packed" "bytea";--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "analysis_version" smallint DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "fetched_format" smallint DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "refetch_after" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "analysis_version" smallint;--> statement-breakpoint
CREATE INDEX "games_by_version" ON "games" USING btree ("analysis_version","started_at");--> statement-breakpoint
CREATE INDEX "matches_by_format" ON "matches" USING btree ("fetched_format","ended_at");