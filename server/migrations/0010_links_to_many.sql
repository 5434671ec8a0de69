INSERT INTO "shared_documents" SELECT "id", "document_id", "file_keys" FROM "share_links";--> statement-breakpoint
ALTER TABLE "share_links" DROP CONSTRAINT "share_links_document_id_documents_id_fk";
--> statement-breakpoint
DROP INDEX "share_links_document_id_index";--> statement-breakpoint
ALTER TABLE "share_links" DROP COLUMN "document_id";--> statement-breakpoint
ALTER TABLE "share_links" DROP COLUMN "file_keys";