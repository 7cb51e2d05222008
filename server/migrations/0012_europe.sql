CREATE TABLE "warning_areas" (
	"version" text NOT NULL,
	"country" text NOT NULL,
	"codes" text[] NOT NULL,
	"ring" "polygon" NOT NULL,
	"is_hole" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "shapes_version" text;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "height" double precision;--> statement-breakpoint
ALTER TABLE "warning_feeds" ADD COLUMN "shapeless" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "warning_areas_ring" ON "warning_areas" USING gist ("ring");--> statement-breakpoint
-- A place in or near Europe is surveyed again, and is shown as not checked yet until then.
UPDATE "places" SET "agencies" = NULL, "zones" = NULL, "survey_at" = 'epoch'
	WHERE "lat" BETWEEN 27 AND 72 AND "lon" BETWEEN -32 AND 41;
