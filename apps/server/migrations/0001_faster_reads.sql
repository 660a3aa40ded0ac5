CREATE TABLE "stats_views" (
	"user_id" uuid NOT NULL,
	"window_games" smallint NOT NULL,
	"peers" text NOT NULL,
	"view" text NOT NULL,
	CONSTRAINT "stats_views_key" PRIMARY KEY("user_id","window_games")
);
--> statement-breakpoint
ALTER TABLE "games" ALTER COLUMN "summary" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "stats_views" ADD CONSTRAINT "stats_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;