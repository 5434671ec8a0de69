import {and, inArray, isNull} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {addBinItem, copyFromBin, copyToBin} from '../core/database/bin.js';
import {isOneOf} from '../core/database/queries.js';
import {updateRecord} from '../core/database/records.js';
import {relinkExpenses} from '../expenses/writes.js';
import {keepFiles} from '../files/files.js';
import {filingReplacements} from '../filing/restoring.js';
import {binItems} from '../history/tables.js';
import {messages, readMarks, threads} from '../messages/tables.js';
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
  ];
}

/** Their expenses stay, unlinked. Their links and inbox entries end for good. */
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
  await updateRecord(context, binItems, binItem.id, {details: {links}});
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
  }
  await keepFiles(
    context,
    restored.flatMap(({fileKeys}) => fileKeys),
  );
}

export async function restoreDocument(context, binItem) {
  await restoreDocumentsIn(context, binItem);
  return presentDocument(
    context,
    await findDocumentOrThrow(context, binItem.recordId),
  );
}
