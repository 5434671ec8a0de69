import {overwrittenBy} from '@foredue/domain/changes';
import {and, inArray, isNull} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {addBinItem, copyToBin, updateBinned} from '../core/database/bin.js';
import {isOneOf} from '../core/database/queries.js';
import {updateRecord} from '../core/database/records.js';
import {expenses} from '../expenses/tables.js';
import {relinkExpenses} from '../expenses/writes.js';
import {keepFiles} from '../files/files.js';
import {requireWritablePlace} from '../filing/checks.js';
import {filingReplacements} from '../filing/restoring.js';
import {binItems} from '../history/tables.js';
import {messages, readMarks, threads} from '../messages/tables.js';
import {copyRemindersToBin} from '../reminders/writes.js';
import {announceChanges} from './announcements.js';
import {findDocumentOrThrow, requireLatestVersion} from './reads.js';
import {presentDocument} from './rows.js';
import {documents} from './tables.js';
import {isVersionOf} from './versions.js';
import {documentWrites} from './writes.js';

async function copyThreadsToBin(context, binItem, documentIds) {
  const isTheirs = inArray(threads.lastingId, documentIds);
  const threadIds = context.db
    .select({id: threads.threadId})
    .from(threads)
    .where(isTheirs);
  await copyToBin(context, binItem, threads, isTheirs);
  await copyToBin(
    context,
    binItem,
    messages,
    inArray(messages.threadId, threadIds),
  );
  await copyToBin(
    context,
    binItem,
    readMarks,
    inArray(readMarks.lastingId, documentIds),
  );
}

/** Their expenses stay, unlinked. Their links end for good. */
export async function moveDocumentsToBin(context, binItem, condition) {
  const ids = context.db
    .select({id: documents.id})
    .from(documents)
    .where(ofWorkspace(context, documents, condition));
  await copyThreadsToBin(context, binItem, ids);
  await copyRemindersToBin(context, binItem, 'documentId', ids);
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

export async function restoreDocumentsIn(context, binItem) {
  const restored = await documentWrites.restore(
    context,
    binItem,
    await filingReplacements(context, binItem, documents, 'document'),
  );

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
