import {findSpans, lineAfter, textWithout} from '../layout/spans.js';
import {DATE_LABELS} from '../wording/dateLabels.js';
import {NUMBER_LABELS, STANDARD} from '../wording/numberLabels.js';
import {essenceOf} from './essence.js';
import {findDates} from './dates/spellings.js';
import {attachLabels, findLabels} from './labels.js';

const MIN_LENGTH = 3;
const MAX_LENGTH = 40;

// Pieces that hold a digit, joined by marks or single spaces, with short runs of
// capitals before, among or after them: "TL-2025/0048", "EMS 551208", "41 CPP 2200".
const PIECE =
  '(?:[\\p{L}\\d]{1,20}(?:[._]| ?[/–-] ?)){0,8}?\\p{L}{0,12}\\d[\\p{L}\\d]*(?:[._/–-](?!\\p{Lu}\\p{Ll}+ )[\\p{L}\\d]+)*';
const PREFIX = '(?:\\p{Lu}{1,4} ){0,2}';
const JOINT = '(?: | ?[/–-] ?|\\. (?=[\\d.]+\\n))';
const SUFFIX = '(?: ?[/–-]? \\p{Lu}{1,3}(?=\\n))?';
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
  const identifiers = findSpans(page, IDENTIFIER, text).filter(isPlausible);
  return attachLabels(identifiers, labels);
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
  const {length} = essenceOf(text);
  return (
    length >= MIN_LENGTH &&
    length <= MAX_LENGTH &&
    /\d.*\d/.test(text) &&
    !STANDARD.test(text) &&
    !SUM_OF_MONEY.test(text) &&
    !/^,\d\d\b/.test(lineAfter(span))
  );
}
