CREATE TABLE "web_sign_ins" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"secret_hash" text,
	"code_hash" text,
	"subject" text,
	"authorization_code" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "web_sign_ins_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"kind" text NOT NULL,
	"reason" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "subscriptions" DROP CONSTRAINT "subscriptions_original_transaction_id_environment_pk";--> statement-breakpoint
ALTER TABLE "subscriptions" ALTER COLUMN "check_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "store" text, ADD COLUMN "store_id" text;--> statement-breakpoint
-- This is the text that allowances are already hashed from, so each subscription keeps its counts.
UPDATE "subscriptions" SET "store" = 'apple', "store_id" = "environment" || ' ' || "original_transaction_id";--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_store_store_id_pk" PRIMARY KEY("store","store_id");--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "acknowledge_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_user" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_unacknowledged" ON "subscriptions" USING btree ("acknowledge_at") WHERE "subscriptions"."acknowledge_at" is not null;--> statement-breakpoint
ALTER TABLE "subscriptions" DROP COLUMN "original_transaction_id";--> statement-breakpoint
ALTER TABLE "subscriptions" DROP COLUMN "environment";