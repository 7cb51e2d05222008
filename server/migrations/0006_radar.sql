CREATE TABLE "radar_files" (
	"key" text PRIMARY KEY NOT NULL,
	"bytes" "bytea",
	"claimed_until" timestamp with time zone NOT NULL,
	"keep_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rain_watches" (
	"user_id" text PRIMARY KEY NOT NULL,
	"place_id" uuid NOT NULL,
	"from_time" text NOT NULL,
	"to_time" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"known_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "pushes_due";--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "can_wait" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "rain_watches" ADD CONSTRAINT "rain_watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rain_watches" ADD CONSTRAINT "rain_watches_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "radar_files_end" ON "radar_files" USING btree ("keep_until");--> statement-breakpoint
CREATE INDEX "rain_watches_due" ON "rain_watches" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "rain_watches_place" ON "rain_watches" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "pushes_due" ON "pushes" USING btree ("can_wait","due_at");