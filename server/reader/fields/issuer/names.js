import {enclose} from '../../text/layout/boxes.js';
import {linesAbove, similarSize} from '../../text/layout/page.js';
import {
  findSpans,
  lineAfter,
  lineBefore,
  textWithout,
} from '../../text/layout/spans.js';
import {isLegible} from '../../text/layout/words.js';
import {EVERY, phrasesOf, WORDS} from '../../wording/index.js';
import {kindOf} from '../kind.js';
import {attachLabels, findLabels, labelTable} from '../labels/labels.js';
import {followsItsLabel} from '../labels/placement.js';

const LABELS = labelTable({
  cardIssuerLabel: {meaning: 'issuer', onCard: true, isVague: true},
  issuerLabel: {meaning: 'issuer'},
  issuerField: {meaning: 'issuer', alone: true},
  issuerHintField: {meaning: 'issuer', isVague: true, alone: true},
  issuerHintLabel: {meaning: 'issuer', isVague: true},
  holderLabel: {meaning: 'holder'},
  holderField: {meaning: 'holder', alone: true},
  thirdPartyLabel: {meaning: 'other'},
  thirdPartyField: {meaning: 'other', alone: true},
});

const [ABBREVIATIONS, SUFFIXES, SMALL_WORDS, AND] = [
  'abbreviation',
  'nameSuffix',
  'smallWord',
  'and',
].map(name => phrasesOf(name).join('|'));
const LAST_LINK = `${AND}|${AND.toUpperCase()}|&`;

// Capitalised words with the small words between them. A full stop ends a name
// unless it closes an abbreviation, and a comma does unless a suffix or the
// end of a list ("Trade, Industry and Tourism") follows.
const SHORTENED = `(?:(?:${ABBREVIATIONS}|${ABBREVIATIONS.toUpperCase()}|\\p{L})\\.)+\\p{L}*`;
const WORD = `\\(?(?:${SHORTENED}|[\\p{Lu}\\p{Script=Arabic}][\\p{L}\\p{M}\\d'’&/-]*)\\)?`;
const LIST_END = `\\p{Lu}\\p{L}+ (?:${LAST_LINK}) \\p{Lu}`;
const NEXT_PARTY = `(?<=\\b(?:${SUFFIXES})\\.?) (?:${LAST_LINK}) `;
const LINK = `(?!${NEXT_PARTY})(?: (?!The )(?:(?:${SMALL_WORDS}|&) ){0,2}|, ?(?=(?:${SUFFIXES})\\b|${LIST_END}))`;
const NAME = new RegExp(
  `(?<![\\p{L}\\d@.(])(?:^\\d{1,3} )?(?![(\\p{Ll}])${WORD}(?:${LINK}${WORD}){0,13}(?: plc\\b)?`,
  'gmu',
);

const LOWER_CASE_LOGO = /^(?!.*\.(?:com|gov|org)\b)\p{Ll}[\p{L} .]{2,40}$/gmu;
const MAX_WORDS_IN_LOGO_ROW = 3;

/** The proper names on a page, each with the meaning that its label gives it. */
export function findNames(page, options) {
  const labels = findLabels(page, LABELS, options).filter(
    label => !label.alone || isFormLabel(label),
  );
  const found = findSpans(page, NAME, textWithout(page, labels)).filter(
    name =>
      name.text.length > 2 &&
      !/^\S*\d{3}\S*$/.test(name.text) &&
      !isOtherLabel(name),
  );
  const names = attachLabels(found, labels).map(name =>
    followsItsLabel(name) ? name : {...name, meaning: undefined},
  );
  const whole = joinWrapped(names);
  return [
    ...whole,
    ...stackedWords(whole),
    ...findSpans(page, LOWER_CASE_LOGO, page.text).filter(isLegible),
  ];
}

/** The words that tell a name from others: "Insurance Company Ltd" has none. */
export function distinctiveWords(name) {
  return (
    name.folded.replace(EVERY.genericName, '').match(/\p{L}[\p{L}.&]+/gu) ?? []
  );
}

/** Whether a name is all that its line says, but for a number or a translation. */
export function fillsLine(name) {
  return !/[a-z]{3}/.test(lineBefore(name) + lineAfter(name));
}

/** The next column's label, such as "Invoice date", is capitalised too. */
function isOtherLabel(name) {
  return (
    name.line.words.length <= 3 &&
    !WORDS.legalForm.test(name.folded) &&
    (/[:#]$/.test(name.line.text) || WORDS.notAName.test(name.folded))
  );
}

function isFormLabel(label) {
  return (
    !/[a-z]{2}/.test(lineBefore(label)) &&
    /^ ?(:|\/|[^a-z]*$)/.test(lineAfter(label))
  );
}

function joinWrapped(names) {
  const joined = [];
  for (const name of names) {
    const [over] = linesAbove(name.page, name.line.box, 1);
    const index = joined.findIndex(
      first => first.lastLine === over && wrapsInto(first, name),
    );
    if (index === -1) {
      joined.push(name);
    } else {
      joined[index] = join(joined[index], name);
    }
  }
  return joined;
}

/** A long name leaves "Trading Ltd" or "and Industry" on a line of its own. */
function wrapsInto(first, second) {
  const isPlain = name =>
    !name.line.isProse &&
    !WORDS.notAName.test(name.folded) &&
    !kindOf(name.text) &&
    !name.line.text.includes(':');
  if (
    !isPlain(first) ||
    !isPlain(second) ||
    !similarSize(first.lastLine, second.line)
  ) {
    return false;
  }
  if (
    WORDS.endsOpen.test(first.lastLine.folded) ||
    WORDS.startsOpen.test(second.line.folded)
  ) {
    return true;
  }
  const inCapitals = !/\p{Ll}/u.test(first.text + second.text);
  const maxWords =
    inCapitals &&
    WORDS.legalForm.test(second.folded) &&
    first.page.lines.indexOf(first.line) < 3
      ? 1
      : 0;
  return (
    fillsLine(first) &&
    fillsLine(second) &&
    !WORDS.legalForm.test(first.folded) &&
    distinctiveWords(second).length <= maxWords
  );
}

/** A logo or a crest may set a name a word or two to a row. */
function stackedWords(names) {
  const rows = names.filter(
    name =>
      name.text === name.line.text &&
      !kindOf(name.text) &&
      name.line.words.length <= MAX_WORDS_IN_LOGO_ROW,
  );
  return rows.flatMap(lower => {
    const [over] = linesAbove(lower.page, lower.box, 1);
    const upper = rows.find(row => row.line === over);
    return upper &&
      similarSize(upper, lower, 1.6) &&
      ![upper, lower].some(row => WORDS.joiningWord.test(row.folded))
      ? {...join(upper, lower), isStacked: true}
      : [];
  });
}

function join(first, second) {
  const {page} = first;
  const rest = text =>
    `${text.slice(first.end, first.lastLine.end)} ${text.slice(second.line.start, second.end)}`;
  return {
    ...first,
    text: first.text + rest(page.text),
    folded: first.folded + rest(page.folded),
    end: second.end,
    lastLine: second.lastLine,
    box: enclose([first.box, second.box]),
    certainty: Math.min(first.certainty, second.certainty),
  };
}
