import {MAX_FILE_MATCHES} from '@foredue/domain/files';
import {comparable} from '@foredue/domain/search';
import {and, not, sql} from 'drizzle-orm';
import {maxBy, pick, uniq} from 'es-toolkit';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {documents, isCurrent} from '../documents/tables.js';
import {filePages} from './tables.js';
import {foldedWordsOf, tsqueryOf} from './words.js';

const COMMON_FROM_PAGES = 1000;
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

/** Narrows the documents to those that have a rare word. A common one is met soon enough without. */
async function mayHold(context, hasWords) {
  const {db} = context;
  const pages = await db
    .select({key: filePages.fileKey})
    .from(filePages)
    .where(ofWorkspace(context, filePages, hasWords))
    .limit(COMMON_FROM_PAGES);
  const holders = db
    .select({id: documents.id})
    .from(documents)
    .innerJoin(
      sql`unnest(${sql.param(uniq(pages.map(({key}) => key)))}::text[]) found (key)`,
      sql`${documents.fileKeys} @> array[found.key]`,
    );
  return pages.length < COMMON_FROM_PAGES
    ? sql`${documents.id} = any(array${holders})`
    : undefined;
}

/** The first page with every word, in each file of the documents that meet the condition. */
function matchesAmong(context, hasWords, condition, most) {
  const {db} = context;
  const firstPages = db
    .selectDistinctOn(
      [filePages.fileKey],
      pick(filePages, ['fileKey', 'page', 'text']),
    )
    .from(filePages)
    // "is true" keeps the planner from searching the whole index for each document.
    .where(
      sql`${filePages.fileKey} = any(${documents.fileKeys}) and (${hasWords}) is true`,
    )
    .orderBy(filePages.fileKey, filePages.page)
    .as('first_pages');
  return db
    .select({
      documentId: documents.id,
      fileKey: firstPages.fileKey,
      page: firstPages.page,
      text: firstPages.text,
    })
    .from(documents)
    .crossJoinLateral(firstPages)
    .where(visible(context, documents, condition))
    .orderBy(documents.sortDate, documents.id)
    .limit(most);
}

/** Matches inside the files that the member may see, those of current documents first. */
export async function searchInFiles(context, {q}) {
  const tsquery = tsqueryOf(q);
  const rows = [];
  if (tsquery) {
    const hasWords = sql`${filePages.words} @@ ${tsquery}::tsquery`;
    const isCandidate = await mayHold(context, hasWords);
    for (const isOfKind of [isCurrent, not(isCurrent)]) {
      rows.push(
        ...(await matchesAmong(
          context,
          hasWords,
          and(isCandidate, isOfKind),
          MAX_FILE_MATCHES - rows.length,
        )),
      );
    }
  }
  return {
    items: rows.map(({text, ...match}) => ({
      ...match,
      snippet: snippetOf(text, q),
    })),
    nextCursor: null,
  };
}
