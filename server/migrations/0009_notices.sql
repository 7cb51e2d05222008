CREATE TABLE "notices" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"place_id" uuid NOT NULL,
	"place_name" text NOT NULL,
	"revision" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"source" text NOT NULL,
	"subject" text NOT NULL,
	"spell" text NOT NULL,
	"starts_at" bigint NOT NULL,
	"ends_at" bigint NOT NULL,
	"facts" jsonb NOT NULL,
	"first_grade" jsonb NOT NULL,
	"outcome" text,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_places" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"revision" integer NOT NULL,
	"plans" jsonb,
	"rain_watches" jsonb,
	"keep_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "places_unsurveyed";--> statement-breakpoint
ALTER TABLE "places" ALTER COLUMN "survey_at" SET DEFAULT 'epoch'::timestamptz;--> statement-breakpoint
-- Known zones are asked for again over the next month, and not all at once.
UPDATE "places" SET "survey_at" = CASE WHEN "zones" IS NULL OR "survey_at" IS NULL THEN 'epoch'
	ELSE "survey_at" + random() * interval '30 days' END;--> statement-breakpoint
ALTER TABLE "places" ALTER COLUMN "survey_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "push_warnings" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "push_advisories" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "push_thunder" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "push_ice" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "push_wind" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "push_heavy" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "push_extremes" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "watches" ADD COLUMN "owed_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "watches" ADD COLUMN "checked_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "since" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "told" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "refused" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "due_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "urgency" integer DEFAULT 5 NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "held_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "tries" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "failing_since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "failure" text;--> statement-breakpoint
ALTER TABLE "warning_feeds" ADD COLUMN "failing_since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "warning_feeds" ADD COLUMN "failure" text;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_places" ADD CONSTRAINT "deleted_places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_user" ON "notices" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notices_place" ON "notices" USING btree ("place_id","ends_at");--> statement-breakpoint
CREATE INDEX "notices_end" ON "notices" USING btree ("source","ends_at");--> statement-breakpoint
CREATE INDEX "watches_owed" ON "watches" USING btree ("owed_at");--> statement-breakpoint
CREATE INDEX "places_survey" ON "places" USING btree ("survey_at");--> statement-breakpoint
CREATE INDEX "places_zones" ON "places" USING gin ("zones");--> statement-breakpoint
CREATE INDEX "places_agencies" ON "places" USING gin ("agencies");--> statement-breakpoint
CREATE INDEX "devices_due" ON "devices" USING btree ("urgency","due_at") WHERE "devices"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "devices_failing" ON "devices" USING btree ("failing_since") WHERE "devices"."failing_since" is not null;--> statement-breakpoint
UPDATE "watches" SET "owed_at" = "due_at";--> statement-breakpoint
-- The inbox keeps its ids, since each account remembers how far it has read.
ALTER TABLE "notices" ADD COLUMN "push_id" uuid;--> statement-breakpoint
INSERT INTO "notices" (id, user_id, place_id, place_name, revision, lat, lon, outcome, created_at, push_id,
	source, subject, spell, starts_at, ends_at, facts, first_grade)
SELECT a.id, a.user_id, a.place_id, a.place_name, a.revision, round(p.lat::numeric, 2), round(p.lon::numeric, 2),
	a.outcome, extract(epoch FROM a.created_at) * 1000, a.push_id, n.*
