DROP INDEX "files_workspace_id_content_hash_index";--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "summary_emails" boolean DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX "files_workspace_id_content_hash_size_index" ON "files" USING btree ("workspace_id","content_hash","size");--> statement-breakpoint
CREATE INDEX "deliveries_by_bundle" ON "deliveries" USING btree ("bundle_id") WHERE bundle_id is not null;