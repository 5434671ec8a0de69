import {compact} from 'es-toolkit';
import {enclose} from '../text/layout/boxes.js';
import {
  linesAbove,
  linesBelow,
  relativeSize,
  rowOf,
  similarSize,
} from '../text/layout/page.js';
import {findSpans, inProse, lineAfter, spanAt} from '../text/layout/spans.js';
import {EVERY, WORDS} from '../wording/index.js';
import {fold} from '../wording/phrases.js';
import {CEILING, rank} from './choose.js';
import {isIdentity, kindOf} from './kind.js';
import {labelSigns} from './labels/labels.js';
import {tidyText} from './tidyText.js';

const MAX_WORDS = 14;
// From these points, a whole heading on the first page is sure.
const CONFIRMING = 70;
// In multiples of the page's usual text height.
const MAX_LINE_GAP = 0.8;
const PROMINENT_SIZE = 1.35;
const LARGEST_TELLING_SIZE = 2.2;

const CLAUSE_LIST_OR_LABEL =
  /(,.*){3}|^\p{Ll}|^\d+[.)] |:(?!\d)|(#| N[oO0°º]\.?)$|( \S+){3}(?<!\p{Lu}{2})\.$/u;
// "Permit No. 41", "Invoice INV-20417".
const TRAILING_NUMBER =
  /[ :-]+((n[o0°r]|number|n[uú]m(ero)?)\b[ .:]*([a-z]{1,4} )?\S*\d.*|# ?\S*\d.*|[a-z/-]*\d[\w/.-]{4,})$/i;
const SUBJECT = new RegExp(
  `(?<=^${WORDS.subjectLead.source} ?[:.][ :-]*)[a-z].{5,300}?(?=[ -]*(${WORDS.subjectTail.source})?[ .]*$)`,
  'gm',
);
const ZONE_TITLES = {passport: 'Passport', visa: 'Visa', card: 'Identity card'};

/** The candidates for the title: headings that name a kind of document or what it grants, and a letter's subject. */
export function titleCandidates(pages, zone) {
  const candidates = pages.flatMap(page => [
    ...page.lines
      .filter(line => namesDocument(page, line))
      .map(line => heading(page, line, headingSigns(page, line))),
    ...page.lines
      .filter(namesGrant)
      .map(line => heading(page, line, {grant: true})),
    ...findSpans(page, SUBJECT).map(span => fromText(span, 'subject')),
    ...findSpans(page, EVERY.selfNaming).map(span =>
      fromText(span, 'selfNaming'),
    ),
    ...identityTitles(page, zone),
  ]);
  const implied = zone
    ? [{...fromText(zone, 'kindOfZone'), value: ZONE_TITLES[zone.kind]}]
    : [];
  return rank('title', [...candidates, ...implied]).map(candidate => ({
    ...candidate,
    isConfirmed:
      candidate.signs.noun &&
      candidate.points >= CONFIRMING &&
      !candidate.signs.laterPage,
  }));
}

/** For a document of a kind that no table knows: its largest heading. */
export function prominentHeadings(page) {
  const candidates = page.lines
    .filter(
      line =>
        line.box.top < page.height / 2 &&
        isPlainHeading(line) &&
        isProminent(page, line),
    )
    .sort((a, b) => relativeSize(page, b) - relativeSize(page, a))
    .map(line => heading(page, line, {prominent: true}))
    .filter(({span}) => span.certainty > 0.9);
  return rank('title', candidates);
}

/** An identity paper names itself among other words and languages. A receipt's "VISA" is a payment card. */
function identityTitles(page, zone) {
  const isPersonal = zone || WORDS.personalDetail.test(page.folded);
  return findSpans(page, EVERY.identityNoun)
    .filter(
      span =>
        !inProse(span) &&
        !WORDS.numberWord.test(lineAfter(span)) &&
        !WORDS.notATitle.test(span.line.folded),
    )
    .filter(({text}) =>
      zone ? kindOf(text) === zone.kind : isPersonal || kindOf(text) !== 'visa',
    )
    .map(span => {
      const candidate = fromText(
        span,
        zone?.page === page ? 'nounByZone' : 'identityNoun',
      );
      return {
        ...candidate,
        signs: {...candidate.signs, ...placeSigns(page, span.line)},
      };
    });
}

function fromText(span, cue) {
  const signs = labelSigns({cue, page: span.page});
  return {value: tidyText(wordingOf(span)), span, signs, lines: [span.line]};
}

/** A heading's words, without the document's number after them. */
function wordingOf({text}) {
  return /\bISO\b/.test(text) ? text : text.replace(TRAILING_NUMBER, '');
}

function namesDocument(page, line) {
  const text = wordingOf(line);
  const kind = kindOf(text);
  if (!kind || isIdentity(kind) || line.words.length > MAX_WORDS) {
    return false;
  }
  const isSentence =
    inProse({page, line}) &&
    !isProminent(page, line) &&
    !(line.isProse && isInCapitals(line) && kindOf(line.words[0].text));
  return (
    !isSentence &&
    !CLAUSE_LIST_OR_LABEL.test(text) &&
    !WORDS.notATitle.test(fold(text))
  );
}

function namesGrant(line) {
  return (
    WORDS.standard.test(line.folded) ||
    (WORDS.standing.test(line.folded) &&
      isInCapitals(line) &&
      isPlainHeading(line))
  );
}

/** A title is large, near the top, and often in capitals. */
function placeSigns(page, line) {
  return {
    size: Math.min(relativeSize(page, line), LARGEST_TELLING_SIZE),
    depth: line.box.top / page.height,
    capitals: isInCapitals(line),
  };
}

function headingSigns(page, line) {
  // A heading that opens or closes with its noun is a title, whatever else it names.
  const isFramed = [0, -1].some(index => kindOf(line.words.at(index).text));
  return {
    ...placeSigns(page, line),
    noun: true,
    namesOrganisation: namesOrganisation(line) && !isFramed,
    labelsNumber:
      TRAILING_NUMBER.test(line.text) &&
      (!isProminent(page, line) || line.text.includes(':')),
    otherScript: !/[a-z]/.test(line.folded),
  };
}

const isProminent = (page, line) => relativeSize(page, line) > PROMINENT_SIZE;
const isInCapitals = ({text}) => /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
const namesOrganisation = ({folded}) => WORDS.organisation.test(folded);

function isPlainHeading(line) {
  return (
    /^[\p{L}\p{M} ,&'’()/-]{4,}$/u.test(line.text) &&
    !namesOrganisation(line) &&
    !WORDS.notATitle.test(line.folded) &&
    !WORDS.sentenceWord.test(line.folded)
  );
}

function heading(page, line, signs) {
  const [over] = linesAbove(page, line.box, MAX_LINE_GAP);
  const next = lineAfterHeading(page, line);
  const lines = compact([
    over && isPlainHeading(over) && wraps(page, over, line) && over,
    line,
    next && isPlainHeading(next) && wraps(page, line, next) && next,
  ]);
  const spans = lines.map(({start, end}) => spanAt(page, start, end));
  const certainty = Math.min(...spans.map(span => span.certainty));
  const value = tidyText(lines.map(wordingOf).join(' '));
  // "Certificate" alone, or lines that we joined, may not be the whole title or only it.
  const isWhole =
    lines.length === 1 &&
    !/\d/.test(value) &&
    ![over, next].some(other => other && isSetAlike(line, other)) &&
    (value.includes(' ') || kindOf(value) === 'bill');
  return {
    value,
    span: {page, box: enclose(spans.map(span => span.box)), certainty},
    signs: {...labelSigns({page}), ...signs},
    lines,
    ceiling: isWhole ? CEILING.high : CEILING.medium,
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
  return beside && WORDS.endsOpen.test(line.folded)
    ? beside
    : linesBelow(page, line.box, MAX_LINE_GAP)[0];
}

function wraps(page, upper, lower) {
  const isFull = relativeSize(page, upper) > 1.2 || upper.words.length > 5;
  return (
    WORDS.endsOpen.test(upper.folded) ||
    WORDS.startsOpen.test(lower.folded) ||
    (isFull &&
      isSetAlike(upper, lower) &&
      kindOf(upper.text) !== kindOf(lower.text))
  );
}
