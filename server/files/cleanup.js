import {DAYS_IN_BIN} from '@foredue/domain/bin';
import {addTime} from '@foredue/domain/dates';
import {eq, isNull, lte, or, sql} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {papers} from '../papers/tables.js';
import {withFileStore} from './fileStore.js';
import {removeAbandonedUploads} from './incoming.js';
import {files} from './tables.js';

const DAYS_KEPT_UNUSED = DAYS_IN_BIN;

/** The `unusedSince` of a file that has one hour left of its 30 days. */
export const leavingAnHour = now =>
  addTime(addTime(now, -DAYS_KEPT_UNUSED, 'days'), 1, 'hours');

/** Takes a file out of its workspace, for the next clean-up to remove. */
export const discardFile = ({db}, key) =>
  db.update(files).set({workspaceId: null}).where(eq(files.key, key));

/** Starts the 30 days for each file that nothing refers to any more. */
export async function markUnusedFiles(context) {
  const {db, now} = context;
  const keysIn = (table, key, ...conditions) =>
    db
      .select({key})
      .from(table)
      .where(ofWorkspace(context, table, ...conditions));
  const unused = keysIn(files, files.key, isNull(files.unusedSince))
    .except(keysIn(documents, sql`unnest(${documents.fileKeys})`))
    .except(keysIn(expenses, expenses.receiptKey))
    .except(keysIn(papers, papers.fileKey));
  await db
    .update(files)
    .set({unusedSince: now})
    .where(sql`${files.key} in ${unused}`);
}

export async function removeUnusedFiles(context) {
  const {db, now} = context;
  await removeAbandonedUploads(context);
  const isDone = or(
    isNull(files.workspaceId),
    lte(files.unusedSince, addTime(now, -DAYS_KEPT_UNUSED, 'days')),
  );
  // Out of its workspace first, so that nobody attaches it while it goes.
  const going = await db
    .update(files)
    .set({workspaceId: null})
    .where(isDone)
    .returning({key: files.key});
  for (const {key} of going) {
    await withFileStore(context, store => store.remove(key));
    await db.delete(files).where(eq(files.key, key));
  }
}
