import {
  findSpans,
  inProse,
  lineAfter,
  lineBefore,
  textWithout,
} from '../layout/spans.js';
import {DATE_LABELS} from '../wording/dateLabels.js';
import {GRANTED_IDS, KINDS} from '../wording/documents.js';
import {NUMBER_LABELS, STANDARD} from '../wording/numberLabels.js';
import {fold} from '../wording/phrases.js';
import {essenceOf, laterPagePenalty, MEDIUM} from './choose.js';
import {findDates} from './dates/spellings.js';
import {attachLabels, findLabels} from './labels.js';

const MIN_LENGTH = 3;
const MAX_LENGTH = 40;

// Pieces that hold a digit, joined by marks or single spaces, with short runs of
// capitals before, among or after them: "TL-2025/0048", "EMS 551208", "41 CPP 2200".
const PIECE =
  '(?:[\\p{L}\\d]{1,20}(?:[._]| ?[/–-] ?)){0,8}?\\p{L}{0,12}\\d[\\p{L}\\d]*(?:[._/–-](?!\\p{Lu}\\p{Ll}+ )[\\p{L}\\d]+)*';
const PREFIX = '(?:\\p{Lu}{1,4} ){0,2}';
const SUFFIX = '(?: [/–-] \\p{Lu}{1,3}(?=\\n))?';
const IDENTIFIER = new RegExp(
  `(?<![\\p{L}\\d])${PREFIX}${PIECE}(?:(?: | ?[/–-] ?)${PREFIX}${PIECE}(?![\\d:])){0,5}${SUFFIX}`,
  'gu',
);

// How much a label counts when it isn't for the document's own kind.
const RELEVANCE = {
  reference: 1,
  certificate: 0.93,
  anotherKind: 0.84,
  registration: 0.8,
  bill: 0.6,
  companyId: 0,
  taxId: 0,
  inTitle: 0,
  other: 0,
};
const RELEVANCE_ON_A_BILL = {
  ...RELEVANCE,
  certificate: 0.55,
  anotherKind: 0.55,
  registration: 0,
};
const CITED_RELEVANCE = 0.88;

const STAMPED_SCORE = 0.42;
const FOOTER_TOP = 0.88;

const SERIAL_CODE = /^[A-Z][A-Z/-]*\d{4}[A-Z\d/-]*$/;
const SUM_OF_MONEY = /^[\d,.]+[.,]\d\d$/;

// Recognition is sure of itself even where print can't tell these from 0 and 1.
const LOOKALIKE = /[OIl]\d|\d[OIl]|[A-Z][01][A-Z]|[A-Z][01]\b|\b[01][A-Z]/;

/** The candidates for the document's own number. */
export function numberCandidates(pages, {title, kind}) {
  const heading = fold(title?.value ?? '');
  const named = [...GRANTED_IDS, ...KINDS].filter(({pattern}) =>
    pattern.test(heading),
  );
  const ownKinds = kind === 'bill' ? [kind] : named.map(row => row.kind);
  const identifiers = pages.flatMap(findIdentifiers);
  const labelled = identifiers
    .filter(span => span.label && isWellPlaced(span))
    .map(span => ({
      value: span.text.replace(/ ?([/–-]) ?/g, '$1'),
      score:
        span.score * (isInTitle(span, title) ? 1 : relevance(span, ownKinds)) -
        laterPagePenalty(span),
      span,
      ceiling: span.certainty < 1 && LOOKALIKE.test(span.text) ? MEDIUM : 1,
    }));
  const stamped = identifiers
    .filter(span => isStamped(span, kind))
    .map(span => ({value: span.text, score: STAMPED_SCORE, span}));
  return [...labelled, ...stamped];
}

function findIdentifiers(page) {
  const labels = findLabels(page, NUMBER_LABELS).filter(isOutsideIdentifier);
  const dateLabels = findLabels(page, DATE_LABELS).filter(isOutsideIdentifier);
  const dates = findDates(page).filter(
    date => !date.lacksDay && isOutsideIdentifier(date),
  );
  const text = textWithout(page, [
    ...labels,
    ...dateLabels.filter(label => label.text.length > 3),
    ...dates,
  ]);
  const identifiers = findSpans(page, IDENTIFIER, text).filter(isPlausible);
  return attachLabels(identifiers, labels);
}

/** A licence or certificate may show its code alone. One in the footer is the form's. */
function isStamped({label, text, line, page, box}, kind) {
  return (
    ![undefined, 'bill', 'contract'].includes(kind) &&
    !label &&
    text === line.text &&
    SERIAL_CODE.test(text) &&
    page.number === 1 &&
    box.bottom < FOOTER_TOP * page.height
  );
}

/** "REG" in "REG-2041" is no label. */
function isOutsideIdentifier({page, start, end}) {
  return (
    !/^[/-][A-Z/-]*\d/.test(page.text.slice(end, end + 12)) &&
    !/(\d[/-]|[A-Z]-)$/.test(page.text.slice(Math.max(0, start - 2), start))
  );
}

function isPlausible({text}) {
  const {length} = essenceOf(text);
  return (
    length >= MIN_LENGTH &&
    length <= MAX_LENGTH &&
    !STANDARD.test(text) &&
    !SUM_OF_MONEY.test(text)
  );
}

/** After a vague label, a number may be a year, a street number or a cited paper's. */
function isWellPlaced(span) {
  if (span.label.strength >= 0.9) {
    return true;
  }
  const isYear = /^(19|20)\d\d([/-]\d{2}|[/-]20\d\d)?$/.test(span.text);
  const runsOn = /^,? ?[a-z]{3}[^:]*$/.test(lineAfter(span));
  const isBeside =
    ['inline', 'right', 'below'].includes(span.side) &&
    span.score > 0.95 * span.label.strength;
  const isPhone = /\($|\d\) ?$/.test(lineBefore(span));
  const isUnderHeading =
    span.side === 'below' && span.label.line.words.length > 2;
  return (
    isBeside &&
    ![isYear, runsOn, isPhone, isUnderHeading, inProse(span)].includes(true)
  );
}

function isInTitle(span, title) {
  return (
    span.meaning === 'inTitle' && Boolean(title?.lines.includes(span.line))
  );
}

/** An invoice's own number is its invoice number, though it may cite a contract's. */
function relevance(span, ownKinds) {
  if (ownKinds.includes(span.meaning)) {
    return inProse(span) ? CITED_RELEVANCE : 1;
  }
  const table = ownKinds.includes('bill') ? RELEVANCE_ON_A_BILL : RELEVANCE;
  return table[span.meaning] ?? table.anotherKind;
}
