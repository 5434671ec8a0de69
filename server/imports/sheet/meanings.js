// Guesses each column's field from its header and its cells.
import {maxBy, uniq} from 'es-toolkit';
import {currencyOf, looksLikeAmount} from './amounts.js';
import {textOf} from './cells.js';
import {looksLikeDate, possibleDay} from './days.js';
import {expiryRank, findExpiries} from './expiries.js';
import {namePartsIn} from './names.js';
import {areRivals, nameIn, namesPaper, ownersOf, paperFor} from './papers.js';
import {readPeriod, readReminderDays} from './periods.js';
import {
  LINKING_WORDS,
  OTHER_DATES,
  SIGNED,
  STARTS,
} from './vocabulary/dateHeaders.js';
import {HEADERS, PEOPLE} from './vocabulary/headers.js';
import {HONORIFICS, UNKNOWN, YES_OR_NO} from './vocabulary/values.js';
import {keyOf} from './words.js';

const FIELDS = ['issueDate', ...Object.keys(HEADERS)];

const UNSHARED_FIELDS = ['number', 'issuer', 'issueDate', 'renewalCost'];

// An empty "Number" loses to a filled "Policy ref", but not to a filled "Id".
const SCORES = {name: 5, paperWord: 4, word: 3, emptyName: 2, fallback: 1};

export const isWording = cell =>
  typeof cell === 'string' &&
  /\p{L}/u.test(cell) &&
  !looksLikeDate(cell) &&
  !looksLikeAmount(cell);

const isName = cell => isWording(cell) && !YES_OR_NO.is(keyOf(cell));

const mostly = (cells, test) => cells.filter(test).length >= cells.length / 2;

const holdsPapers = ({cells}) =>
  cells.length > 0 && mostly(cells, cell => namesPaper(textOf(cell)));

const holdsHonorifics = ({cells}) =>
  cells.length > 0 && mostly(cells, cell => HONORIFICS.is(keyOf(textOf(cell))));

const countsRows = ({cells}) =>
  Number(cells[0]) <= 1 &&
  mostly(cells, (cell, at) => at === 0 || cell - cells[at - 1] === 1);

const CELL_TESTS = {
  issueDate: possibleDay,
  number: cell => /\p{N}/u.test(textOf(cell)) && !cell.day,
  renewalCost: looksLikeAmount,
  currency: cell => currencyOf(textOf(cell)) !== undefined,
  reminderDays: cell => !readReminderDays(cell).code,
  noticeDays: cell => !readPeriod(cell, 'noticeDays').code,
};

function issueDateScore(key) {
  if (OTHER_DATES.isIn(key) || expiryRank(key) > 0) {
    return 0;
  }
  if (STARTS.isIn(key)) {
    return SCORES.word;
  }
  return SIGNED.isIn(key) ? SCORES.fallback : 0;
}

/** "Policy ref" is surer than "Ref", and an "ID" is often only a database's. */
function numberScore(key) {
  const score = namesPaper(key) ? SCORES.paperWord : SCORES.word;
  return /\b(id|code|codigo)\b/.test(key) ? score - 0.5 : score;
}

const headerKey = header =>
  keyOf(header)
    .split(' ')
    .filter(word => !LINKING_WORDS.is(word))
    .join(' ');

function headerScore(key, field) {
  if (field === 'issueDate') {
    return issueDateScore(key);
  }
  const {names, words, fallbacks, unless} = HEADERS[field];
  if (names.is(key) || fallbacks?.is(key)) {
    return names.is(key) ? SCORES.name : SCORES.fallback;
  }
  // "Driver no." is not a document's number, but "Driver licence no." is.
  const isRuledOut =
    unless?.isIn(key) && !(field === 'number' && namesPaper(key));
  if (!words?.isIn(key) || isRuledOut) {
    return 0;
  }
  return field === 'number' ? numberScore(key) : SCORES.word;
}

export function fieldNamedBy(header) {
  const key = headerKey(header);
  return FIELDS.find(field => headerScore(key, field) > 0);
}

/** Kinds of paper make the best titles, and codes such as "C-17" the worst. */
function titleScore(column, score) {
  if (holdsPapers(column)) {
    return SCORES.paperWord;
  }
  const isCode = cell => /^[A-Z\d ./-]*\d$/.test(textOf(cell));
  return mostly(column.cells, isCode) ? score - 0.5 : score;
}

