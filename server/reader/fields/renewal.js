// How a contract goes on by itself, and how long before its end it must be stopped.
import {
  findSpans,
  leadingLines,
  sentenceAfter,
  sentenceBefore,
} from '../text/layout/spans.js';
import {EVERY, WORDS} from '../wording/index.js';
import {isCredible, rank} from './choose.js';

// In characters.
const NOTICE_REACH = 160;
const ADJOINING = 45;
const MAX_NOTICE = {months: 24, days: 730};

/** The candidates for `autoRenewMonths`, and for whichever of `noticeDays` and `noticeMonths` is likelier. */
export function renewalCandidates({durations, pages, kind}, expiries) {
  const canRenew = ['contract', 'policy', 'membership', undefined].includes(
    kind,
  );
  const notices = rank(
    'notice',
    canRenew ? durations.flatMap(span => asNotice(span, kind)) : [],
  );
  const inUnit = unit =>
    notices[0]?.span.term[unit]
      ? notices.filter(({span}) => span.term[unit])
      : [];
  const ownTerm = expiries.find(({signs}) => signs.namedTerm || signs.term)
    ?.span.term;
  const lengths = durations.filter(
    span => !notices.some(notice => notice.span === span && isCredible(notice)),
  );
  const renewals = (canRenew ? pages : [])
    .flatMap(page => findSpans(page, EVERY.autoRenewal))
    .flatMap(clause => asRenewal(clause, lengths, ownTerm));
  return {
    noticeDays: inUnit('days'),
    noticeMonths: inUnit('months'),
    autoRenewMonths: rank('autoRenewMonths', renewals),
  };
}

function asNotice(span, kind) {
  const [[unit, value]] = Object.entries(span.term);
  const before = sentenceBefore(span) || (leadingLines(span)[0]?.folded ?? '');
  const after = sentenceAfter(span);
  const sentence = `${before} ${after}`;
  const [next] = after.slice(0, ADJOINING).split(WORDS.proviso);
  const beforeEnd = WORDS.beforeEnd.test(
    after.slice(0, 2 * ADJOINING).split(/\d/)[0],
  );
  const isNamed =
    WORDS.notice.test(next) ||
    WORDS.noticeLead.test(before) ||
    (beforeEnd && WORDS.notice.test(before.slice(-NOTICE_REACH) + after));
  const signs = {
    notice: true,
    beforeEnd,
    onRenewal: WORDS.renewing.test(sentence),
    onTermination: WORDS.terminating.test(sentence),
    otherMatter:
      WORDS.otherNotice.test(before) || WORDS.otherNotice.test(after),
    // An insurer's notice to cancel is nothing for its customer to do.
    notAContract: kind !== 'contract',
  };
  return isNamed && value <= MAX_NOTICE[unit] ? {value, span, signs} : [];
}

/** `clause` is the words that announce an automatic renewal; its length comes after them. */
function asRenewal(clause, lengths, ownTerm) {
  const [rest] = sentenceAfter(clause).split(WORDS.renewalLimit);
  const wording = clause.folded + rest;
  const length = lengths.find(
    ({page, start, term}) =>
      page === clause.page &&
      term.months &&
      start > clause.start &&
      start < clause.end + rest.length,
  );
  const value =
    length?.term.months ??
    [
      WORDS.monthly.test(wording) && 1,
      WORDS.yearly.test(wording) && 12,
      WORDS.sameTerm.test(wording) && ownTerm?.months,
    ].find(Boolean);
  const signs = {
    clause: true,
    automatic: WORDS.automatic.test(wording),
    statedLength: Boolean(length),
    denied: WORDS.noRenewal.test(
      sentenceBefore(clause).slice(-ADJOINING) + wording,
    ),
  };
  return value ? {value, span: length ?? clause, signs} : [];
}
