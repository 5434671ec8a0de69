// Reads the text of attached files, one at a time and at no cost in scans.
import {addTime} from '@foredue/domain/dates';
import {
  and,
  desc,
  eq,
  isNotNull,
  isNull,
  lte,
  notExists,
  sql,
} from 'drizzle-orm';
import {inTransaction} from '../core/database/locks.js';
import {first} from '../core/database/queries.js';
import {hashOf} from '../core/secrets.js';
import {contentOf, queueTextReading} from '../files/files.js';
import {files} from '../files/tables.js';
import {ReadError} from '../reader/readError.js';
import {scans} from '../scans/tables.js';
import {filePages} from './tables.js';
import {spellingsIn} from './words.js';

const MINUTES_UNTIL_RETRY = 10;
// A tsvector holds a megabyte, and no real page has a tenth of that.
const MAX_PAGE_CHARACTERS = 50_000;

/** The newest first, so that files stored earlier hold up none. Any waiting scan goes before. */
function claimNextFile({db, clock}) {
  const now = clock.now();
  const next = db
    .select({key: files.key})
    .from(files)
    .where(
      and(
        lte(files.textDueAt, now),
        isNull(files.unusedSince),
        isNotNull(files.workspaceId),
        notExists(
          db
            .select({id: scans.id})
            .from(scans)
            .where(sql`${scans.state} = 'pending'`),
        ),
      ),
    )
    .orderBy(desc(files.createdAt))
    .limit(1)
    .for('update', {skipLocked: true});
  return first(
    db
      .update(files)
      .set({textDueAt: addTime(now, MINUTES_UNTIL_RETRY, 'minutes')})
      .where(eq(files.key, next))
      .returning(),
  );
}

function rowOf({key, workspaceId}, {page, lines}) {
  const text = lines
    .map(line => line.text)
    .join(' ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, MAX_PAGE_CHARACTERS)
    .toWellFormed();
  return {
    fileKey: key,
    workspaceId,
    page,
    text,
    words: sql`array_to_tsvector(${sql.param(spellingsIn(text))}::text[])`,
  };
}

export async function readNextText(context) {
  const {reader} = context;
  const file = await claimNextFile(context);
  if (!file) {
    return;
  }
  await queueTextReading(context);
  const content = await contentOf(context, file.key);
  // A locked or damaged file has no text. Any other fault is tried again.
  const {pages} = await reader
    .readText(content)
    .catch(error =>
      error instanceof ReadError ? {pages: []} : Promise.reject(error),
    );
  await inTransaction(context.pools.queries, async db => {
    // A file from before hashes were kept gets its own here.
    const {rowCount: isStillWanted} = await db
      .update(files)
      .set({textDueAt: null, contentHash: hashOf(content.bytes)})
      .where(
        and(
          eq(files.key, file.key),
          isNotNull(files.textDueAt),
          isNotNull(files.workspaceId),
        ),
      );
    for (const page of isStillWanted ? pages : []) {
      await db.insert(filePages).values(rowOf(file, page));
    }
  });
}
