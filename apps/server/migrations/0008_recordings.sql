CREATE TABLE "recordings" (
	"user_id" uuid NOT NULL,
	"match_id" bigint NOT NULL,
	"data" json NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recordings_key" PRIMARY KEY("user_id","match_id")
);
--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;