CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"place_id" uuid NOT NULL,
	"activity" text NOT NULL,
	"name" text NOT NULL,
	"date" text,
	"weekdays" integer[] NOT NULL,
	"from_time" text NOT NULL,
	"to_time" text NOT NULL,
	"moves" jsonb NOT NULL,
	"is_paused" boolean NOT NULL,
	"notifies" boolean NOT NULL,
	"watch" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "warning_feeds" (
	"id" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	"is_failing" boolean DEFAULT false NOT NULL,
	"version" text,
	"gzip" "bytea"
);
--> statement-breakpoint
ALTER TABLE "alerts" ALTER COLUMN "hazard" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "warning" jsonb;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "plan_change" jsonb;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "map_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "agencies" text[];--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "zones" text[];--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "survey_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "plan_id" uuid;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "plans_user" ON "plans" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plans_place" ON "plans" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "plans_due" ON "plans" USING btree ("due_at");--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "places_unsurveyed" ON "places" USING btree ("survey_at") WHERE "places"."zones" is null;--> statement-breakpoint
CREATE INDEX "pushes_plan" ON "pushes" USING btree ("plan_id");