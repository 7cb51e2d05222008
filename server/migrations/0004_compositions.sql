CREATE TABLE "compositions" (
	"input_hash" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"lines" jsonb,
	"written_at" timestamp with time zone,
	"tried_at" timestamp with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"running_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "compositions" ADD CONSTRAINT "compositions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "compositions_user" ON "compositions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "compositions_age" ON "compositions" USING btree ("tried_at");