CREATE TABLE "bin_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bin_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"title" text NOT NULL,
	"details" jsonb NOT NULL,
	"deleted_by" uuid,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "binned_rows" (
	"item_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"content" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_log" (
	"workspace_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"batch_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"uid" uuid,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"lasting_id" uuid NOT NULL,
	"responsible_uids" uuid[] NOT NULL,
	"action" text,
	"changes" jsonb NOT NULL,
	"is_first" boolean NOT NULL,
	CONSTRAINT "change_log_workspace_id_position_pk" PRIMARY KEY("workspace_id","position")
);
--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "renewal_expense_id" uuid;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "change_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bin_items" ADD CONSTRAINT "bin_items_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "binned_rows" ADD CONSTRAINT "binned_rows_item_id_bin_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."bin_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_log" ADD CONSTRAINT "change_log_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bin_items_workspace_id_position_index" ON "bin_items" USING btree ("workspace_id","position");--> statement-breakpoint
CREATE INDEX "bin_items_record_id_index" ON "bin_items" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "bin_items_deleted_at_index" ON "bin_items" USING btree ("deleted_at");--> statement-breakpoint
CREATE INDEX "binned_rows_item_id_table_name_index" ON "binned_rows" USING btree ("item_id","table_name");--> statement-breakpoint
CREATE INDEX "change_log_lasting_id_index" ON "change_log" USING btree ("lasting_id");--> statement-breakpoint
CREATE INDEX "change_log_batch_id_kind_action_index" ON "change_log" USING btree ("batch_id","kind","action");--> statement-breakpoint
CREATE INDEX "change_log_activity" ON "change_log" USING btree ("workspace_id","position") WHERE is_first;--> statement-breakpoint
UPDATE documents SET renewal_expense_id = (
  SELECT expenses.id FROM expenses JOIN categories ON categories.id = expenses.category_id
  WHERE document_id = documents.id AND preset = 'renewal' AND amount = renewed_for
  ORDER BY due_date DESC LIMIT 1)
WHERE renewed_for IS NOT NULL;
