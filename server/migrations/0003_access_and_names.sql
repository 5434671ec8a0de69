ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "categories" ALTER COLUMN "name" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "source" text;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "file_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "former_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "invited_by" uuid;--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
UPDATE share_links SET file_keys = documents.file_keys FROM documents WHERE documents.id = document_id;--> statement-breakpoint
UPDATE categories SET name = NULL FROM (VALUES
  ('licence', 'Licence', 'Licencia'),
  ('permit', 'Permit', 'Permiso'),
  ('contract', 'Contract', 'Contrato'),
  ('lease', 'Lease', 'Arrendamiento'),
  ('insurance', 'Insurance', 'Seguro'),
  ('certificate', 'Certificate', 'Certificado'),
  ('registration', 'Registration', 'Registro'),
  ('other', 'Other', 'Otros'),
  ('renewal', 'Renewal', 'Renovación'),
  ('rent', 'Rent', 'Alquiler'),
  ('utilities', 'Utilities', 'Suministros'),
  ('payroll', 'Payroll', 'Nóminas'),
  ('software', 'Software', 'Software'),
  ('tax', 'Taxes and fees', 'Impuestos y tasas')
) AS defaults (preset, english, spanish)
WHERE categories.preset = defaults.preset AND name IN (english, spanish);--> statement-breakpoint
UPDATE documents SET search_text = translate(search_text,
  '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯๐๑๒๓๔๕๖๗๘๙' ||
  'ةىیکٱـ',
  repeat('0123456789', 5) ||
  'هييكا')
WHERE search_text ~ '[^ -~]';--> statement-breakpoint
-- Expenses move from a renewed version to the latest one.
UPDATE expenses SET document_id = latest.id FROM documents renewed, documents latest
WHERE renewed.id = document_id AND renewed.next_version_id IS NOT NULL
  AND latest.lasting_id = renewed.lasting_id AND latest.next_version_id IS NULL;--> statement-breakpoint
UPDATE expense_series SET document_id = latest.id FROM documents renewed, documents latest
WHERE renewed.id = document_id AND renewed.next_version_id IS NOT NULL
  AND latest.lasting_id = renewed.lasting_id AND latest.next_version_id IS NULL;--> statement-breakpoint
-- "Never" took an instance out of its series, which then ended with the month before.
-- It rejoins, so that resuming the series does not count its month twice.
UPDATE expenses SET series_id = stopped.series_id, series_index = stopped.series_index
FROM (
  SELECT DISTINCT ON (series.id) single.id, series.id AS series_id,
    anchor_index + 12 * (extract(year FROM due_date) - extract(year FROM anchor_date))
      + extract(month FROM due_date) - extract(month FROM anchor_date) AS series_index
  FROM expense_series series
  JOIN expenses single USING (company_id, category_id, title, amount, currency)
  WHERE single.series_id IS NULL AND single.branch_id IS NOT DISTINCT FROM series.branch_id
    AND date_trunc('month', due_date::timestamp) = series.recurrence_end + 1
) stopped
WHERE expenses.id = stopped.id AND NOT EXISTS (
  SELECT FROM expenses other WHERE other.series_id = stopped.series_id AND other.series_index = stopped.series_index);
