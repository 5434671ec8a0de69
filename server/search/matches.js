import {can} from '@foredue/domain/permissions';
import {comparable} from '@foredue/domain/search';
import {and, desc, eq, inArray, min, sql} from 'drizzle-orm';
import {maxBy, pick} from 'es-toolkit';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {documents, isCurrent} from '../documents/tables.js';
import {filePages} from './tables.js';
import {foldedWordsOf, tsqueryOf} from './words.js';

const MAX_MATCHES = 30;
// A word that is on every page must cost no more than a rare one.
const MAX_PAGES_WEIGHED = 1000;
const MAX_FILES_WEIGHED = 100;
const WORDS_BEFORE = 5;
const SNIPPET_LENGTH = 140;

function snippetOf(text, query) {
  const wanted = maxBy(foldedWordsOf(query).flat(), piece => piece.length);
  const words = text.split(' ');
  const at = Math.max(
    0,
    words.findIndex(word => comparable(word).includes(wanted)),
  );
  const before = words
    .slice(Math.max(0, at - WORDS_BEFORE), at)
    .join(' ')
    .slice(-SNIPPET_LENGTH / 3);
  const rest = `${before} ${words.slice(at).join(' ')}`.trim();
  return `${at > WORDS_BEFORE ? '…' : ''}${rest.slice(0, SNIPPET_LENGTH)}${rest.length > SNIPPET_LENGTH ? '…' : ''}`.toWellFormed();
}

/** Each file's first page that has every word. */
function firstPagesWith(context, tsquery) {
  const {db, member} = context;
  const theirKeys = db
    .select({key: sql`unnest(${documents.fileKeys})`})
    .from(documents)
    .where(visible(context, documents));
  const pages = db
    .select({fileKey: filePages.fileKey, page: filePages.page})
    .from(filePages)
    .where(
      ofWorkspace(
        context,
        filePages,
        sql`${filePages.words} @@ ${tsquery}::tsquery`,
        can(member, 'seeAllItems')
          ? undefined
          : inArray(filePages.fileKey, theirKeys),
      ),
    )
    .limit(MAX_PAGES_WEIGHED)
    .as('pages');
  return db
    .select({
      fileKey: pages.fileKey,
      firstPage: min(pages.page).as('first_page'),
    })
    .from(pages)
    .groupBy(pages.fileKey)
    .limit(MAX_FILES_WEIGHED)
    .as('found');
}

/** Matches inside the files that the member may see, those of current documents first. */
export async function searchInFiles(context, {q}) {
  const tsquery = tsqueryOf(q);
  if (!tsquery) {
    return {items: [], nextCursor: null};
  }
  const {db} = context;
  const found = firstPagesWith(context, tsquery);
  const holder = db
    .select(pick(documents, ['id', 'status', 'title']))
    .from(documents)
    .where(
      visible(
        context,
        documents,
        sql`${documents.fileKeys} @> array[${found.fileKey}]`,
      ),
    )
    .orderBy(desc(isCurrent), desc(documents.version))
    .limit(1)
    .as('holder');
  const rows = await db
    .select({
      documentId: holder.id,
      ...pick(filePages, ['fileKey', 'page', 'text']),
    })
    .from(found)
    .crossJoinLateral(holder)
    .innerJoin(
      filePages,
      and(
        eq(filePages.fileKey, found.fileKey),
        eq(filePages.page, found.firstPage),
      ),
    )
    .orderBy(eq(holder.status, 'archived'), holder.title)
    .limit(MAX_MATCHES);
  return {
    items: rows.map(({text, ...match}) => ({
      ...match,
      snippet: snippetOf(text, q),
    })),
    nextCursor: null,
  };
}
