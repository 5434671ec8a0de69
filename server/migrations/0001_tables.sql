CREATE TABLE "people" (
	"uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"last_workspace_id" uuid,
	CONSTRAINT "people_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uid" uuid NOT NULL,
	"workspace_id" uuid,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "categories_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"preset" text
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "branches_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"read_only" boolean DEFAULT false NOT NULL,
	"company_id" uuid NOT NULL,
	"city" text
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "companies_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"read_only" boolean DEFAULT false NOT NULL,
	"tax_id" text,
	"notes" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"branch_id" uuid,
	"category_id" uuid NOT NULL,
	"responsible_uid" uuid,
	"title" text NOT NULL,
	"number" text,
	"issuer" text,
	"issue_date" date,
	"expiry_date" date,
	"reminder_days" integer[] NOT NULL,
	"renewal_cost" numeric(14, 2),
	"currency" text NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"file_keys" text[] NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"lasting_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"previous_version_id" uuid,
	"next_version_id" uuid,
	"renewed_for" numeric(14, 2),
	"not_renewing" boolean DEFAULT false NOT NULL,
	"renewal_started_at" timestamp with time zone,
	"renewal_started_by" uuid,
	"status" text NOT NULL,
	"expiring_from" date,
	"search_text" text NOT NULL,
	"sort_date" date GENERATED ALWAYS AS (coalesce(expiry_date, '2999-12-31')) STORED NOT NULL,
	"feed_sequence" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expense_series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"branch_id" uuid,
	"category_id" uuid NOT NULL,
	"responsible_uid" uuid,
	"document_id" uuid,
	"title" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"currency" text NOT NULL,
	"recurrence" text DEFAULT 'none' NOT NULL,
	"recurrence_end" date,
	"status" text DEFAULT 'unpaid' NOT NULL,
	"anchor_date" date NOT NULL,
	"anchor_index" integer NOT NULL,
	"next_index" integer NOT NULL,
	"deleted_indexes" integer[] DEFAULT '{}' NOT NULL,
	"started_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"branch_id" uuid,
	"category_id" uuid NOT NULL,
	"responsible_uid" uuid,
	"document_id" uuid,
	"title" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"currency" text NOT NULL,
	"recurrence" text DEFAULT 'none' NOT NULL,
	"recurrence_end" date,
	"status" text DEFAULT 'unpaid' NOT NULL,
	"due_date" date NOT NULL,
	"paid_at" date,
	"receipt_key" text,
	"series_id" uuid,
	"series_index" integer,
	"feed_sequence" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" text PRIMARY KEY NOT NULL,
	"workspace_id" uuid,
	"name" text NOT NULL,
	"size" integer NOT NULL,
	"thumbnail" text DEFAULT 'pending' NOT NULL,
	"held_by" uuid,
	"unused_since" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answered_writes" (
	"workspace_id" uuid NOT NULL,
	"uid" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"call" text NOT NULL,
	"answer" json,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "answered_writes_workspace_id_uid_key_hash_pk" PRIMARY KEY("workspace_id","uid","key_hash")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"openings" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "share_links_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"workspace_id" uuid NOT NULL,
	"uid" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "members_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"read_only" boolean DEFAULT false NOT NULL,
	"language" text NOT NULL,
	"channels" jsonb NOT NULL,
	"whatsapp" text,
	"whatsapp_opt_in" boolean DEFAULT false NOT NULL,
	"push_token" text,
	"feed_token_hash" text,
	"invitation_id" uuid,
	"invitation_expires_at" timestamp with time zone,
	CONSTRAINT "members_workspace_id_uid_pk" PRIMARY KEY("workspace_id","uid")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"thread_id" text NOT NULL,
	"position" bigint NOT NULL,
	"author_uid" uuid NOT NULL,
	"text" text NOT NULL,
	"mentions" uuid[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "read_marks" (
	"workspace_id" uuid NOT NULL,
	"thread_id" text NOT NULL,
	"lasting_id" uuid,
	"uid" uuid NOT NULL,
	"read_up_to" integer DEFAULT 0 NOT NULL,
	"message_count" integer NOT NULL,
	CONSTRAINT "read_marks_workspace_id_thread_id_uid_pk" PRIMARY KEY("workspace_id","thread_id","uid")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"workspace_id" uuid NOT NULL,
	"thread_id" text NOT NULL,
	"lasting_id" uuid,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "threads_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"message_count" integer NOT NULL,
	CONSTRAINT "threads_workspace_id_thread_id_pk" PRIMARY KEY("workspace_id","thread_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"uid" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"target_id" text,
	"document_id" uuid,
	"author_uid" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"purchase_id" text PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"plan_id" text NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"step_id" uuid,
	"recipient_uid" uuid NOT NULL,
	"channel" text NOT NULL,
	"state" text NOT NULL,
	"useful_until" date NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone,
	"bundle_id" text,
	"sent_at" timestamp with time zone,
	"failure_reason" text,
	"whats_app_message_id" text
);
--> statement-breakpoint
CREATE TABLE "reminder_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"expiry_date" date NOT NULL,
	"kind" text NOT NULL,
	"fire_date" date NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"result" json,
	"pages" json,
	"failure_reason" text,
	"month" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "heartbeats" (
	"name" text PRIMARY KEY NOT NULL,
	"beat_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "whatsapp_failures" (
	"message_id" text PRIMARY KEY NOT NULL,
	"code" integer,
	"reported_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"default_reminder_days" integer[] NOT NULL,
	"plan_id" text DEFAULT 'free' NOT NULL,
	"granted_plan_id" text DEFAULT 'free' NOT NULL,
	"daily_job_on" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_people_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."people"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_series" ADD CONSTRAINT "expense_series_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_series" ADD CONSTRAINT "expense_series_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_series" ADD CONSTRAINT "expense_series_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_series" ADD CONSTRAINT "expense_series_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_series" ADD CONSTRAINT "expense_series_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_series_id_expense_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."expense_series"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answered_writes" ADD CONSTRAINT "answered_writes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_fk" FOREIGN KEY ("workspace_id","thread_id") REFERENCES "public"."threads"("workspace_id","thread_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_thread_fk" FOREIGN KEY ("workspace_id","thread_id") REFERENCES "public"."threads"("workspace_id","thread_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_lasting_id_documents_id_fk" FOREIGN KEY ("lasting_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_step_id_reminder_steps_id_fk" FOREIGN KEY ("step_id") REFERENCES "public"."reminder_steps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_steps" ADD CONSTRAINT "reminder_steps_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_steps" ADD CONSTRAINT "reminder_steps_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "sessions_token_hash_index" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "sessions_previous_token_hash_index" ON "sessions" USING btree ("previous_token_hash");--> statement-breakpoint
CREATE INDEX "categories_workspace_id_position_index" ON "categories" USING btree ("workspace_id","position");--> statement-breakpoint
CREATE INDEX "branches_workspace_id_position_index" ON "branches" USING btree ("workspace_id","position");--> statement-breakpoint
CREATE INDEX "branches_company_id_index" ON "branches" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "companies_workspace_id_position_index" ON "companies" USING btree ("workspace_id","position");--> statement-breakpoint
CREATE INDEX "documents_by_expiry" ON "documents" USING btree ("workspace_id","sort_date","id","status","search_text");--> statement-breakpoint
CREATE INDEX "documents_counts" ON "documents" USING btree ("workspace_id","sort_date","expiring_from") WHERE status <> 'archived';--> statement-breakpoint
CREATE INDEX "documents_costs" ON "documents" USING btree ("workspace_id","sort_date","currency","expiring_from","renewal_cost") WHERE status <> 'archived';--> statement-breakpoint
CREATE INDEX "documents_by_responsible" ON "documents" USING btree ("responsible_uid","workspace_id","sort_date","status","expiring_from");--> statement-breakpoint
CREATE INDEX "documents_by_company" ON "documents" USING btree ("company_id","workspace_id","sort_date","status","expiring_from","responsible_uid");--> statement-breakpoint
CREATE INDEX "documents_branch_id_sort_date_index" ON "documents" USING btree ("branch_id","sort_date");--> statement-breakpoint
CREATE INDEX "documents_category_id_sort_date_index" ON "documents" USING btree ("category_id","sort_date");--> statement-breakpoint
CREATE INDEX "documents_search" ON "documents" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "documents_by_file" ON "documents" USING gin ("file_keys") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE UNIQUE INDEX "documents_lasting_id_version_index" ON "documents" USING btree ("lasting_id","version");--> statement-breakpoint
CREATE INDEX "expense_series_workspace_id_index" ON "expense_series" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "expense_series_company_id_index" ON "expense_series" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "expense_series_branch_id_index" ON "expense_series" USING btree ("branch_id");--> statement-breakpoint
CREATE INDEX "expense_series_category_id_index" ON "expense_series" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "expense_series_document_id_index" ON "expense_series" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "expenses_by_due_date" ON "expenses" USING btree ("workspace_id","due_date","id");--> statement-breakpoint
CREATE INDEX "expenses_amounts" ON "expenses" USING btree ("workspace_id","due_date","currency","status","amount","category_id");--> statement-breakpoint
CREATE INDEX "expenses_by_responsible" ON "expenses" USING btree ("responsible_uid","workspace_id","due_date","status");--> statement-breakpoint
CREATE INDEX "expenses_by_company" ON "expenses" USING btree ("company_id","workspace_id","due_date","status","responsible_uid");--> statement-breakpoint
CREATE UNIQUE INDEX "expenses_series_id_series_index_index" ON "expenses" USING btree ("series_id","series_index");--> statement-breakpoint
CREATE INDEX "expenses_workspace_id_status_due_date_index" ON "expenses" USING btree ("workspace_id","status","due_date");--> statement-breakpoint
CREATE INDEX "expenses_branch_id_due_date_index" ON "expenses" USING btree ("branch_id","due_date");--> statement-breakpoint
CREATE INDEX "expenses_category_id_due_date_index" ON "expenses" USING btree ("category_id","due_date");--> statement-breakpoint
CREATE INDEX "expenses_document_id_index" ON "expenses" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "expenses_receipt_key_index" ON "expenses" USING btree ("receipt_key");--> statement-breakpoint
CREATE INDEX "files_workspace_id_index" ON "files" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "files_unused_since_index" ON "files" USING btree ("unused_since");--> statement-breakpoint
CREATE INDEX "files_without_thumbnail" ON "files" USING btree ("created_at") WHERE thumbnail = 'pending';--> statement-breakpoint
CREATE INDEX "answered_writes_created_at_index" ON "answered_writes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "share_links_document_id_index" ON "share_links" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "share_links_workspace_id_index" ON "share_links" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "members_uid_index" ON "members" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "members_feed_token_hash_index" ON "members" USING btree ("feed_token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_workspace_id_thread_id_position_index" ON "messages" USING btree ("workspace_id","thread_id","position");--> statement-breakpoint
CREATE INDEX "read_marks_uid_index" ON "read_marks" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "threads_workspace_id_position_index" ON "threads" USING btree ("workspace_id","position");--> statement-breakpoint
CREATE INDEX "threads_lasting_id_index" ON "threads" USING btree ("lasting_id");--> statement-breakpoint
CREATE INDEX "notifications_workspace_id_uid_position_index" ON "notifications" USING btree ("workspace_id","uid","position");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("workspace_id","uid") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_document_id_index" ON "notifications" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "notifications_by_author" ON "notifications" USING btree ("author_uid") WHERE author_uid is not null;--> statement-breakpoint
CREATE INDEX "entitlements_workspace_id_index" ON "entitlements" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "deliveries_workspace_id_index" ON "deliveries" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "deliveries_step_id_index" ON "deliveries" USING btree ("step_id");--> statement-breakpoint
CREATE INDEX "deliveries_waiting" ON "deliveries" USING btree ("workspace_id","channel","next_attempt_at") WHERE state = 'scheduled';--> statement-breakpoint
CREATE INDEX "deliveries_of_summaries" ON "deliveries" USING btree ("recipient_uid","useful_until") WHERE step_id is null;--> statement-breakpoint
CREATE INDEX "deliveries_failing" ON "deliveries" USING btree ("workspace_id") WHERE failure_reason is not null;--> statement-breakpoint
CREATE INDEX "deliveries_by_whatsapp_message" ON "deliveries" USING btree ("whats_app_message_id") WHERE whats_app_message_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reminder_steps_once" ON "reminder_steps" USING btree ("document_id","expiry_date","kind","fire_date");--> statement-breakpoint
CREATE INDEX "reminder_steps_workspace_id_index" ON "reminder_steps" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "reminder_steps_scheduled" ON "reminder_steps" USING btree ("workspace_id","fire_date") WHERE state = 'scheduled';--> statement-breakpoint
CREATE INDEX "scans_workspace_id_month_index" ON "scans" USING btree ("workspace_id","month");--> statement-breakpoint
CREATE INDEX "scans_pending" ON "scans" USING btree ("created_at") WHERE state = 'pending';