/** A field's own name is believed. Any other header needs cells that suit the field. */
function scoreOf(column, field) {
  const score = headerScore(headerKey(column.header), field);
  if (
    score === 0 ||
    (field === 'title' && holdsHonorifics(column)) ||
    (field === 'number' && countsRows(column) && score <= SCORES.word)
  ) {
    return 0;
  }
  const cells = column.cells.filter(cell => !UNKNOWN.is(keyOf(textOf(cell))));
  if (score === SCORES.name) {
    return cells.length > 0 ? score : SCORES.emptyName;
  }
  if (cells.length === 0 || !mostly(cells, CELL_TESTS[field] ?? isName)) {
    return 0;
  }
  return field === 'title' ? titleScore(column, score) : score;
}

/** Hands out the fields, the surest claim first. */
function claimFields(columns) {
  const owners = ownersOf(columns);
  // Where a row has several papers, they give the titles.
  const fields = FIELDS.filter(
    field => field !== 'title' || !owners.some(Boolean),
  ).filter(field => !columns.some(column => column.field === field));
  const claims = columns
    .filter(column => column.field === null)
    .flatMap(column =>
      fields.map(field => ({
        index: column.index,
        field,
        paper: paperFor(field, owners[column.index]),
        score: scoreOf(column, field),
      })),
    )
    .filter(({score}) => score > 0)
    .sort((one, other) => other.score - one.score);

  const granted = new Map();
  for (const claim of claims) {
    // A staff number or a first day at work is not that of each of a person's papers.
    const isStray =
      owners.some(Boolean) &&
      !claim.paper &&
      UNSHARED_FIELDS.includes(claim.field);
    const isTaken = [...granted.values()].some(other =>
      areRivals(claim, other),
    );
    if (!isStray && !isTaken && !granted.has(claim.index)) {
      granted.set(claim.index, claim);
    }
  }
  return columns.map(column => ({
    ...column,
    field: granted.get(column.index)?.field ?? column.field,
  }));
}

/** The first column without a field that tells the rows apart in words. */
function namingColumn(columns) {
  const fullest = maxBy(columns, ({cells}) => cells.length).cells.length;
  const namesRow = cell => isName(cell) && !cell.includes('@');
  const named = columns.filter(
    ({field, cells}) =>
      field === null &&
      uniq(cells).length > fullest / 4 &&
      mostly(cells, namesRow),
  );
  const isWordy = ({cells}) => mostly(cells, cell => !/\d/.test(textOf(cell)));
  return named.find(holdsPapers) ?? named.find(isWordy) ?? named[0];
}

/** Where no header says what a row is about, gives [column, field] for one that shows it. */
function subjectOf(columns) {
  const columnOf = wanted => columns.find(({field}) => field === wanted);
  if (columnOf('title')) {
    return [];
  }
  const hasTitles =
    ownersOf(columns).some(Boolean) ||
    (columnOf('category') && holdsPapers(columnOf('category'))) ||
    namesPaper(nameIn(columnOf('expiryDate')?.header ?? ''));
  if (hasTitles) {
    return columnOf('holder') ? [] : [namingColumn(columns), 'holder'];
  }
  const unclaimed = namingColumn(columns);
  const choices = [columnOf('holder'), unclaimed, columnOf('company')];
  return [
    unclaimed && holdsPapers(unclaimed) ? unclaimed : choices.find(Boolean),
    'title',
  ];
}

/** The parts of a person's name, unless the row is about something else, such as a van. */
function holderParts(columns) {
  const holdsOther = column =>
    scoreOf(column, 'holder') >= SCORES.word &&
    !PEOPLE.isIn(keyOf(column.header));
  return columns.some(holdsOther) ? [] : namePartsIn(columns);
}

/** Gives each {index, header, cells} its `field`. The cells are a sample with no blanks. */
export function withFields(sampled) {
  const expiries = findExpiries(sampled);
  const parts = holderParts(sampled);
  const knownField = column => {
    if (expiries.includes(column)) {
      return 'expiryDate';
    }
    return parts.includes(column) ? 'holder' : null;
  };
  const columns = claimFields(
    sampled.map(column => ({...column, field: knownField(column)})),
  );
  const [subject, field] = columns.length > 0 ? subjectOf(columns) : [];
  const isSubject = column =>
    column === subject ||
    (column.field === 'holder' && subject?.field === 'holder');
  return columns.map(column =>
    isSubject(column) ? {...column, field} : column,
  );
}
