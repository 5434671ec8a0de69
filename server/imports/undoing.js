import {and, eq, isNotNull, ne, notExists, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {addBinItem} from '../core/database/bin.js';
import {isOneOf} from '../core/database/queries.js';
import {deleteRecord, updateRecord} from '../core/database/records.js';
import {announceChanges} from '../documents/announcements.js';
import {moveDocumentsToBin} from '../documents/deletion.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {changeLog} from '../history/tables.js';
import {threads} from '../messages/tables.js';
import {findImportOrThrow} from './previews.js';
import {isImportedBy, moveDates, savedRowsOf} from './saving.js';
import {imports} from './tables.js';

/** Nobody has changed it, written about it or linked an expense to it. */
function isUntouched({db}, {id}) {
  const none = (table, condition) =>
    notExists(
      db
        .select({one: sql`1`})
        .from(table)
        .where(condition),
    );
  return and(
    none(
      changeLog,
      and(
        eq(changeLog.lastingId, documents.id),
        isNotNull(changeLog.action),
        ne(changeLog.batchId, id),
      ),
    ),
    none(threads, eq(threads.lastingId, documents.id)),
    none(expenses, eq(expenses.documentId, documents.id)),
  );
}

/** Reverts its updates, and puts its untouched documents in the bin as one item. */
export async function undoImport(context, id) {
  const found = await findImportOrThrow(context, id);
  if (found.state === 'preview') {
    await deleteRecord(context, imports, id);
    return;
  }
  if (found.state === 'undone') {
    return;
  }
  await moveDates(
    context,
    await savedRowsOf(context, found, 'update'),
    'changes',
    'previous',
  );

  const going = await context.db
    .select(pick(documents, ['id', 'lastingId', 'title', 'responsibleUid']))
    .from(documents)
    .where(and(isImportedBy(context, found), isUntouched(context, found)));
  if (going.length > 0) {
    const binItem = await addBinItem(context, {
      kind: 'document',
      recordId: going[0].id,
      title: `${found.name} (${going.length})`,
    });
    await moveDocumentsToBin(context, binItem, isOneOf(documents, going));
    await announceChanges(
      context,
      going.map(before => ({before})),
    );
  }
  await updateRecord(context, imports, id, {state: 'undone'});
}
