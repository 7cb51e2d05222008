DROP TABLE "insight_attempts" CASCADE;--> statement-breakpoint
DROP TABLE "insights" CASCADE;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "note" text;