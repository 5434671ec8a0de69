import {randomUUID} from 'node:crypto';
import {changesTo, overwrittenBy, touches} from '@foredue/domain/changes';
import {addMonths} from '@foredue/domain/dates';
import {changeFileKeys} from '@foredue/domain/files';
import {FILING_FIELDS} from '@foredue/domain/filing';
import {canSee} from '@foredue/domain/permissions';
import {wholeDocument} from '@foredue/domain/schemas/documents';
import {and, desc, eq, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {prepared} from '../core/database/prepared.js';
import {insertRecord, updateRecord} from '../core/database/records.js';
import {Refusal, firstOrThrow, parse} from '../core/http/refusals.js';
import {attachFiles} from '../files/files.js';
import {requireMayAdd, requireMayChange} from '../filing/checks.js';
import {withdrawFalseAlarms} from '../notifications/writes.js';
import {
  hasSamePlan,
  planReminders,
  scheduleReminders,
} from '../reminders/writes.js';
import {presentDocument, withDerivedColumns} from './rows.js';
import {documents} from './tables.js';

const selectDocument = prepared('document', db =>
  db
    .select()
    .from(documents)
    .where(
      and(
        eq(documents.workspaceId, sql.placeholder('workspaceId')),
        eq(documents.id, sql.placeholder('id')),
      ),
    ),
);

/** A document that the member may not see does not exist. */
export async function findDocumentOrThrow({db, workspace, member}, id) {
  const rows = await selectDocument(db, {workspaceId: workspace.id, id});
  return firstOrThrow(rows.filter(row => canSee(member, row)));
}

/** A version that has been replaced is history, and stays as it was. */
export function requireLatestVersion(document) {
  if (document.nextVersionId) {
    throw new Refusal(409, 'already_renewed');
  }
}

const isVersionOf = (context, document) =>
  ofWorkspace(context, documents, eq(documents.lastingId, document.lastingId));

export async function listVersions(context, id) {
  const rows = await context.db
    .select()
    .from(documents)
    .where(isVersionOf(context, await findDocumentOrThrow(context, id)))
    .orderBy(desc(documents.version));
  const items = rows.map(row => presentDocument(context, row));
  return {items, nextCursor: null};
}

export async function insertVersion(context, version) {
  parse(wholeDocument, version);
  const values = withDerivedColumns(context, version);
  const row = await insertRecord(context, documents, values);
  await scheduleReminders(context, row);
  return presentDocument(context, row);
}

export async function updateVersion(context, document, changes) {
  const changed = parse(wholeDocument, {...document, ...changes});
  if (touches(changes, ['title', 'expiryDate', 'notRenewing'])) {
    changed.feedSequence += 1;
  }
  const values = withDerivedColumns(context, changed);
  const row = await updateRecord(context, documents, document.id, values);
  if (!hasSamePlan(document, row)) {
    await planReminders(context, row);
    await withdrawFalseAlarms(context, row);
  }
  return presentDocument(context, row);
}

export async function createDocument(context, {id = randomUUID(), ...input}) {
  await requireMayAdd(context, 'document', input);
  await attachFiles(context, input.fileKeys, 'fileKeys');
  return insertVersion(context, {
    reminderDays: context.workspace.defaultReminderDays,
    currency: context.workspace.currency,
    ...input,
    id,
    lastingId: id,
    createdBy: context.uid,
  });
}

function renewalProgress({uid, now}, document, renewalStarted) {
  const wasStarted = Boolean(document.renewalStartedAt);
  if (renewalStarted === undefined || renewalStarted === wasStarted) {
    return {};
  }
  return {
    renewalStartedAt: renewalStarted ? now : null,
    renewalStartedBy: renewalStarted ? uid : null,
  };
}

export async function changeDocument(context, document, input) {
  const {previous, addFileKeys, removeFileKeys, renewalStarted, ...values} =
    input;
  const changes = changesTo(document, values);
  await requireMayChange(context, 'document', document, changes);
  requireLatestVersion(document);
  if (touches(changes, ['notRenewing'])) {
    requirePermission(context, 'manageItems');
  }

  await attachFiles(context, addFileKeys, 'addFileKeys');
  // Some people renew by editing the date. Less than a month is a correction.
  const isPutOff =
    document.expiryDate &&
    changes.expiryDate >= addMonths(document.expiryDate, 1);
  const saved = await updateVersion(context, document, {
    ...changes,
    ...renewalProgress(
      context,
      document,
      renewalStarted ?? (isPutOff ? false : undefined),
    ),
    fileKeys: changeFileKeys(document.fileKeys, {addFileKeys, removeFileKeys}),
  });
  if (touches(changes, FILING_FIELDS)) {
    // The history moves with the document, and is seen by the same people.
    await context.db
      .update(documents)
      .set(pick(changes, FILING_FIELDS))
      .where(isVersionOf(context, document));
  }
  const overwritten = previous && overwrittenBy(changes, previous, document);
  return {...saved, overwritten};
}

/** Deletes a document with all its versions. Its expenses stay. */
export async function deleteDocument(context, id) {
  const document = await findDocumentOrThrow(context, id);
  requirePermission(context, 'manageItems');
  requireLatestVersion(document);
  await context.db.delete(documents).where(isVersionOf(context, document));
}
