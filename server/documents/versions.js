import {touches} from '@foredue/domain/changes';
import {wholeDocument} from '@foredue/domain/schemas/documents';
import {desc, eq} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {parse} from '../core/http/refusals.js';
import {withdrawFalseAlarms} from '../notifications/writes.js';
import {
  hasSamePlan,
  planReminders,
  scheduleReminders,
} from '../reminders/writes.js';
import {findDocumentOrThrow} from './reads.js';
import {presentDocument, withDerivedColumns} from './rows.js';
import {documents} from './tables.js';
import {documentWrites} from './writes.js';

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
  await scheduleReminders(context, row);
  return presentDocument(context, row);
}

export async function updateVersion(context, document, changes, action) {
  const changed = parse(wholeDocument, {...document, ...changes});
  if (touches(changes, ['title', 'expiryDate', 'notRenewing'])) {
    changed.feedSequence += 1;
  }
  const values = withDerivedColumns(context, changed);
  const row = await documentWrites.update(context, document, values, action);
  if (!hasSamePlan(document, row)) {
    await planReminders(context, row);
    await withdrawFalseAlarms(context, row);
  }
  return presentDocument(context, row);
}
