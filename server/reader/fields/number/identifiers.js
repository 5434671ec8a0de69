import {findSpans, lineAfter, textWithout} from '../../text/layout/spans.js';
import {phrasesOf, WORDS} from '../../wording/index.js';
import {essenceOf} from '../../wording/phrases.js';
import {DATE_LABELS} from '../dates/meanings.js';
import {findPlainDates} from '../dates/spellings.js';
import {KINDS} from '../kind.js';
import {attachLabels, findLabels, labelTable} from '../labels/labels.js';

/** The phrases of `numberOf`, with the nouns of these lists in place of its @. */
function numberOf(...nouns) {
  const choices = `(${nouns.flatMap(phrasesOf).join('|')})`;
  return phrasesOf('numberOf').map(phrase =>
    phrase.replace('@', () => choices),
  );
}

// A row whose meaning is a kind of document labels the number of that kind.
const LABELS = [
  {cardNumberLabel: {meaning: 'card', onCard: true}},
  ...KINDS.map(kind => ({
    kindLabel: {
      meaning: kind,
      phrases: numberOf(`${kind}Short`, `${kind}Noun`),
    },
    kindHeading: {
      meaning: kind,
      isVague: true,
      phrases: phrasesOf(`${kind}Noun`),
    },
  })),
  {
    referenceLabel: {
      isVague: true,
      phrases: [...numberOf('referenceNoun'), ...phrasesOf('referenceLabel')],
    },
    bareNumberLabel: {isVague: true, alone: true},
    applicationLabel: {isVague: true, phrases: numberOf('applicationNoun')},
    unnamedNumberLabel: {isVague: true},
    companyIdLabel: {meaning: 'companyId', phrases: numberOf('companyIdNoun')},
    taxIdLabel: {
      meaning: 'taxId',
      phrases: [...numberOf('taxIdNoun'), ...phrasesOf('taxIdLabel')],
    },
    otherNumberLabel: {
      phrases: [
        ...numberOf('otherNumberNoun'),
        ...phrasesOf('otherNumberLabel'),
      ],
    },
  },
].flatMap(labelTable);

const MIN_LENGTH = 3;
const MAX_LENGTH = 40;

// Pieces that hold a digit, joined by marks or single spaces, with short runs of
// capitals before, among or after them: "TL-2025/0048", "EMS 551208", "41 CPP 2200".
const PIECE =
  '(?:[\\p{L}\\d]{1,20}(?:[._]| ?[/–-] ?)){0,8}?\\p{L}{0,12}\\d[\\p{L}\\d]*(?:[._/&–-](?!\\p{Lu}\\p{Ll}+ )[\\p{L}\\d]+|\\([\\p{L}\\d]+\\)(?=[/-]))*';
const PREFIX = '(?:\\p{Lu}{1,4} ){0,2}';
const JOINT = '(?: | ?[/–-] ?|\\. (?=[\\d.]+\\n))';
const SUFFIX = '(?:[ /–-]{1,3}\\p{Lu}{1,3}(?=\\n))?';
const IDENTIFIER = new RegExp(
  `(?<![\\p{L}\\d])${PREFIX}${PIECE}(?:${JOINT}(?!Rev)${PREFIX}${PIECE}(?![\\d:])){0,5}${SUFFIX}`,
  'gu',
);
const SUM_OF_MONEY =
  /^(\d{1,3}([,.]\d{3})+|\d{1,3})[.,]\d\d$|^\d+[.,]00$|\.\d\d\/[a-z]+$/;
const CODE_GOES_ON = /^[/-][A-Z/-]*\d/;
const CODE_LEADS_IN = /(\d[/-]|[A-Z]-)$/;

/** What could be a number of any kind on a page, each with the meaning that its label gives it. */
export function findIdentifiers(page, options) {
  const labels = findLabels(page, LABELS, options).filter(isOutsideIdentifier);
  const dateParts = [
    ...findLabels(page, DATE_LABELS, options).filter(
      label => label.text.length > 3 || label.onCard,
    ),
    ...findPlainDates(page),
  ].filter(isOutsideIdentifier);
  const identifiers = findSpans(
    page,
    IDENTIFIER,
    textWithout(page, [...labels, ...dateParts]),
  )
    .map(span => ({...span, essence: essenceOf(span.text)}))
    .filter(isPlausible);
  return attachLabels(identifiers, labels);
}

/** "REG" in "REG-2041" is no label. */
function isOutsideIdentifier({page, start, end, text}) {
  return (
    (text.includes(' ') ||
      !CODE_GOES_ON.test(page.text.slice(end, end + 12))) &&
    !CODE_LEADS_IN.test(page.text.slice(Math.max(0, start - 2), start))
  );
}

function isPlausible(span) {
  const {text, folded, essence} = span;
  return (
    essence.length >= MIN_LENGTH &&
    essence.length <= MAX_LENGTH &&
    /\d.*\d/.test(text) &&
    !WORDS.standard.test(folded) &&
    !SUM_OF_MONEY.test(text) &&
    !/^,\d\d\b/.test(lineAfter(span))
  );
}
