import {addTime} from '@foredue/domain/dates';
import {and, desc, eq, gt, lte, sql} from 'drizzle-orm';
import {intersection} from 'es-toolkit';
import {requirePermission} from '../core/access/membership.js';
import {
  deleteRecord,
  findRecordOrThrow,
  insertRecord,
} from '../core/database/records.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {sharedUrl} from '../core/http/urls.js';
import {hashOf, newSecret} from '../core/secrets.js';
import {findDocumentOrThrow} from '../documents/reads.js';
import {documents} from '../documents/tables.js';
import {workspaces} from '../workspaces/tables.js';
import {shareLinks} from './tables.js';

const presentLink = (link, {version}) => ({
  ...link,
  version,
  tokenHash: undefined,
});

const selectLiveLinks = ({db, now}, condition) =>
  db
    .select({link: shareLinks, document: documents, workspace: workspaces})
    .from(shareLinks)
    .innerJoin(documents, eq(documents.id, shareLinks.documentId))
    .innerJoin(workspaces, eq(workspaces.id, shareLinks.workspaceId))
    .where(and(gt(shareLinks.expiresAt, now), condition))
    .orderBy(desc(shareLinks.createdAt));

export async function createLink(context, documentId, {days}) {
  const document = await findDocumentOrThrow(context, documentId);
  requirePermission(context, 'editItems');
  const token = newSecret();
  const link = await insertRecord(context, shareLinks, {
    documentId,
    fileKeys: document.fileKeys,
    tokenHash: hashOf(token),
    createdBy: context.uid,
    createdAt: context.now,
    expiresAt: addTime(context.now, days, 'days'),
  });
  return {...presentLink(link, document), url: sharedUrl(context, token)};
}

/** The links to every version, so that a renewal hides none that still works. */
export async function listLinks(context, documentId) {
  const {lastingId} = await findDocumentOrThrow(context, documentId);
  const rows = await selectLiveLinks(
    context,
    eq(documents.lastingId, lastingId),
  );
  const items = rows.map(({link, document}) => presentLink(link, document));
  return {items, nextCursor: null};
}

export async function revokeLink(context, id) {
  const link = await findRecordOrThrow(context, shareLinks, id);
  await findDocumentOrThrow(context, link.documentId);
  requirePermission(context, 'editItems');
  await deleteRecord(context, shareLinks, id);
}

/** {link, document, workspace}, with the files that were shared and are still attached. */
export async function findSharedOrThrow(context, token) {
  const shared = await firstOrThrow(
    selectLiveLinks(context, eq(shareLinks.tokenHash, hashOf(token))),
  );
  const fileKeys = intersection(shared.document.fileKeys, shared.link.fileKeys);
  return {...shared, document: {...shared.document, fileKeys}};
}

export const countOpening = ({db}, link) =>
  db
    .update(shareLinks)
    .set({openings: sql`${shareLinks.openings} + 1`})
    .where(eq(shareLinks.id, link.id));

export const forgetExpiredLinks = ({db, now}) =>
  db.delete(shareLinks).where(lte(shareLinks.expiresAt, now));
