import {randomUUID} from 'node:crypto';
import {documentDefaultsOf} from '@foredue/domain/categories';
import {changesTo, overwrittenBy, touches} from '@foredue/domain/changes';
import {changeFileKeys} from '@foredue/domain/files';
import {FILING_FIELDS} from '@foredue/domain/filing';
import {isPutOff, withConsequences} from '@foredue/domain/renewal';
import {and, isNotNull} from 'drizzle-orm';
import {chunk, groupBy, pick} from 'es-toolkit';
import {categories} from '../categories/tables.js';
import {requirePermission} from '../core/access/membership.js';
import {QUIETLY} from '../core/database/changeLog.js';
import {isAnyOf} from '../core/database/queries.js';
import {findRecordOrThrow} from '../core/database/records.js';
import {attachFiles} from '../files/files.js';
import {requireMayAdd, requireMayChange} from '../filing/checks.js';
import {ifResponsible} from '../members/members.js';
import {scheduleReminders} from '../reminders/writes.js';
import {announceAdditions, announceChanges} from './announcements.js';
import {requireLatestVersion} from './reads.js';
import {withoutAutomaticTerms} from './renewal.js';
import {presentDocument, withDerivedColumns} from './rows.js';
import {documents} from './tables.js';
import {insertVersion, updateVersions} from './versions.js';
import {documentWrites} from './writes.js';

const defaultsFor = async (context, category) => ({
  ...documentDefaultsOf(category, context.workspace),
  responsibleUid: await ifResponsible(context, category.responsibleUid),
  currency: context.workspace.currency,
});

export async function createDocument(context, {id = randomUUID(), ...input}) {
  await requireMayAdd(context, 'document', input);
  await attachFiles(context, input.fileKeys, 'fileKeys');
  const category = await findRecordOrThrow(
    context,
    categories,
    input.categoryId,
  );
  const after = await insertVersion(context, {
    ...(await defaultsFor(context, category)),
    ...input,
    id,
    lastingId: id,
    createdBy: context.uid,
  });
  await announceAdditions(context, [after]);
  return after;
}

/** For many documents at once, whose values and filing have been checked. */
export async function insertDocuments(context, allValues) {
  const rowOf = values =>
    withDerivedColumns(context, {
      ...values,
      lastingId: values.id,
      fileKeys: [],
      createdBy: context.uid,
    });
  // A few at a time, since building a long statement holds up every other request.
  for (const part of chunk(allValues, 25)) {
    await scheduleReminders(
      context,
      await documentWrites.insertAll(context, part.map(rowOf)),
    );
  }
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

const isForLeads = (before, changes) =>
  touches(changes, ['notRenewing', 'autoRenewMonths']) ||
  (touches(changes, ['noticeDecision']) &&
    [before.noticeDecision, changes.noticeDecision].includes('given'));

/** Checks and stores a person's edits, each {before, changes}, and tells those who should know. */
export async function editDocuments(context, edits) {
  // Edits that file alike are checked once.
  const filingOf = ({before, changes}) =>
    JSON.stringify([
      before.companyId,
      before.branchId,
      pick(changes, FILING_FIELDS),
    ]);
  const alike = Object.values(groupBy(edits, filingOf));
  for (const [{before, changes}] of alike) {
    await requireMayChange(context, 'document', before, changes);
  }
  for (const {before, changes} of edits) {
    requireLatestVersion(before);
    if (isForLeads(before, withConsequences(before, changes))) {
      requirePermission(context, 'manageItems');
    }
  }

  const pairs = await updateVersions(
    context,
    edits.map(({before, changes: {renewalStarted, ...changes}}) => ({
      before,
      changes: {
        ...withConsequences(before, changes),
        ...renewalProgress(
          context,
          before,
          renewalStarted ?? (isPutOff(before, changes) ? false : undefined),
        ),
      },
    })),
  );

  // The history moves with the document, and is seen by the same people.
  for (const group of alike.filter(([{changes}]) =>
    touches(changes, FILING_FIELDS),
  )) {
    const isOlder = and(
      isAnyOf(
        documents.lastingId,
        group.map(({before}) => before.lastingId),
      ),
      isNotNull(documents.nextVersionId),
    );
    await documentWrites.updateWhere(
      context,
      isOlder,
      pick(group[0].changes, FILING_FIELDS),
      QUIETLY,
    );
  }
  await announceChanges(context, pairs);
  return pairs.map(({after}) => after);
}

export async function changeDocument(context, document, input) {
  const before =
    input.noticeDecision === 'given'
      ? await withoutAutomaticTerms(context, document)
      : document;
  const {previous, addFileKeys, removeFileKeys, renewalStarted, ...values} =
    input;
  const changes = changesTo(before, values);
  requirePermission(context, 'editItems');
  await attachFiles(context, addFileKeys, 'addFileKeys');
  const fileKeys = changeFileKeys(before.fileKeys, {
    addFileKeys,
    removeFileKeys,
  });
  const [after] = await editDocuments(context, [
    {before, changes: {...changes, fileKeys, renewalStarted}},
  ]);
  return {
    ...presentDocument(context, after),
    overwritten: previous && overwrittenBy(changes, previous, before),
  };
}

/** Gives the same values to many documents. Those that have them already are left alone. */
export async function changeDocuments(context, rows, values) {
  const edits = rows.map(before => ({
    before,
    changes: changesTo(before, values),
  }));
  await editDocuments(
    context,
    edits.filter(({changes}) => Object.keys(changes).length > 0),
  );
}
