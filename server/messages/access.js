// A thread is seen by those who may see its document, and the channel by all.
import {can, canSee} from '@foredue/domain/permissions';
import {GENERAL} from '@foredue/domain/schemas/messages';
import {eq, inArray, isNotNull} from 'drizzle-orm';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {findDocumentOrThrow} from '../documents/reads.js';
import {documents, isLatestVersionOf} from '../documents/tables.js';
import {teamOf} from '../members/members.js';
import {members} from '../members/tables.js';

/** Gives {id, document}. The id of any of a document's versions finds it. */
export async function findThreadOrThrow(context, threadId) {
  if (threadId === GENERAL) {
    return {id: GENERAL, document: null};
  }
  const {lastingId} = await findDocumentOrThrow(context, threadId);
  const document = await firstOrThrow(
    context.db.select().from(documents).where(isLatestVersionOf(lastingId)),
  );
  return {id: lastingId, document};
}

export async function readersOf(context, {document}) {
  const team = await teamOf(context, eq(members.status, 'active'));
  return team.filter(member => !document || canSee(member, document));
}

export const inThread = (context, table, thread, ...conditions) =>
  ofWorkspace(context, table, eq(table.threadId, thread.id), ...conditions);

/** The rows of a table that are about a document which the member may see. */
export function onVisibleDocuments(context, table, ...conditions) {
  const theirs = context.db
    .select({id: documents.id})
    .from(documents)
    .where(visible(context, documents));
  // Looking up every document would only find that all of them can be seen.
  const isVisible = can(context.member, 'seeAllItems')
    ? isNotNull(table.lastingId)
    : inArray(table.lastingId, theirs);
  return ofWorkspace(context, table, isVisible, ...conditions);
}
