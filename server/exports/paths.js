import {
  createUniqueNamer,
  safeFileName,
  sharedFileName,
} from '@foredue/domain/files';
import {isNotNull, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';

/**
 * Where each file goes in the export, as {recordId, fileKey, path}: in its
 * company's folder, named after its document or expense.
 */
export async function placeFiles(context, {nameOf, t}) {
  const rowsWithFiles = (table, fields, hasFile) =>
    context.db
      .select(pick(table, ['id', 'title', 'companyId', ...fields]))
      .from(table)
      .where(ofWorkspace(context, table, hasFile))
      .orderBy(table.title, table.id);
  const unique = createUniqueNamer();
  const place = (record, folders, suffix) =>
    record.fileKeys.map(fileKey => {
      const name = sharedFileName(record, fileKey).replace(
        /(?=\.\w+$)/,
        suffix,
      );
      return {
        recordId: record.id,
        fileKey,
        path: unique(
          [safeFileName(nameOf(record.companyId)), ...folders, name].join('/'),
        ),
      };
    });

  const versions = await rowsWithFiles(
    documents,
    ['holder', 'fileKeys', 'version', 'nextVersionId'],
    sql`${documents.fileKeys} <> '{}'`,
  );
  const payments = await rowsWithFiles(
    expenses,
    ['receiptKey', 'dueDate'],
    isNotNull(expenses.receiptKey),
  );
  return [
    ...versions.flatMap(each =>
      place(each, [], each.nextVersionId ? ` v${each.version}` : ''),
    ),
    ...payments.flatMap(each =>
      place(
        {...each, fileKeys: [each.receiptKey]},
        [t('receipts')],
        ` ${each.dueDate}`,
      ),
    ),
  ];
}
