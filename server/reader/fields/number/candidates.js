import {inProse, lineAfter, lineBefore} from '../../layout/spans.js';
import {GRANTED_IDS, KINDS} from '../../wording/documents.js';
import {NAMED_AFTER} from '../../wording/numberLabels.js';
import {STREET} from '../../wording/parties.js';
import {fold} from '../../wording/phrases.js';
import {laterPagePenalty, LOW, MEDIUM} from '../choose.js';
import {essenceOf} from '../essence.js';
import {initialsOf} from '../initials.js';
import {followsItsLabel} from '../placement.js';
import {findIdentifiers} from './identifiers.js';
import {isInFooter, shapeScore} from './signs.js';

// How much a label counts when it isn't for the document's own kind.
const RELEVANCE = {
  reference: 1,
  certificate: 0.93,
  anotherKind: 0.84,
  registration: 0.8,
  order: 0.65,
  unnamed: 0.6,
  bill: 0.55,
  companyId: 0,
  taxId: 0,
  other: 0,
};
const RELEVANCE_ON_A_BILL = {
  ...RELEVANCE,
  certificate: 0.55,
  anotherKind: 0.55,
  order: 0.55,
  unnamed: 0.5,
  registration: 0,
};
const GRANTED_RELEVANCE = 0.93;
const REGISTERED_RELEVANCE = 0.45;

// What is left of a label's relevance in a sentence, which may cite another paper.
const OWN_KIND_CITED = 0.88;
const OTHER_KIND_CITED = 0.75;

const VAGUE_LATER_FACTOR = 3;
const HEADING_PENALTY = 0.08;
const STAMPED_SCORE = 0.42;
const SURE_LENGTH = 4;

const SERIAL_CODE = /^(?=.*[A-Z])(?=(.*\d){4})([A-Z]{1,3} )?[A-Z\d/.-]+$/;

// Recognition is sure of itself even where print can't tell these from 0 and 1.
const LOOKALIKE = /[OIl]\d|\d[OIl]|[A-Z][01][A-Z]|[A-Z][01]\b|\b[01][A-Z]/;

/** The candidates for the document's own number. */
export function numberCandidates(pages, {title, kind, issueDate}) {
  const identifiers = pages.flatMap(findIdentifiers);
  const yearOfIssue = issueDate?.value.slice(0, 4);
  const heading = fold(title?.value ?? '');
  const named = [...KINDS, ...GRANTED_IDS]
    .filter(({pattern}) => pattern.test(heading))
    .map(row => row.kind);
  return identifiers.map(span => {
    const score = labelScore(span, {title, kind, named});
    return {
      value: span.text.replace(/ ?([/–.-]) ?/g, '$1'),
      score: score + shapeScore(span, {identifiers, yearOfIssue}),
      span,
      // Its shape may choose a number, but only its label makes it sure.
      ceiling: Math.min(Math.max(score, LOW), mayBeMisread(span) ? MEDIUM : 1),
    };
  });
}

function labelScore(span, {title, kind, named}) {
  const {label, side} = span;
  if (!label || !isWellPlaced(span, title)) {
    return isStamped(span, kind) ? STAMPED_SCORE : 0;
  }
  return (
    span.score * relevance(span, {title, kind, named}) -
    (label.isHeading && side !== 'inline' ? HEADING_PENALTY : 0) -
    (isVague(label) ? VAGUE_LATER_FACTOR : 1) * laterPagePenalty(span)
  );
}

/** A very short number, or one written in a form's boxes, may be only a part. */
function mayBeMisread({text, certainty}) {
  return (
    text.length < SURE_LENGTH ||
    /\b\d \d\b/.test(text) ||
    (certainty < 1 && LOOKALIKE.test(text))
  );
}

/** A licence or certificate may show its code alone. One in the footer is the form's. */
function isStamped(span, kind) {
  const {label, text, line, page} = span;
  return (
    ![undefined, 'bill', 'contract'].includes(kind) &&
    !label &&
    text === line.text.replace(/^: /, '') &&
    SERIAL_CODE.test(text) &&
    page.number === 1 &&
    !isInFooter(span)
  );
}

/** After a vague label, a number may be a year, a street number or a cited paper's. */
function isWellPlaced(span, title) {
  const {label} = span;
  if (label.isInlineOnly) {
    return (
      span.start === label.end + 1 && /\d{4}/.test(span.text) && !isYear(span)
    );
  }
  if (!isVague(label) || isTitlesOwn(span, title)) {
    return true;
  }
  const runsOn = /^,? ?[a-z]{2}[^:]*$/.test(lineAfter(span));
  const isBeside =
    followsItsLabel(span) &&
    (span.score > 0.95 * label.strength ||
      NAMED_AFTER.test(span.page.folded.slice(label.end, span.start)));
  const isPhone = /\($|\d\) ?$/.test(lineBefore(span));
  const isUnderHeading = span.side === 'below' && label.line.words.length > 3;
  const isAddress =
    STREET.test(span.line.folded) || /\d $/.test(lineBefore(label));
  return (
    isBeside &&
    /(\d.*){3}/.test(span.text) &&
    ![
      isYear(span),
      runsOn,
      isPhone,
      isUnderHeading,
      isAddress,
      inProse(span) && (label.meaning !== 'reference' || Boolean(label.alone)),
    ].includes(true)
  );
}

function isVague({strength, meaning}) {
  return strength < 0.9 || meaning === 'unnamed';
}

function isYear({text}) {
  return (
    /^(19|20)\d\d( ?[/-]? ?(20)?\d\d)?$/.test(text) && !/^\d{6,}$/.test(text)
  );
}

/** "Trade Licence No. 41", or under that title, "T.L. No. 41". */
function isTitlesOwn({meaning, label, line}, title) {
  if (!title || !['unnamed', 'reference'].includes(meaning)) {
    return false;
  }
  const lead = essenceOf(lineBefore(label));
  return (
    (title.lines.includes(line) && !line.isProse) ||
    (lead.length > 1 && initialsOf(title.value).includes(lead))
  );
}

/**
 * An invoice's own number is its invoice number, though it may cite a contract's.
 * `named` has the kinds of document and of id that the title names.
 */
function relevance(span, {title, kind, named}) {
  const {meaning} = span;
  const isId = GRANTED_IDS.some(row => row.kind === meaning);
  const isOwn = kind === 'bill' ? meaning === kind : named.includes(meaning);
  if (isTitlesOwn(span, title)) {
    return 1;
  }
  if (isOwn && isId) {
    return GRANTED_RELEVANCE;
  }
  if (isOwn) {
    return inProse(span) ? OWN_KIND_CITED : 1;
  }
  // A registration with no number of its own goes by its holder's tax or company number.
  if (isId && named.includes('registration')) {
    return REGISTERED_RELEVANCE;
  }
  const table = kind === 'bill' ? RELEVANCE_ON_A_BILL : RELEVANCE;
  return (
    (table[meaning] ?? table.anotherKind) *
    (inProse(span) ? OTHER_KIND_CITED : 1)
  );
}
