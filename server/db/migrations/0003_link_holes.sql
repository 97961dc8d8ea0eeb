ALTER TABLE "link_feed_imports" ADD COLUMN "holes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "link_snapshots" ADD COLUMN "recent_cents" bigint;--> statement-breakpoint
UPDATE "link_snapshots" s SET "recent_cents" = (
	SELECT coalesce(sum(e."cents"), 0) FROM "link_entries" e
	WHERE e."feed_id" = s."feed_id" AND e."date" BETWEEN s."date" - 10 AND s."date"
);
