import {overwrittenBy} from '@foredue/domain/changes';
import {and, inArray, isNull} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {
  addBinItem,
  copyFromBin,
  copyToBin,
  updateBinned,
} from '../core/database/bin.js';
import {isOneOf} from '../core/database/queries.js';
import {updateRecord} from '../core/database/records.js';
import {expenses} from '../expenses/tables.js';
import {relinkExpenses} from '../expenses/writes.js';
import {keepFiles} from '../files/files.js';
import {requireWritablePlace} from '../filing/checks.js';
import {filingReplacements} from '../filing/restoring.js';
import {binItems} from '../history/tables.js';
import {messages, readMarks, threads} from '../messages/tables.js';
import {notifications} from '../notifications/tables.js';
import {deliveries, reminderSteps} from '../reminders/tables.js';
import {announceChanges} from './announcements.js';
import {findDocumentOrThrow, requireLatestVersion} from './reads.js';
import {presentDocument} from './rows.js';
import {documents} from './tables.js';
import {isVersionOf} from './versions.js';
import {documentWrites} from './writes.js';

/** Each table that hangs on documents, parents first, with its rows for those ids. */
function dependentsOf({db}, documentIds) {
  const isTheirStep = inArray(reminderSteps.documentId, documentIds);
  const isTheirThread = inArray(threads.lastingId, documentIds);
  return [
    [reminderSteps, isTheirStep],
    [
      deliveries,
      inArray(
        deliveries.stepId,
        db
          .select({id: reminderSteps.id})
          .from(reminderSteps)
          .where(isTheirStep),
      ),
    ],
    [threads, isTheirThread],
    [
      messages,
      inArray(
        messages.threadId,
        db.select({id: threads.threadId}).from(threads).where(isTheirThread),
      ),
    ],
    [readMarks, inArray(readMarks.lastingId, documentIds)],
    [notifications, inArray(notifications.documentId, documentIds)],
  ];
}

/** Their expenses stay, unlinked. Their links end for good. */
export async function moveDocumentsToBin(context, binItem, condition) {
  const ids = context.db
    .select({id: documents.id})
    .from(documents)
    .where(ofWorkspace(context, documents, condition));
  for (const [table, isDependent] of dependentsOf(context, ids)) {
    await copyToBin(context, binItem, table, isDependent);
  }
  const links = await relinkExpenses(
    context,
    table => inArray(table.documentId, ids),
    null,
  );
  await updateRecord(context, binItems, binItem.id, {
    details: {...binItem.details, links},
  });
  await documentWrites.remove(context, condition, {binItem});
}

export async function deleteDocuments(context, latestVersions) {
  requirePermission(context, 'manageItems');
  for (const document of latestVersions) {
    requireLatestVersion(document);
    const binItem = await addBinItem(context, {
      kind: 'document',
      recordId: document.id,
      title: document.title,
    });
    await moveDocumentsToBin(context, binItem, isVersionOf(context, document));
  }
  await announceChanges(
    context,
    latestVersions.map(before => ({before})),
  );
}

/** With `previous`, it answers with the values that went unseen. */
export async function deleteDocument(context, document, {previous}) {
  await deleteDocuments(context, [document]);
  return previous && {overwritten: overwrittenBy(previous, previous, document)};
}

/** Their steps come back as they were, so one that fell due meanwhile goes late, once. */
export async function restoreDocumentsIn(context, binItem) {
  const restored = await documentWrites.restore(
    context,
    binItem,
    await filingReplacements(context, binItem, documents, 'document'),
  );
  for (const [table] of dependentsOf(context, [])) {
    await copyFromBin(context, binItem, table);
  }
  for (const [documentId, links] of Object.entries(
    groupBy(binItem.details.links, link => link.documentId),
  )) {
    await relinkExpenses(
      context,
      table => and(isOneOf(table, links), isNull(table.documentId)),
      documentId,
    );
    await updateBinned(
      context,
      expenses,
      links.map(({id}) => id),
      {documentId},
    );
  }
  await keepFiles(
    context,
    restored.flatMap(({fileKeys}) => fileKeys),
  );
}

export async function restoreDocument(context, binItem) {
  await restoreDocumentsIn(context, binItem);
  const document = await findDocumentOrThrow(context, binItem.recordId);
  await requireWritablePlace(context, document);
  return presentDocument(context, document);
}
