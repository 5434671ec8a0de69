ALTER TABLE "notifications" ADD COLUMN "details" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "message_position" integer;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "unconfirmed_tries" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "reminder_steps" ADD COLUMN "done_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "reminder_steps_done" ON "reminder_steps" USING btree ("done_at") WHERE state = 'done';--> statement-breakpoint
UPDATE reminder_steps SET done_at = (fire_date + time '06:00') AT TIME ZONE 'UTC' - interval '14 hours'
WHERE state = 'done';--> statement-breakpoint
-- Inbox entries were stored as sentences. These keep what the sentences were made from.
UPDATE notifications SET details = jsonb_strip_nulls(jsonb_build_object(
  'expired', substring(text FROM '(\d+) (?:documents? expired|documentos? vencido)')::integer,
  'expiring', substring(text FROM '(\d+) (?:documents? expires? within|documentos? vencen? en)')::integer,
  'overdue', substring(text FROM '(\d+) (?:expenses? overdue|gastos? atrasado)')::integer))
WHERE kind = 'summary';--> statement-breakpoint
UPDATE notifications SET message_position = messages.position
FROM messages
WHERE kind = 'mention'
  AND messages.workspace_id = notifications.workspace_id AND messages.thread_id = notifications.target_id
  AND messages.author_uid = notifications.author_uid AND messages.created_at = notifications.created_at
  AND notifications.uid = ANY (messages.mentions);--> statement-breakpoint
DELETE FROM notifications USING documents
WHERE documents.id = document_id AND kind <> 'mention' AND (status = 'archived' OR expiry_date IS NULL);--> statement-breakpoint
UPDATE notifications SET document_id = lasting_id FROM documents WHERE documents.id = document_id;--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "text";
