import {addTime} from '@foredue/domain/dates';
import {
  createUniqueNamer,
  distinguished,
  sharedFileName,
} from '@foredue/domain/files';
import {canSee} from '@foredue/domain/permissions';
import {and, desc, eq, gt, inArray, lte, sql} from 'drizzle-orm';
import {groupBy, intersection, keyBy, omit, pick, uniq} from 'es-toolkit';
import {branches, companies} from '../companies/tables.js';
import {
  isActiveMember,
  ofWorkspace,
  requirePermission,
} from '../core/access/membership.js';
import {insertAll} from '../core/database/queries.js';
import {deleteRecord, insertRecord} from '../core/database/records.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {sharedUrl} from '../core/http/urls.js';
import {hashOf, newSecret} from '../core/secrets.js';
import {findDocumentOrThrow} from '../documents/reads.js';
import {documents} from '../documents/tables.js';
import {filesOf} from '../files/files.js';
import {members} from '../members/tables.js';
import {workspaces} from '../workspaces/tables.js';
import {hashPassword} from './passwords.js';
import {shareLinks, sharedDocuments} from './tables.js';

/** Each is {link, workspace, documents}, and each document has the files that were shared and are still attached. */
async function liveLinks({db, now}, condition) {
  const rows = await db
    .select({
      link: shareLinks,
      workspace: workspaces,
      document: documents,
      sharedKeys: sharedDocuments.fileKeys,
      maker: pick(members, ['uid', 'role']),
    })
    .from(shareLinks)
    .innerJoin(
      members,
      isActiveMember(shareLinks.createdBy, shareLinks.workspaceId),
    )
    .innerJoin(sharedDocuments, eq(sharedDocuments.linkId, shareLinks.id))
    .innerJoin(documents, eq(documents.id, sharedDocuments.documentId))
    .innerJoin(workspaces, eq(workspaces.id, shareLinks.workspaceId))
    .where(and(gt(shareLinks.expiresAt, now), condition))
    .orderBy(desc(shareLinks.createdAt), documents.title, documents.id);
  // A link must not show its maker what has since been taken from them.
  const stillTheirs = rows.filter(({maker, document}) =>
    canSee(maker, document),
  );
  return Object.values(groupBy(stillTheirs, ({link}) => link.id)).map(its => ({
    ...pick(its[0], ['link', 'workspace']),
    documents: its.map(({document, sharedKeys}) => ({
      ...document,
      fileKeys: intersection(document.fileKeys, sharedKeys),
    })),
  }));
}

/** A link is seen by those who may see all that it holds. */
async function visibleLinks(context, condition) {
  const all = await liveLinks(
    context,
    ofWorkspace(context, shareLinks, condition),
  );
  return all
    .filter(shared =>
      shared.documents.every(document => canSee(context.member, document)),
    )
    .map(({link, documents: held}) => ({
      ...omit(link, ['tokenHash', 'passwordHash']),
      hasPassword: Boolean(link.passwordHash),
      documents: held.map(document =>
        pick(document, ['id', 'title', 'version']),
      ),
      ...(held.length === 1 && {
        documentId: held[0].id,
        version: held[0].version,
      }),
    }));
}

export async function createLink(
  context,
  {documentIds, days, password, recipient},
) {
  const held = [];
  for (const id of uniq(documentIds)) {
    held.push(await findDocumentOrThrow(context, id));
  }
  requirePermission(context, 'editItems');
  const token = newSecret();
  const {id: linkId} = await insertRecord(context, shareLinks, {
    recipient,
    tokenHash: hashOf(token),
    passwordHash: password && (await hashPassword(token, password)),
    createdBy: context.uid,
    createdAt: context.now,
    expiresAt: addTime(context.now, days, 'days'),
  });
  await insertAll(
    context.db,
    sharedDocuments,
    held.map(({id, fileKeys}) => ({linkId, documentId: id, fileKeys})),
  );
  const [link] = await visibleLinks(context, eq(shareLinks.id, linkId));
  return {...link, url: sharedUrl(context, token)};
}

export const listLinks = async (context, condition) => ({
  items: await visibleLinks(context, condition),
  nextCursor: null,
});

/** The links to every version, so that a renewal hides none that still works. */
export async function listLinksTo(context, documentId) {
  const {lastingId} = await findDocumentOrThrow(context, documentId);
  return listLinks(
    context,
    inArray(
      shareLinks.id,
      context.db
        .select({id: sharedDocuments.linkId})
        .from(sharedDocuments)
        .innerJoin(documents, eq(documents.id, sharedDocuments.documentId))
        .where(eq(documents.lastingId, lastingId)),
    ),
  );
}

export async function revokeLink(context, id) {
  await firstOrThrow(visibleLinks(context, eq(shareLinks.id, id)));
  requirePermission(context, 'editItems');
  await deleteRecord(context, shareLinks, id);
}

export async function findSharedOrThrow(context, token) {
  const shared = await firstOrThrow(
    liveLinks(context, eq(shareLinks.tokenHash, hashOf(token))),
  );
  const placesIn = table =>
    context.db.select().from(table).where(ofWorkspace(shared, table));
  const places = keyBy(
    [...(await placesIn(companies)), ...(await placesIn(branches))],
    ({id}) => id,
  );
  return {
    ...shared,
    documents: shared.documents.map(document =>
      distinguished(document, shared.documents, id => places[id].name),
    ),
  };
}

/** All of a link's files, each with its `documentId`. The name that one was uploaded under is the team's own business. */
export async function sharedFilesOf(context, {documents: held}) {
  const stored = keyBy(
    await filesOf(context, {fileKeys: held.flatMap(({fileKeys}) => fileKeys)}),
    ({key}) => key,
  );
  const unique = createUniqueNamer();
  return held.flatMap(document =>
    document.fileKeys.map(key => ({
      ...stored[key],
      documentId: document.id,
      name: unique(sharedFileName(document, key)),
    })),
  );
}

export const countOpening = ({db}, link) =>
  db
    .update(shareLinks)
    .set({openings: sql`${shareLinks.openings} + 1`})
    .where(eq(shareLinks.id, link.id));

export const forgetExpiredLinks = ({db, now}) =>
  db.delete(shareLinks).where(lte(shareLinks.expiresAt, now));
