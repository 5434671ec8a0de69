import {touches} from '@foredue/domain/changes';
import {wholeDocument} from '@foredue/domain/schemas/documents';
import {desc, eq} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {parse} from '../core/http/refusals.js';
import {followPlans, scheduleReminders} from '../reminders/writes.js';
import {findDocumentOrThrow} from './reads.js';
import {DERIVED_FIELDS, presentDocument, withDerivedColumns} from './rows.js';
import {documents} from './tables.js';
import {documentWrites} from './writes.js';

const SHOWN_IN_FEED = [
  'title',
  'holder',
  'expiryDate',
  'notRenewing',
  'noticeDays',
  'noticeMonths',
  'autoRenewMonths',
  'noticeDecision',
];

export const isVersionOf = (context, document) =>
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

export async function insertVersion(context, version, history) {
  parse(wholeDocument, version);
  const values = withDerivedColumns(context, version);
  const row = await documentWrites.insert(context, values, history);
  await scheduleReminders(context, [row]);
  return presentDocument(context, row);
}

/** Stores each {before, changes}, and gives each {before, after}. */
export async function updateVersions(context, edits, action) {
  const pairs = edits.map(({before, changes}) => {
    const changed = parse(wholeDocument, {...before, ...changes});
    changed.feedSequence += touches(changes, SHOWN_IN_FEED) ? 1 : 0;
    return {before, after: withDerivedColumns(context, changed)};
  });
  const fields = uniq([
    ...edits.flatMap(({changes}) => Object.keys(changes)),
    ...DERIVED_FIELDS,
    'noticeBy',
    'updatedAt',
  ]);
  await documentWrites.updateEach(context, pairs, fields, action);
  await followPlans(context, pairs);
  return pairs;
}

export async function updateVersion(context, before, changes, action) {
  const [{after}] = await updateVersions(context, [{before, changes}], action);
  return presentDocument(context, after);
}
