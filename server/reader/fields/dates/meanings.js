import {linesBelow, rowOf} from '../../text/layout/page.js';
import {
  lineAfter,
  sentenceAfter,
  sentenceBefore,
} from '../../text/layout/spans.js';
import {WORDS} from '../../wording/index.js';
import {isIdentity} from '../kind.js';
import {attachLabels, findLabels, labelTable} from '../labels/labels.js';
import {contextOf, isAboutValidity, withMeaning} from './context.js';
import {withHijriDates} from './hijri.js';
import {hasOtherSubject} from './ownership.js';
import {withRanges} from './ranges.js';
import {findDates, settled} from './spellings.js';

// A row marked `needsSubject` counts in a sentence only if that is about validity.
// One marked `isOwnSubject` holds a word that would elsewhere show another subject.
export const DATE_LABELS = labelTable({
  cardExpiryLabel: {meaning: 'expiry', onCard: true},
  cardIssueLabel: {meaning: 'issue', onCard: true},
  cardBirthLabel: {meaning: 'birth', onCard: true, isVague: true},
  extensionLabel: {meaning: 'expiry'},
  expiryLabel: {meaning: 'expiry'},
  renewalLabel: {meaning: 'expiry'},
  bareExpiryLabel: {meaning: 'expiry', isVague: true, alone: true},
  endLabel: {meaning: 'expiry', isVague: true},
  auditDueLabel: {meaning: 'expiry', isVague: true, isOwnSubject: true},
  untilLabel: {meaning: 'expiry', needsSubject: true},
  toLabel: {meaning: 'to', isVague: true, alone: true},
  fromLabel: {meaning: 'from', isVague: true},
  issueLabel: {meaning: 'issue'},
  grantLabel: {meaning: 'issue'},
  startLabel: {meaning: 'start'},
  recordLabel: {meaning: 'issue', isVague: true},
  dateLabel: {meaning: 'issue', isVague: true, alone: true},
  firstIssueLabel: {meaning: 'firstIssue'},
  dueLabel: {meaning: 'due'},
  birthLabel: {meaning: 'birth'},
  otherDateLabel: {meaning: 'other'},
});

const NO_DATE = new RegExp(`^\\W*${WORDS.noDate.source}`);
const DEFINITION_OPENING = /^,? ?\((\w{2,3} )?"?/;

/** A paper's dates, each with the `meaning` that its surroundings give it and the `cue` that shows it. */
export function findMeaningfulDates(paper) {
  const dates = paper.pages.flatMap(page => datesOn(page, paper));
  return paper.zone ? withZone(dates, paper.zone) : dates;
}

function datesOn(page, {heading, kind}) {
  const found = withHijriDates(findDates(page), page);
  if (found.length === 0) {
    return [];
  }
  const isCard = isIdentity(kind);
  const labels = findLabels(page, DATE_LABELS, {isCard}).filter(
    label => !hasNoDate(label),
  );
  const dates = attachLabels(found, labels)
    .filter(date => date.clarity !== 'bare' || isCard || date.isLoose === false)
    .map(date => withDefinedName(date, labels))
    // A card has no room to date anything but itself.
    .map(date =>
      isCard && kind !== 'visa' ? date : checkSubject(date, heading),
    );
  return withRanges(dates).map(withEnding);
}

/** "Expiry date: none" must not borrow a neighbour's date. */
function hasNoDate(label) {
  const {page, box} = label;
  const beside = rowOf(page, box).find(line => line.box.left > box.right);
  const [under] = linesBelow(page, box, 2);
  const entries = [lineAfter(label), beside?.folded ?? '', under?.folded ?? ''];
  const entry = entries.find(text => /\d/.test(text) || NO_DATE.test(text));
  return NO_DATE.test(entry ?? '');
}

/** Contracts name a date after giving it: 1 May 2025 (the "Effective Date"). */
function withDefinedName(date, labels) {
  const [opening] = sentenceAfter(date).match(DEFINITION_OPENING) ?? [];
  const label = labels.find(({start}) => start === date.end + opening?.length);
  return label
    ? {...withMeaning(date, label.meaning, `${label.meaning}Defined`), label}
    : date;
}

/** Takes the meaning from a date whose label is about something else. */
function checkSubject(date, heading) {
  if (date.label && hasOtherSubject(date, heading)) {
    return withMeaning(date, 'other');
  }
  return date.label?.needsSubject && !isAboutValidity(contextOf(date.label))
    ? withMeaning(date, 'to')
    : date;
}

/** "This licence shall end on the earlier of (a)" leads to an expiry, though no label adjoins it. */
function withEnding(date) {
  const lead = sentenceBefore(date);
  const isEnd =
    [undefined, 'to'].includes(date.meaning) &&
    WORDS.ending.test(lead.match(/\D{0,75}$/)[0]) &&
    isAboutValidity(lead) &&
    !WORDS.otherSubject.test(lead.replace(WORDS.condition, ''));
  return isEnd ? withMeaning(date, 'expiry', 'ending') : date;
}

/** A zone tells which printed dates are the expiry and the birth, and stands in for an expiry that is not printed. */
function withZone(found, zone) {
  const printed = found.filter(({line}) => !zone.lines.includes(line));
  const dates = printed.map(date => {
    for (const meaning of ['expiry', 'birth']) {
      // The zone has no centuries.
      const value = [date.dayFirst, date.monthFirst].find(
        day => day.slice(2) === zone[meaning]?.slice(2),
      );
      if (value) {
        return {
          ...withMeaning(settled(date, value), meaning, `${meaning}InZone`),
          certainty: 1,
          clarity: 'plain',
        };
      }
    }
    return date;
  });
  if (!zone.expiry || dates.some(date => date.cue === 'expiryInZone')) {
    return dates;
  }
  const own = {...settled(zone, zone.expiry), clarity: 'plain', isZone: true};
  return [...dates, withMeaning(own, 'expiry', 'expiryInZone')];
}
