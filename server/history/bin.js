import {DAYS_IN_BIN, PERMISSION_TO_DELETE} from '@foredue/domain/bin';
import {addTime} from '@foredue/domain/dates';
import {roleAllows} from '@foredue/domain/permissions';
import {inArray, isNotNull, not, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {restoreCompany} from '../companies/deletion.js';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {
  binnedValues,
  copyFromBin,
  findBinItemOrThrow,
  isStillInBin,
} from '../core/database/bin.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {pageByPosition} from '../core/database/paging.js';
import {isAnyOf} from '../core/database/queries.js';
import {deleteRecord} from '../core/database/records.js';
import {forgetAnswersAbout} from '../core/http/idempotency.js';
import {forEachWorkspace, workspacesWith} from '../core/jobs/eachWorkspace.js';
import {restoreDocument} from '../documents/deletion.js';
import {documents} from '../documents/tables.js';
import {restoreExpense} from '../expenses/deletion.js';
import {expenses} from '../expenses/tables.js';
import {messages, readMarks, threads} from '../messages/tables.js';
import {notifications} from '../notifications/tables.js';
import {deliveries, reminderSteps} from '../reminders/tables.js';
import {binItems, changeLog} from './tables.js';

const RESTORE_BY_KIND = {
  document: restoreDocument,
  expense: restoreExpense,
  company: restoreCompany,
};

// What hangs on documents and expenses, parents first. Steps come back as they
// were, so one that fell due meanwhile goes late, once.
const DEPENDENTS = [
  reminderSteps,
  deliveries,
  notifications,
  threads,
  messages,
  readMarks,
];

export function listBin(context, query) {
  requirePermission(context, 'seeTeam');
  const kinds = Object.keys(PERMISSION_TO_DELETE).filter(kind =>
    roleAllows(context.member.role, PERMISSION_TO_DELETE[kind]),
  );
  return pageByPosition(
    context.db,
    {
      table: binItems,
      where: ofWorkspace(
        context,
        binItems,
        isStillInBin(context),
        inArray(binItems.kind, kinds),
      ),
      descending: true,
      present: item => ({
        id: item.recordId,
        ...pick(item, ['kind', 'title', 'deletedBy', 'deletedAt']),
        expiresAt: addTime(item.deletedAt, DAYS_IN_BIN, 'days'),
      }),
    },
    query,
  );
}

export async function restoreFromBin(context, kind, recordId) {
  const item = await findBinItemOrThrow(context, recordId, kind);
  requirePermission(context, PERMISSION_TO_DELETE[kind]);
  const record = await RESTORE_BY_KIND[kind](context, item);
  for (const table of DEPENDENTS) {
    await copyFromBin(context, item, table);
  }
  await deleteRecord(context, binItems, item.id);
  return record;
}

/** The log keeps the records' ids, so that phones still drop them, and none of their values. */
async function erase(context, item) {
  const {db} = context;
  for (const table of [documents, expenses, companies, branches]) {
    const ids = await binnedValues(context, item, table.id);
    await db
      .update(changeLog)
      .set({changes: []})
      .where(
        ofWorkspace(context, changeLog, isAnyOf(changeLog.lastingId, ids)),
      );
    await db
      .update(notifications)
      .set({details: sql`${notifications.details} - 'title'`})
      .where(
        ofWorkspace(
          context,
          notifications,
          isNotNull(notifications.authorUid),
          isAnyOf(sql`${notifications.details} ->> 'lastingId'`, ids),
        ),
      );
  }
  const [lastingId] =
    item.kind === 'document'
      ? await binnedValues(context, item, documents.lastingId)
      : [];
  await forgetAnswersAbout(context, lastingId ?? item.recordId);
  await deleteRecord(context, binItems, item.id);
}

export async function deleteForGood(context, recordId) {
  const item = await findBinItemOrThrow(context, recordId);
  requirePermission(context, 'manageWorkspace');
  await erase(context, item);
}

export async function emptyOldBinItems(context) {
  const isOld = not(isStillInBin(context));
  await forEachWorkspace(
    context,
    await workspacesWith(context, binItems, isOld),
    each =>
      withWorkspaceLock(each, async locked => {
        for (const item of await locked.db
          .select()
          .from(binItems)
          .where(ofWorkspace(locked, binItems, isOld))) {
          await erase(locked, item);
        }
      }),
  );
}
