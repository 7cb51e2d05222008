CREATE TABLE "alerts" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"place_id" uuid NOT NULL,
	"place_name" text NOT NULL,
	"revision" integer NOT NULL,
	"hazard" jsonb NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"outcome" text,
	"push_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"cell" integer PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "briefings" (
	"user_id" text NOT NULL,
	"kind" text NOT NULL,
	"occasion" text,
	"chosen_at" timestamp with time zone,
	"due_at" timestamp with time zone,
	"stage" text NOT NULL,
	"composition" jsonb,
	"cell" integer DEFAULT 0 NOT NULL,
	"sent" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "briefings_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"token" text,
	"permission" text NOT NULL,
	"hour12" boolean NOT NULL,
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"place_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text,
	"body" text,
	"due_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "pushes_id_device_id_pk" PRIMARY KEY("id","device_id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "morning_time" text DEFAULT '07:00';--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "evening_time" text DEFAULT '20:00';--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "alerts_read_through" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "alerts_enabled" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "cell" integer GENERATED ALWAYS AS (floor(lat * 100 + 0.5) * 36100 + floor(lon * 100 + 0.5)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefings" ADD CONSTRAINT "briefings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_token_hash_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_device_id_devices_session_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("session_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_user" ON "alerts" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "alerts_place" ON "alerts" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "alerts_end" ON "alerts" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "alerts_age" ON "alerts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "watches_due" ON "watches" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "briefings_due" ON "briefings" USING btree ("due_at","cell");--> statement-breakpoint
CREATE INDEX "briefings_stage" ON "briefings" USING btree ("stage","due_at","cell");--> statement-breakpoint
CREATE INDEX "devices_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pushes_due" ON "pushes" USING btree ("kind","due_at");--> statement-breakpoint
CREATE INDEX "pushes_device" ON "pushes" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "pushes_place" ON "pushes" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "places_cell" ON "places" USING btree ("cell");