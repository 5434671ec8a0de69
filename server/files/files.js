import {buffer} from 'node:stream/consumers';
import {typeOf} from '@foredue/domain/files';
import {isLead} from '@foredue/domain/permissions';
import {arrayContains, eq, exists, or} from 'drizzle-orm';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {firstOrThrow, invalid} from '../core/http/refusals.js';
import {queueJob} from '../core/jobs/queue.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {papers} from '../papers/tables.js';
import {withFileStore} from './fileStore.js';
import {files} from './tables.js';

/** A key works for those who see what it is attached to or the tray that it is in, or for its uploader. */
function mayOpen(context, key) {
  const {db, uid} = context;
  const isOnVisible = (table, holdsKey) =>
    exists(
      db
        .select({id: table.id})
        .from(table)
        .where(visible(context, table, holdsKey)),
    );
  return ofWorkspace(
    context,
    files,
    eq(files.key, key),
    or(
      eq(files.heldBy, uid),
      isLead(context.member)
        ? isOnVisible(papers, eq(papers.fileKey, key))
        : undefined,
      isOnVisible(expenses, eq(expenses.receiptKey, key)),
      isOnVisible(documents, arrayContains(documents.fileKeys, [key])),
    ),
  );
}

export const findFileOrThrow = (context, key) =>
  firstOrThrow(context.db.select().from(files).where(mayOpen(context, key)));

export const queueTextReading = context =>
  queueJob(context, 'fileText', 'next');

export async function attachFiles(context, keys = [], field) {
  for (const key of keys) {
    // One statement, so that the clean-up cannot take the file in between.
    const {rowCount} = await context.db
      .update(files)
      .set({heldBy: null, unusedSince: null})
      .where(mayOpen(context, key));
    if (rowCount === 0) {
      throw invalid({[field]: 'notFound'});
    }
    // A paper leaves the tray by being filed.
    await context.db.delete(papers).where(eq(papers.fileKey, key));
    await queueTextReading(context);
  }
}

/** A document's files, in its order. */
export async function filesOf({db}, {fileKeys}) {
  const rows = await db
    .select()
    .from(files)
    .where(isAnyOf(files.key, fileKeys));
  return fileKeys.map(key => rows.find(row => row.key === key));
}

/** A file as the reader takes it. */
export const contentOf = async (context, key) => ({
  bytes: await withFileStore(context, async store =>
    buffer(await store.read(key, 'original')),
  ),
  type: typeOf(key),
});

/** Files of restored records. An unused file is kept as long as the bin keeps anything. */
export const keepFiles = ({db}, keys) =>
  db.update(files).set({unusedSince: null}).where(isAnyOf(files.key, keys));
