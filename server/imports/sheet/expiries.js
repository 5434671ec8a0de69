// Picks the columns that hold expiry dates. A column is {index, header, cells}.
import {compact, maxBy, union} from 'es-toolkit';
import {textOf} from './cells.js';
import {looksLikeDate, possibleDay} from './days.js';
import {isNamePart} from './names.js';
import {firstEndOf, nameIn, namesPaper, paperNameOf} from './papers.js';
import {
  DATE,
  EVENTS,
  EXPIRY_RANKS,
  OTHER_DATES,
  SIGNED,
  STARTS,
} from './vocabulary/dateHeaders.js';
import {HEADERS} from './vocabulary/headers.js';
import {NO_EXPIRY, UNITS, UNKNOWN} from './vocabulary/values.js';
import {keyOf} from './words.js';

const [FALLS_DUE, ENDS, EXPIRES] = [1, 2, 3];
const MIN_SHARE_OF_DATES = 0.2;
const PAST_PARTICIPLE = /\w{3}ed( on| at)?$/;

// Dates this far behind the others are births or the like, whatever their header.
const MAX_MS_BEHIND_SIBLINGS = 15 * 365 * 24 * 60 * 60 * 1000;

/** How surely a header names an expiry, from 0 to 3. */
export function expiryRank(header) {
  const key = keyOf(header);
  const rank = EXPIRY_RANKS.findLastIndex(words => words.isIn(key)) + 1;
  // "Effective end" is an end, but "Valid from" is a start.
  const isStart =
    rank === FALLS_DUE && STARTS.isIn(key) && !key.endsWith(' to');
  return isStart || OTHER_DATES.isIn(key) || NO_EXPIRY.is(key) ? 0 : rank;
}

function holdsDates({header, cells}) {
  // Under "Renewal", 45000 is more likely a fee than a date without its format.
  const isDate = expiryRank(header) >= ENDS ? possibleDay : looksLikeDate;
  const known = cells.filter(cell => !UNKNOWN.is(keyOf(textOf(cell))));
  const dates = known.filter(
    cell => isDate(cell) || NO_EXPIRY.is(keyOf(textOf(cell))),
  );
  return dates.length > 0 && dates.length >= known.length * MIN_SHARE_OF_DATES;
}

/** Dates under a bare "Insurance" are the days on which it runs out. */
function rankOf({header}) {
  const key = keyOf(header);
  const isBarePaper = namesPaper(header) && keyOf(nameIn(header)) === key;
  return (
    expiryRank(header) || (isBarePaper && !namesOtherDate(key) ? FALLS_DUE : 0)
  );
}

const namesOtherDate = key =>
  [OTHER_DATES, STARTS, SIGNED].some(words => words.isIn(key));

/** Keeps the surest column of each paper, and the ends that extend it. */
function onePerPaper(dated, columns) {
  const candidates = dated.map(column => ({
    column,
    rank: rankOf(column),
    name: keyOf(paperNameOf(column, dated, columns)),
  }));
  const firstEnds = candidates.filter(({column}) => !firstEndOf(column, dated));
  const surestOf = some =>
    maxBy(some, ({rank, name}) => rank + (name ? 0 : 0.5));
  const surest = surestOf(firstEnds);
  // Beside a plain "End date", a "Support end" is a detail and no second paper.
  const hasPlainEnd = nameIn(surest.column.header) === '';
  const isPaper = ({name, rank}) =>
    namesPaper(name) ||
    (name && (rank === EXPIRES || (!hasPlainEnd && rank === surest.rank)));
  const isKept = candidate => {
    const best = surestOf(
      firstEnds.filter(({name}) => name === candidate.name),
    );
    return (
      candidate.column.header === best.column.header &&
      (best === surest || isPaper(best))
    );
  };
  return candidates
    .filter(candidate => !firstEnds.includes(candidate) || isKept(candidate))
    .map(({column}) => column);
}

function middleDay({cells}) {
  const days = cells.filter(looksLikeDate).map(possibleDay).sort();
  return Date.parse(days[Math.floor(days.length / 2)]) || 0;
}

/** "Delivery date" says what it is, even if no list here has the word. */
const isExplained = ({header}) =>
  namesOtherDate(keyOf(header)) ||
  EVENTS.isIn(keyOf(header)) ||
  (DATE.isIn(keyOf(header)) && /\p{L}{2}/u.test(nameIn(header)));

const unexplainedDates = columns =>
  columns.filter(column => !isExplained(column) && holdsDates(column));

function suggests(field, {header}) {
  const key = keyOf(header);
  const {names, words, fallbacks} = HEADERS[field];
  return names.is(key) || words.isIn(key) || fallbacks.is(key);
}

/** With no holder's header, two unknown dates may be a start and an end, but three are not. */
function hasHolders(columns, paperCount) {
  const undated = columns.filter(column => !holdsDates(column));
  return (
    undated.some(column => suggests('holder', column) || isNamePart(column)) ||
    (paperCount > 2 && !undated.some(column => suggests('title', column)))
  );
}

/** "Forklift" may be a paper's name, but "Approved" and "Notes" are not. */
function mayNamePaper({header}) {
  const key = keyOf(header);
  return (
    expiryRank(header) === 0 &&
    /\p{L}/u.test(nameIn(header)) &&
    !PAST_PARTICIPLE.test(key) &&
    !Object.values(HEADERS).some(({names}) => names.is(key))
  );
}

/** A training matrix has a row for each holder, and dates under the bare names of courses. */
function matrixColumns(columns, expiries) {
  if (expiries.some(({header}) => nameIn(header) === '')) {
    return [];
  }
  const bare = unexplainedDates(columns).filter(mayNamePaper);
  const latest = Math.max(...bare.map(middleDay));
  const papers = bare.filter(
    column => latest - middleDay(column) < MAX_MS_BEHIND_SIBLINGS,
  );
  // A lone column is a course beside "First aid expiry", but a detail beside "Lease end".
  const siblings = expiries.filter(({header}) => !namesPaper(header));
  const count = papers.length + siblings.length;
  return count > 1 && hasHolders(columns, count) ? papers : [];
}

/** An expiry column with no date in it is still the expiry column. */
function withoutDates(columns) {
  const named = columns.filter(
    ({header}) => expiryRank(header) >= ENDS && !UNITS.days.isIn(keyOf(header)),
  );
  const isPlain = ({header}) => nameIn(header) === '' || namesPaper(header);
  return maxBy(named.filter(isPlain), rankOf);
}

export function findExpiries(columns) {
  const dated = columns.filter(
    column => rankOf(column) > 0 && holdsDates(column),
  );
  const named = dated.length > 0 ? onePerPaper(dated, columns) : [];
  const undated = named.length > 0 ? undefined : withoutDates(columns);
  const headed = undated ? [undated] : named;
  const expiries = union(headed, matrixColumns(columns, headed));
  return expiries.length > 0
    ? expiries
    : compact([maxBy(unexplainedDates(columns), middleDay)]);
}
