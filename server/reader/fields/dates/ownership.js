// A document dates many things besides itself. This tells its own expiry from theirs.
import {acrossPage, linesAbove, rowOf} from '../../layout/page.js';
import {inProse, lineBefore, sentenceBefore} from '../../layout/spans.js';
import {LEGAL_FORM} from '../../wording/parties.js';
import {
  CONDITION,
  OTHER_ENTRY,
  OTHER_SUBJECT,
  OUTGOING,
  OWN_SENTENCE,
  OWN_SUBJECT,
  PAYMENT_DAY,
  RENEWABLE_GOODS,
  RENEWAL_OPTION,
} from '../../wording/subjects.js';
import {
  CONTRACTS_OWN_TERM,
  DURING_TERM,
  NAMED_TERM,
} from '../../wording/terms.js';
import {extraWords} from '../gaps.js';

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
    side === 'below' ? '' : tail.replace(CONDITION, ''),
  ].join('');
  const [subject] = wording.match(OTHER_SUBJECT) ?? [];
  return (
    (subject !== undefined && !heading.includes(subject)) ||
    (label.meaning === 'expiry' &&
      isInOtherEntry(label) &&
      !OTHER_ENTRY.test(heading))
  );
}

/** The words that lead into a label, back to an earlier value, name or translation. */
function leadOf(label) {
  const lead = inProse(label) ? sentenceBefore(label) : lineBefore(label);
  return lead
    .split(/\d{4}|[,/]/)
    .at(-1)
    .split(LEGAL_FORM)
    .at(-1)
    .replace(CONDITION, '')
    .slice(-SUBJECT_REACH);
}

function isInOtherEntry(label) {
  const {page, box} = label;
  const over = linesAbove(page, acrossPage(page, box), 1);
  return [...rowOf(page, box), ...over].some(
    line =>
      (line === label.line || !line.isProse) && OTHER_ENTRY.test(line.folded),
  );
}

/** Whether an end, printed or counted, could be the document's own. */
export function mayBeOwnEnd(span, kind) {
  if (kind === 'bill') {
    return endsWhatWasBought(span);
  }
  return (
    !RENEWAL_OPTION.test(sentenceBefore(span)) &&
    !(kind === 'contract' && isSideClause(span))
  );
}

/** A receipt may itself be a year's licence, or say when one ends. */
function endsWhatWasBought({page, label, lacksDay, range}) {
  return (
    !lacksDay &&
    RENEWABLE_GOODS.test(page.folded) &&
    (range ? range.isLong : label && !PAYMENT_DAY.test(label.folded))
  );
}

function isSideClause(span) {
  const {label, range, page} = span;
  const wording = [
    sentenceBefore(span) + span.folded,
    label?.folded,
    range?.heading,
  ]
    .join(' ')
    .replace(DURING_TERM, '');
  const isSummaryEntry =
    !inProse(span) &&
    (range ? range.heading && page.number <= SUMMARY_PAGES : label);
  return !isSummaryEntry && !CONTRACTS_OWN_TERM.test(wording);
}

/** Whether nothing about a printed expiry suggests that it is another's. */
export function isSurelyOwnEnd(date, {kind, heading}) {
  const isBuried =
    kind === 'contract' &&
    date.page.number > SUMMARY_PAGES &&
    !NAMED_TERM.test(sentenceBefore(date));
  if (kind === 'bill' || isBuried || OUTGOING.test(sentenceBefore(date))) {
    return false;
  }
  if (date.range || !date.label) {
    return true;
  }
  const strangers = extraWords(
    leadOf(date.label).replace(OWN_SUBJECT, ' '),
  ).filter(word => /^[a-z]{4}/.test(word) && !heading.includes(word));
  return (
    strangers.length === 0 ||
    (inProse(date) && OWN_SENTENCE.test(sentenceBefore(date)))
  );
}
