import {randomUUID} from 'node:crypto';
import {changesTo, overwrittenBy, touches} from '@foredue/domain/changes';
import {changeFileKeys} from '@foredue/domain/files';
import {FILING_FIELDS} from '@foredue/domain/filing';
import {isPutOff} from '@foredue/domain/renewal';
import {and, ne} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {requirePermission} from '../core/access/membership.js';
import {QUIETLY} from '../core/database/changeLog.js';
import {attachFiles} from '../files/files.js';
import {requireMayAdd, requireMayChange} from '../filing/checks.js';
import {announceChanges} from './announcements.js';
import {requireLatestVersion} from './reads.js';
import {documents} from './tables.js';
import {insertVersion, isVersionOf, updateVersion} from './versions.js';
import {documentWrites} from './writes.js';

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

/** Makes an edit, of which its caller must then tell announceChanges. */
export async function applyEdit(context, document, input) {
  const {previous, addFileKeys, removeFileKeys, renewalStarted, ...values} =
    input;
  const changes = changesTo(document, values);
  await requireMayChange(context, 'document', document, changes);
  requireLatestVersion(document);
  if (touches(changes, ['notRenewing'])) {
    requirePermission(context, 'manageItems');
  }

  await attachFiles(context, addFileKeys, 'addFileKeys');

  const saved = await updateVersion(context, document, {
    ...changes,
    ...renewalProgress(
      context,
      document,
      renewalStarted ?? (isPutOff(document, changes) ? false : undefined),
    ),
    fileKeys: changeFileKeys(document.fileKeys, {addFileKeys, removeFileKeys}),
  });
  if (touches(changes, FILING_FIELDS)) {
    // The history moves with the document, and is seen by the same people.
    await documentWrites.updateWhere(
      context,
      and(isVersionOf(context, document), ne(documents.id, document.id)),
      pick(changes, FILING_FIELDS),
      QUIETLY,
    );
  }
  const overwritten = previous && overwrittenBy(changes, previous, document);
  return {...saved, overwritten};
}

export async function changeDocument(context, before, input) {
  const after = await applyEdit(context, before, input);
  await announceChanges(context, [{before, after}]);
  return after;
}
