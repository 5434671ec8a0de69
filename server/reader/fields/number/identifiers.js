import {heightOf, sharedHeight, sharedWidth} from '../../layout/boxes.js';
import {
  findSpans,
  inProse,
  lineAfter,
  textWithout,
} from '../../layout/spans.js';
import {DATE_LABELS} from '../../wording/dateLabels.js';
import {NUMBER_LABELS, STANDARD} from '../../wording/numberLabels.js';
import {essenceOf} from '../essence.js';
import {findDates} from '../dates/spellings.js';
import {attachLabels, findLabels} from '../labels.js';

const MIN_LENGTH = 3;
const MAX_LENGTH = 40;

const CLEAR_LABEL = 0.92;
const NEARBY_SCORE = 0.58;
// In text heights.
const NEARBY = 4;

// Pieces that hold a digit, joined by marks or single spaces, with short runs of
// capitals before, among or after them: "TL-2025/0048", "EMS 551208", "41 CPP 2200".
const PIECE =
  '(?:[\\p{L}\\d]{1,20}(?:[._]| ?[/–-] ?)){0,8}?\\p{L}{0,12}\\d[\\p{L}\\d]*(?:[._/–-](?!\\p{Lu}\\p{Ll}+ )[\\p{L}\\d]+|\\([\\p{L}\\d]+\\)(?=[/-]))*';
const PREFIX = '(?:\\p{Lu}{1,4} ){0,2}';
const JOINT = '(?: | ?[/–-] ?|\\. (?=[\\d.]+\\n))';
const SUFFIX = '(?:[ /–-]{1,3}\\p{Lu}{1,3}(?=\\n))?';
const IDENTIFIER = new RegExp(
  `(?<![\\p{L}\\d])${PREFIX}${PIECE}(?:${JOINT}(?!Rev)${PREFIX}${PIECE}(?![\\d:])){0,5}${SUFFIX}`,
  'gu',
);

const SUM_OF_MONEY =
  /^(\d{1,3}([,.]\d{3})+|\d{1,3})[.,]\d\d$|^\d+[.,]00$|\.\d\d\/[a-z]+$/;

/** What could be a number of any kind on a page, each with the meaning that its label gives it. */
export function findIdentifiers(page) {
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
  const identifiers = findSpans(page, IDENTIFIER, text)
    .map(span => ({...span, essence: essenceOf(span.text)}))
    .filter(isPlausible);
  const labelled = attachLabels(identifiers, labels);
  const spare = labels.filter(
    label => !labelled.some(span => span.label === label),
  );
  return labelled.map(span =>
    span.label ? span : withNearbyLabel(span, spare),
  );
}

/** A form filled in by a printer may set a number well off its label, which then has no other. */
function withNearbyLabel(span, spareLabels) {
  const label = spareLabels.find(
    other =>
      other.strength >= CLEAR_LABEL &&
      !inProse(other) &&
      -sharedWidth(other.box, span.box) < NEARBY * heightOf(other.box) &&
      -sharedHeight(other.box, span.box) < NEARBY * heightOf(other.box),
  );
  return label && lineAfter(span) === '' && span.line.words.length <= 2
    ? {...span, label, meaning: label.meaning, score: NEARBY_SCORE}
    : span;
}

/** "REG" in "REG-2041" is no label. */
function isOutsideIdentifier({page, start, end, text}) {
  return (
    (text.includes(' ') ||
      !/^[/-][A-Z/-]*\d/.test(page.text.slice(end, end + 12))) &&
    !/(\d[/-]|[A-Z]-)$/.test(page.text.slice(Math.max(0, start - 2), start))
  );
}

function isPlausible(span) {
  const {text} = span;
  const {length} = span.essence;
  return (
    length >= MIN_LENGTH &&
    length <= MAX_LENGTH &&
    /\d.*\d/.test(text) &&
    !STANDARD.test(text) &&
    !SUM_OF_MONEY.test(text) &&
    !/^,\d\d\b/.test(lineAfter(span))
  );
}
