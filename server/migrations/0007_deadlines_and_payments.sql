DROP INDEX "documents_counts";--> statement-breakpoint
DROP INDEX "documents_costs";--> statement-breakpoint
DROP INDEX "documents_by_responsible";--> statement-breakpoint
DROP INDEX "documents_by_company";--> statement-breakpoint
ALTER TABLE "reminder_steps" ALTER COLUMN "document_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "categories" ADD COLUMN "icon" text;--> statement-breakpoint
ALTER TABLE "categories" ADD COLUMN "reminder_days" integer[];--> statement-breakpoint
ALTER TABLE "categories" ADD COLUMN "responsible_uid" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "notice_days" integer;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "notice_months" integer;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "auto_renew_months" integer;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "notice_decision" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "notice_by" date;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "notice_from" date;--> statement-breakpoint
ALTER TABLE "expense_series" ADD COLUMN "paid_automatically" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "paid_automatically" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "entered_on" date;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "payment_reminders" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "link_key" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "expense_id" uuid;--> statement-breakpoint
ALTER TABLE "reminder_steps" ADD COLUMN "expense_id" uuid;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "has_unplanned_payments" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_expense_id_expenses_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."expenses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_steps" ADD CONSTRAINT "reminder_steps_expense_id_expenses_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."expenses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_by_notice" ON "documents" USING btree ("workspace_id","notice_by","id") WHERE notice_from is not null;--> statement-breakpoint
CREATE INDEX "documents_settled_by_time" ON "documents" USING btree ("expiry_date") WHERE status <> 'archived' and (auto_renew_months is not null or notice_decision = 'given');--> statement-breakpoint
CREATE INDEX "documents_by_title" ON "documents" USING btree ("workspace_id","title");--> statement-breakpoint
CREATE INDEX "expenses_by_title" ON "expenses" USING btree ("workspace_id","title");--> statement-breakpoint
CREATE INDEX "expenses_to_debit" ON "expenses" USING btree ("due_date") WHERE paid_automatically and status = 'unpaid';--> statement-breakpoint
CREATE INDEX "change_log_by_itself" ON "change_log" USING btree ("at") WHERE uid is null and action is not null;--> statement-breakpoint
CREATE INDEX "notifications_by_expense" ON "notifications" USING btree ("expense_id") WHERE expense_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payment_steps_once" ON "reminder_steps" USING btree ("expense_id","expiry_date","fire_date") WHERE expense_id is not null;--> statement-breakpoint
CREATE INDEX "documents_counts" ON "documents" USING btree ("workspace_id","sort_date","expiring_from","notice_from","notice_by") WHERE status <> 'archived';--> statement-breakpoint
CREATE INDEX "documents_costs" ON "documents" USING btree ("workspace_id","sort_date","currency","expiring_from","notice_from","notice_by","renewal_cost","notice_decision") WHERE status <> 'archived';--> statement-breakpoint
CREATE INDEX "documents_by_responsible" ON "documents" USING btree ("responsible_uid","workspace_id","sort_date","status","expiring_from","notice_from","notice_by");--> statement-breakpoint
CREATE INDEX "documents_by_company" ON "documents" USING btree ("company_id","workspace_id","sort_date","status","expiring_from","notice_from","notice_by","responsible_uid");--> statement-breakpoint
UPDATE "workspaces" SET "has_unplanned_payments" = true;
