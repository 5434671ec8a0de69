// A document dates many things besides itself. This tells its own expiry from theirs.
import {acrossPage, linesAbove, rowOf} from '../../text/layout/page.js';
import {inProse, lineBefore, sentenceBefore} from '../../text/layout/spans.js';
import {EVERY, WORDS} from '../../wording/index.js';
import {isIdentity} from '../kind.js';
import {extraWords} from '../labels/gaps.js';

// In characters before a label.
const SUBJECT_REACH = 32;

// A contract's later tables are schedules, with periods of their own.
const SUMMARY_PAGES = 2;

/** Whether the words round a date's label name something else. `heading` is the folded title. */
export function hasOtherSubject(date, heading) {
  const {label, line, start, side} = date;
  const tail = label.page.folded.slice(
    label.end,
    label.line === line ? start : label.line.end,
  );
  const wording = [
    leadOf(label),
    label.isOwnSubject ? '' : label.folded,
    side === 'below' ? '' : tail.replace(WORDS.condition, ''),
  ].join('');
  const [subject] = wording.match(WORDS.otherSubject) ?? [];
  return (
    (subject !== undefined && !heading.includes(subject)) ||
    (['expiry', 'due'].includes(label.meaning) &&
      isInOtherEntry(label) &&
      !WORDS.otherEntry.test(heading))
  );
}

/** The words that lead into a label, back to an earlier value, name or translation. */
function leadOf(label) {
  const lead = inProse(label) ? sentenceBefore(label) : lineBefore(label);
  return lead
    .split(/\d{4}|[,/]/)
    .at(-1)
    .split(WORDS.legalForm)
    .at(-1)
    .replace(WORDS.condition, '')
    .slice(-SUBJECT_REACH);
}

function isInOtherEntry(label) {
  const {page, box} = label;
  const isNear = (wording, reach) =>
    [...rowOf(page, box), ...linesAbove(page, acrossPage(page, box), reach)]
      .filter(line => line === label.line || !line.isProse)
      .some(line => wording.test(line.folded));
  return isNear(WORDS.otherEntry, 1) || isNear(WORDS.referenceEquipment, 4);
}

/** The signs that an end, printed or counted, is not the document's own. */
export function ownershipSigns(span, {kind, heading}) {
  const lead = sentenceBefore(span);
  const isContract = kind === 'contract';
  const isPrinted = !span.term;
  return {
    onBill: kind === 'bill',
    dayToPay: kind === 'bill' && !endsWhatWasBought(span),
    renewalOption: WORDS.renewalOption.test(lead),
    sideClause: isContract && isSideClause(span),
    buried:
      isPrinted &&
      isContract &&
      span.page.number > SUMMARY_PAGES &&
      !WORDS.namedTerm.test(lead),
    outgoing: isPrinted && WORDS.outgoing.test(lead),
    unknownSubject: !isIdentity(kind) && hasUnknownSubject(span, heading),
  };
}

/** A receipt may itself be a year's licence, or say when one ends. */
function endsWhatWasBought({page, label, clarity, range}) {
  return (
    clarity !== 'dayless' &&
    WORDS.renewableGoods.test(page.folded) &&
    (range ? range.isLong : label && !WORDS.paymentDay.test(label.folded))
  );
}

function isSideClause(span) {
  const {label, range, page} = span;
  const wording = [
    span.lead ?? sentenceBefore(span),
    label?.folded,
    range?.heading,
  ]
    .join(' ')
    .replace(EVERY.duringTerm, '');
  const isSummaryEntry =
    !inProse(span) &&
    (range ? range.heading && page.number <= SUMMARY_PAGES : label);
  return !isSummaryEntry && !WORDS.contractsOwnTerm.test(wording);
}

/** "Load test expires" may date the document, or only a part of what it covers. */
function hasUnknownSubject(date, heading) {
  const isOwn = inProse(date) && WORDS.ownSentence.test(sentenceBefore(date));
  if (isOwn || date.range || !date.label) {
    return false;
  }
  return extraWords(leadOf(date.label).replace(EVERY.ownSubject, ' ')).some(
    word => /^[a-z]{4}/.test(word) && !heading.includes(word),
  );
}