FROM "alerts" a JOIN "places" p ON p.id = a.place_id, LATERAL (
	SELECT 'hazard', hazard ->> 'type', a.id::text, (hazard ->> 'start')::numeric, (hazard ->> 'end')::numeric, hazard,
		CASE hazard ->> 'type' WHEN 'hail' THEN '{}'::jsonb
			WHEN 'damaging_wind' THEN jsonb_build_object('gust', hazard -> 'gust')
			ELSE jsonb_build_object('sure', (NOT (hazard ->> 'isPossible')::boolean)::int) END
	WHERE hazard IS NOT NULL
	UNION ALL
	-- An emergency was pushed as a plain warning, so it is the only threat that is still news.
	SELECT 'warning', warning ->> 'id', warning ->> 'id', (warning ->> 'start')::numeric, (warning ->> 'end')::numeric, warning,
		jsonb_build_object('level', array_position('{statement,advisory,watch,warning}', warning ->> 'level') - 1,
			'severity', warning -> 'severity', 'threat', 2)
	WHERE warning IS NOT NULL
	UNION ALL
	SELECT 'planChange', plan_change ->> 'planId', 'earlier', (plan_change #>> '{verdict,start}')::numeric,
		(plan_change #>> '{verdict,start}')::numeric, plan_change || jsonb_build_object('seen', plan_change -> 'was'),
		jsonb_build_object('verdict', array_position('{good,mixed,poor}', plan_change #>> '{verdict,level}') - 1)
	WHERE plan_change IS NOT NULL
) n;--> statement-breakpoint
SELECT setval('notices_id_seq', last_value, is_called) FROM alerts_id_seq;--> statement-breakpoint
-- Only a plan's latest change is followed on, and only if the plan has not been edited since.
UPDATE "notices" SET outcome = 'dropped' WHERE source = 'planChange';--> statement-breakpoint
UPDATE "notices" n SET outcome = NULL, spell = p.version || ' ' || n.starts_at FROM "plans" p
WHERE n.source = 'planChange' AND n.subject = p.id::text AND n.created_at = (p.watch #>> '{change,at}')::numeric
	AND split_part(p.watch ->> 'window', ' ', 1) = n.starts_at::text AND p.watch -> 'told' = p.watch #> '{change,level}';--> statement-breakpoint
UPDATE "plans" SET watch = CASE
	WHEN watch ->> 'window' IS NULL OR watch ->> 'told' IS NULL THEN '{}'::jsonb
	WHEN split_part(watch ->> 'window', ' ', 1) = watch #>> '{change,start}' AND watch -> 'told' = watch #> '{change,level}'
	THEN jsonb_build_object(watch #>> '{change,start}', jsonb_build_object('seen', watch #> '{change,was}',
		'level', watch -> 'told', 'changed', (watch -> 'change') - 'start' - 'level'))
	ELSE jsonb_build_object(split_part(watch ->> 'window', ' ', 1), jsonb_build_object('seen', watch -> 'told', 'level', watch -> 'told'))
END;--> statement-breakpoint
-- A briefing that has yet to leave. Every other waiting push is stated again by its source.
INSERT INTO "notices" (user_id, place_id, place_name, revision, lat, lon, created_at, push_id,
	source, subject, spell, starts_at, ends_at, facts, first_grade)
SELECT DISTINCT ON (w.id) p.user_id, p.id, p.name, p.revision, round(p.lat::numeric, 2), round(p.lon::numeric, 2), 0, w.id,
	'briefing', w.kind, w.id::text, extract(epoch FROM w.due_at) * 1000, extract(epoch FROM w.expires_at) * 1000,
	'{"composition": null, "chosenAt": 0}', '{}'
FROM "pushes" w JOIN "places" p ON p.id = w.place_id WHERE w.kind IN ('morning', 'evening');--> statement-breakpoint
-- What each phone has been sent, so that none of it is pushed again. Each is remembered for 2 days after its end.
UPDATE "devices" d SET due_at = 'epoch', urgency = CASE WHEN EXISTS (SELECT FROM "pushes" WHERE device_id = d.session_id) THEN 1 ELSE 5 END,
	told = coalesce((SELECT jsonb_agg(jsonb_build_object('source', source, 'subject', subject, 'spell', spell,
		'placeId', place_id, 'revision', revision, 'lat', lat, 'lon', lon, 'start', starts_at, 'end', ends_at,
		'grade', grade, 'at', at, 'keepUntil', ends_at + 172800000) ORDER BY at)
	FROM (
		SELECT source, subject, spell, place_id, revision, lat, lon, starts_at, ends_at, first_grade AS grade, created_at AS at
		FROM "notices" n WHERE n.user_id = d.user_id AND n.push_id IS NOT NULL
			AND NOT EXISTS (SELECT FROM "pushes" WHERE id = n.push_id AND device_id = d.session_id)
		UNION ALL
		SELECT 'rain', 'rain', 'earlier', p.id, p.revision, round(p.lat::numeric, 2), round(p.lon::numeric, 2), t, t, '{"lasting": 1}', t
		FROM "rain_watches" r JOIN "places" p ON p.id = r.place_id, LATERAL (SELECT extract(epoch FROM r.known_until) * 1000 - 2700000) s (t)
		WHERE r.user_id = d.user_id AND t > 0 AND NOT EXISTS (SELECT FROM "pushes" WHERE kind = 'rain' AND device_id = d.session_id)
		UNION ALL
		SELECT 'briefing', b.kind, u.occasion, NULL, 0, 0, 0, t, t, '{}', 0
		FROM "briefings" b, unnest(b.sent) u (occasion), LATERAL (SELECT extract(epoch FROM u.occasion::timestamp) * 1000) s (t)
		WHERE b.user_id = d.user_id
	) sent), '[]')
WHERE d.token IS NOT NULL AND d.permission = 'granted';--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "push_id";--> statement-breakpoint
DROP TABLE "alerts";--> statement-breakpoint
DROP TABLE "pushes";--> statement-breakpoint
ALTER TABLE "briefings" DROP COLUMN "sent";--> statement-breakpoint
ALTER TABLE "rain_watches" DROP COLUMN "known_until";--> statement-breakpoint
ALTER TABLE "warning_feeds" DROP COLUMN "is_failing";
