// A row may hold several papers, such as a passport and a visa. This works out
// their names, and which columns belong to which.
import {
  dropRightWhile,
  dropWhile,
  findKey,
  maxBy,
  upperFirst,
} from 'es-toolkit';
import {areOneName} from './names.js';
import {EXTENDED, LINKING_WORDS, NOT_A_NAME} from './vocabulary/dateHeaders.js';
import {CATEGORIES, OTHER_PAPERS} from './vocabulary/values.js';
import {keyOf, wordsOf} from './words.js';

const ROW_FIELDS = [null, 'title', 'holder', 'company', 'branch'];

const isLink = word => LINKING_WORDS.is(keyOf(word));

export function categoryIn(text) {
  const key = keyOf(text);
  return findKey(CATEGORIES, words => words.isIn(key)) ?? null;
}

export const namesPaper = text =>
  categoryIn(text) !== null || OTHER_PAPERS.isIn(keyOf(text));

const marksExtension = text => EXTENDED.isIn(keyOf(text));

/** "Passport" for "passportExpiryDate", and "" for "New date of expiry". */
export function nameIn(header) {
  const words = wordsOf(header).filter(word => !NOT_A_NAME.is(keyOf(word)));
  const name = dropRightWhile(dropWhile(words, isLink), isLink);
  return name.every(marksExtension) ? '' : upperFirst(name.join(' '));
}

export const isExtension = ({header}) => marksExtension(header);

/** A bare "Expiry" takes its name from a "Passport no." shortly before it. */
export function paperNameOf(expiry, expiries, columns) {
  const previous = expiries.findLast(({index}) => index < expiry.index);
  const from = Math.max((previous?.index ?? -1) + 1, expiry.index - 3);
  const before = columns
    .slice(from, expiry.index)
    .map(({header}) => nameIn(header));
  return nameIn(expiry.header) || (before.find(namesPaper) ?? '');
}

/** The column whose date an "Extended end" replaces. */
export function firstEndOf(column, expiries) {
  const words = wordsOf(column.header).filter(word => !marksExtension(word));
  const name = keyOf(nameIn(words.join(' ')));
  const isFirstEnd = other =>
    !isExtension(other) &&
    (name === '' || keyOf(nameIn(other.header)) === name);
  return isExtension(column) ? expiries.find(isFirstEnd) : undefined;
}

/** Each paper as {index, name}, where no two have the same name. */
function papersOf(expiries, columns) {
  const firstEnds = expiries.filter(column => !firstEndOf(column, expiries));
  const names = firstEnds.map(
    column => paperNameOf(column, expiries, columns) || column.header,
  );
  return firstEnds.map(({index}, at) => {
    const isUnique =
      names[at] && names.filter(name => name === names[at]).length === 1;
    return {
      index,
      name: isUnique ? names[at] : `${names[at]} ${at + 1}`.trim(),
    };
  });
}

/** The one paper that shares most of its name with the header. */
function paperNamedIn(header, papers) {
  const words = keyOf(header).split(' ');
  const shareOf = ({name}) => {
    const own = keyOf(name)
      .split(' ')
      .filter(word => !LINKING_WORDS.is(word));
    const shared = own.filter(word => words.includes(word)).length;
    return shared + shared / own.length;
  };
  const best = maxBy(papers, shareOf);
  const isAlone = papers.every(
    paper => paper === best || shareOf(paper) < shareOf(best),
  );
  return isAlone ? best : undefined;
}

/** A bare "Issue date" belongs to the paper among whose columns it stands. */
function paperAround(column, papers, columns) {
  const alike = columns.filter(({header}) => header === column.header);
  if (alike.length === papers.length) {
    return papers[alike.indexOf(column)];
  }
  const next = papers.find(({index}) => index > column.index);
  const hasBegun = columns
    .slice(0, column.index)
    .some(({header}) => paperNamedIn(header, papers) === next);
  return hasBegun && nameIn(column.header) === '' ? next : undefined;
}

/** For each column, the paper that it would belong to, or null. */
export function ownersOf(columns) {
  const expiries = columns.filter(({field}) => field === 'expiryDate');
  const papers = papersOf(expiries, columns);
  const ownerOf = column => {
    if (column.field !== 'expiryDate') {
      return (
        paperNamedIn(column.header, papers) ??
        paperAround(column, papers, columns)
      );
    }
    const firstEnd = firstEndOf(column, expiries) ?? column;
    return papers.find(({index}) => index === firstEnd.index);
  };
  return columns.map(
    column => (papers.length > 1 && ownerOf(column)?.name) || null,
  );
}

/** Some fields, such as the holder, are the whole row's and no one paper's. */
export const paperFor = (field, owner) =>
  ROW_FIELDS.includes(field) ? null : owner;

export function withPapers(columns) {
  const owners = ownersOf(columns);
  return columns.map((column, at) => ({
    ...column,
    paper: paperFor(column.field, owners[at]),
  }));
}

/** Whether two columns claim a field that a document has only once. */
export const areRivals = (one, other) =>
  ![null, 'notes', 'expiryDate'].includes(one.field) &&
  one.field === other.field &&
  one.paper === other.paper &&
  !areOneName(one, other);
