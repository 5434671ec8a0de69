CREATE TABLE "import_rows" (
	"import_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"state" text NOT NULL,
	"content" json NOT NULL,
	"is_wanted" boolean NOT NULL,
	"is_saved" boolean DEFAULT false NOT NULL,
	CONSTRAINT "import_rows_import_id_position_pk" PRIMARY KEY("import_id","position")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "imports_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"state" text DEFAULT 'preview' NOT NULL,
	"language" text NOT NULL,
	"choices" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"corrections" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"preview" json NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "papers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "papers_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"file_key" text,
	"problem" text,
	"content_hash" text,
	"times_added" integer DEFAULT 1 NOT NULL,
	"filed_on_id" uuid,
	"scan_id" uuid,
	"sender" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "files_workspace_id_index";--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "holder" text;--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "content_hash" text;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "more_file_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "purpose" text DEFAULT 'document' NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "is_background" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "started_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "dates" json;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "forwarding_key" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "import_rows" ADD CONSTRAINT "import_rows_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_scan_id_scans_id_fk" FOREIGN KEY ("scan_id") REFERENCES "public"."scans"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "imports_workspace_id_position_index" ON "imports" USING btree ("workspace_id","position");--> statement-breakpoint
CREATE INDEX "papers_workspace_id_position_index" ON "papers" USING btree ("workspace_id","position");--> statement-breakpoint
CREATE INDEX "papers_file_key_index" ON "papers" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "papers_scan_id_index" ON "papers" USING btree ("scan_id");--> statement-breakpoint
CREATE INDEX "files_workspace_id_content_hash_index" ON "files" USING btree ("workspace_id","content_hash");--> statement-breakpoint
CREATE INDEX "scans_workspace_id_started_at_index" ON "scans" USING btree ("workspace_id","started_at");--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_forwardingKey_unique" UNIQUE("forwarding_key");