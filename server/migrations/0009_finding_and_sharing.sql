CREATE TABLE "shared_documents" (
	"link_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"file_keys" text[] NOT NULL,
	CONSTRAINT "shared_documents_link_id_document_id_pk" PRIMARY KEY("link_id","document_id")
);
--> statement-breakpoint
CREATE TABLE "file_pages" (
	"file_key" text NOT NULL,
	"page" integer NOT NULL,
	"workspace_id" uuid NOT NULL,
	"text" text NOT NULL,
	"words" "tsvector" NOT NULL,
	CONSTRAINT "file_pages_file_key_page_pk" PRIMARY KEY("file_key","page")
);
--> statement-breakpoint
ALTER TABLE "expense_series" ADD COLUMN "notes" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "notes" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "text_due_at" timestamp with time zone DEFAULT 'epoch';--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "password_hash" text;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "recipient" text;--> statement-breakpoint
ALTER TABLE "shared_documents" ADD CONSTRAINT "shared_documents_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_documents" ADD CONSTRAINT "shared_documents_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_pages" ADD CONSTRAINT "file_pages_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_pages" ADD CONSTRAINT "file_pages_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shared_documents_document_id_index" ON "shared_documents" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "file_pages_workspace_id_index" ON "file_pages" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "file_pages_by_word" ON "file_pages" USING gin ("words");--> statement-breakpoint
CREATE INDEX "files_without_text" ON "files" USING btree ("created_at") WHERE text_due_at is not null and unused_since is null;