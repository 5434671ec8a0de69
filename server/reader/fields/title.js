import {enclose} from '../layout/boxes.js';
import {
  linesAbove,
  linesBelow,
  relativeSize,
  rowOf,
  similarSize,
} from '../layout/page.js';
import {findSpans, inProse, spanAt} from '../layout/spans.js';
import {
  FRAMED_BY_NOUN,
  NOT_A_TITLE,
  SELF_NAMING,
  STANDARD_HEADING,
  STANDING_HEADING,
  STARTS_OPEN,
  SUBJECT,
  TITLE_ENDS_OPEN,
  TRAILING_NUMBER,
} from '../wording/documents.js';
import {AUTHORITY, GOVERNMENT, LEGAL_FORM} from '../wording/parties.js';
import {SENTENCE_WORD} from '../wording/grammar.js';
import {fold} from '../wording/phrases.js';
import {laterPagePenalty, MEDIUM} from './choose.js';
import {kindOf} from './kind.js';
import {tidyText} from './tidyText.js';
import {weigh} from './weigh.js';

const MAX_WORDS = 14;
const SUBJECT_SCORE = 0.72;
const CONFIRMING_SCORE = 0.7;
const GRANT_SCORE = 0.54;
const UNNAMED_SCORE = 0.45;
const MAX_LINE_GAP = 0.8;
const PROMINENT_SIZE = 1.35;
const LARGEST_TELLING_SIZE = 2.2;

const CLAUSE_LIST_OR_LABEL =
  /(,.*){3}|^\p{Ll}|^\d+[.)] |:(?!\d)|(#| N[oO0°º]\.?)$|( \S+){3}\.$/u;

const HEADING_SIGNS = [
  [0.06, isInCapitals],
  [-0.2, line => namesOrganisation(line) && !FRAMED_BY_NOUN.test(line.folded)],
  [
    -0.12,
    ({text}, size) =>
      TRAILING_NUMBER.test(text) &&
      (size < PROMINENT_SIZE || text.includes(':')),
  ],
  // Of a title in two scripts, the Latin one suits the app's languages.
  [-0.1, ({folded}) => !/[a-z]/.test(folded)],
];

/** The candidates for the title: headings that name a kind of document or what it grants, and a letter's subject. */
export function titleCandidates(pages) {
  return pages.flatMap(page => [
    ...page.lines
      .filter(line => namesDocument(page, line))
      .map(line => heading(page, line, headingScore(page, line))),
    ...page.lines
      .filter(namesGrant)
      .map(line => heading(page, line, GRANT_SCORE - laterPagePenalty({page}))),
    ...findSpans(page, SUBJECT).map(span => fromText(span, SUBJECT_SCORE)),
    ...findSpans(page, SELF_NAMING).map(span => fromText(span, GRANT_SCORE)),
  ]);
}

function fromText(span, score) {
  return {
    value: tidyText(wordingOf(span)),
    score: score - laterPagePenalty(span),
    span,
    lines: [span.line],
  };
}

/** For a document of a kind that no table knows: its largest heading. */
export function prominentHeadings(page) {
  return page.lines
    .filter(
      line =>
        line.box.top < page.height / 2 &&
        isPlainHeading(line) &&
        relativeSize(page, line) > PROMINENT_SIZE,
    )
    .map(line =>
      heading(
        page,
        line,
        UNNAMED_SCORE + Math.min(0.1, relativeSize(page, line) / 100),
      ),
    )
    .filter(({span}) => span.certainty > 0.9);
}

/** A heading's words, without the document's number after them. */
function wordingOf({text}) {
  return /\bISO\b/.test(text) ? text : text.replace(TRAILING_NUMBER, '');
}

function namesDocument(page, line) {
  const text = wordingOf(line);
  const isSentence =
    inProse({page, line}) &&
    relativeSize(page, line) < PROMINENT_SIZE &&
    !(line.isProse && isInCapitals(line) && kindOf(line.words[0].text));
  return (
    kindOf(text) &&
    !isSentence &&
    line.words.length <= MAX_WORDS &&
    !CLAUSE_LIST_OR_LABEL.test(text) &&
    !NOT_A_TITLE.test(fold(text))
  );
}

function namesGrant(line) {
  return (
    STANDARD_HEADING.test(line.folded) ||
    (STANDING_HEADING.test(line.text) && isPlainHeading(line))
  );
}

/** A title is large, near the top, and often in capitals. */
function headingScore(page, line) {
  const size = Math.min(relativeSize(page, line), LARGEST_TELLING_SIZE);
  const depth = line.box.top / page.height;
  const base = 0.5 + 0.2 * (size - depth) - 2 * laterPagePenalty({page});
  return base + weigh(HEADING_SIGNS, line, size);
}

function isInCapitals({text}) {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

function namesOrganisation(line) {
  return [AUTHORITY, GOVERNMENT, LEGAL_FORM].some(pattern =>
    pattern.test(line.folded),
  );
}

function isPlainHeading(line) {
  return (
    /^[\p{L}\p{M} ,&'’()/-]{4,}$/u.test(line.text) &&
    !namesOrganisation(line) &&
    !NOT_A_TITLE.test(line.folded) &&
    !SENTENCE_WORD.test(line.folded)
  );
}

function heading(page, line, score) {
  const [over] = linesAbove(page, line.box, MAX_LINE_GAP);
  const next = lineAfterHeading(page, line);
  const lines = [
    ...(over && isPlainHeading(over) && wraps(page, over, line) ? [over] : []),
    line,
    ...(next && completes(page, line, next) ? [next] : []),
  ];
  const spans = lines.map(({start, end}) => spanAt(page, start, end));
  const value = tidyText(lines.map(wordingOf).join(' '));
  // "Certificate" alone, or lines that we joined, may not be the whole title or only it.
  const isWhole =
    lines.length === 1 &&
    !/\d/.test(value) &&
    ![over, next].some(other => other && isSetAlike(line, other)) &&
    (value.includes(' ') || kindOf(value) === 'bill');
  return {
    value,
    score,
    span: {
      page,
      box: enclose(spans.map(span => span.box)),
      certainty: Math.min(...spans.map(span => span.certainty)),
    },
    lines,
    ceiling: isWhole ? 0.95 : MEDIUM,
    isConfirmed: score >= CONFIRMING_SCORE && page.number === 1,
  };
}

function isSetAlike(line, other) {
  return (
    !other.isProse &&
    isInCapitals(line) === isInCapitals(other) &&
    similarSize(line, other, 1.25)
  );
}

/** Ornate lettering may leave so wide a space that a heading's row comes in two parts. */
function lineAfterHeading(page, line) {
  const beside = rowOf(page, line.box).find(
    other => other.box.left > line.box.left && similarSize(line, other),
  );
  return beside && TITLE_ENDS_OPEN.test(line.folded)
    ? beside
    : linesBelow(page, line.box, MAX_LINE_GAP)[0];
}

function completes(page, line, under) {
  const goesOn =
    STARTS_OPEN.test(under.folded) &&
    similarSize(line, under, 1.15) &&
    !under.isProse &&
    !/\d/.test(under.text);
  return goesOn || (isPlainHeading(under) && wraps(page, line, under));
}

function wraps(page, upper, lower) {
  if (TITLE_ENDS_OPEN.test(upper.folded) || STARTS_OPEN.test(lower.folded)) {
    return true;
  }
  return (
    isSetAlike(upper, lower) &&
    kindOf(upper.text) !== kindOf(lower.text) &&
    relativeSize(page, upper) > 1.2
  );
}
