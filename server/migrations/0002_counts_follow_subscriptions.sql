-- The day's counts move from the user to each of their subscriptions, under the hash that payerOf() makes.
INSERT INTO "allowances" ("payer", "name", "used", "resets_at", "keep_until")
SELECT
	encode(sha256(convert_to("environment" || ' ' || "original_transaction_id", 'UTF8')), 'hex'),
	"counts"."name", "counts"."used", "resets_at", "resets_at" + interval '20 hours'
FROM "insight_quotas"
JOIN "subscriptions" USING ("user_id")
CROSS JOIN LATERAL (VALUES ('insights', "count"), ('insight failures', "failures")) AS "counts" ("name", "used");
--> statement-breakpoint
DROP TABLE "insight_quotas" CASCADE;
