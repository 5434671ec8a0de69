import {canSee} from '@foredue/domain/permissions';
import {and, eq, sql} from 'drizzle-orm';
import {prepared} from '../core/database/prepared.js';
import {Refusal, firstOrThrow} from '../core/http/refusals.js';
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
