ALTER TABLE "users" ADD COLUMN "rain_unit" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pressure_unit" text;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "back" jsonb;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "heading" integer;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "limits" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "directions" integer[] DEFAULT '{}' NOT NULL;