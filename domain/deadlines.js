import {addDays, addMonths, monthsBetween, periodOf} from './dates.js';

export const MAX_NOTICE_DAYS = 730;
export const MAX_NOTICE_MONTHS = 24;
export const MAX_TERM_MONTHS = 120;

/** The last day on which notice can be given. */
export function noticeByOf({expiryDate, noticeDays, noticeMonths}) {
  if (!expiryDate || !(noticeDays || noticeMonths)) {
    return null;
  }
  return noticeDays
    ? addDays(expiryDate, -noticeDays)
    : addMonths(expiryDate, -noticeMonths);
}

/** The days {notice, expiry}, each null if there is none. A decision ends the first. */
export const deadlinesOf = document => ({
  notice: document.noticeDecision ? null : noticeByOf(document),
  expiry: document.expiryDate ?? null,
});

/** The day to give notice by, while that is the next deadline. */
export function openNoticeOf(document, today) {
  const {notice} = deadlinesOf(document);
  return notice && notice >= today ? notice : null;
}

/** Whether "Let it renew" and "Notice given" apply to it. */
export const takesDecision = document =>
  Boolean(
    document.expiryDate && (document.autoRenewMonths || noticeByOf(document)),
  );

/** What happens after the expiry day: it 'ends', 'renews' or 'expires'. */
export function outcomeOf({noticeDecision, autoRenewMonths}) {
  if (noticeDecision === 'given') {
    return 'ends';
  }
  return autoRenewMonths ? 'renews' : 'expires';
}

/** Whether its next deadline needs a person to do something. */
export const needsPerson = (document, today) =>
  outcomeOf(document) === 'expires' || Boolean(openNoticeOf(document, today));

/** An expiry on a month's last day stays on last days. */
export function expiryAfter(expiryDate, months) {
  const next = addMonths(expiryDate, months);
  return periodOf(expiryDate, 'month').to === expiryDate
    ? periodOf(next, 'month').to
    : next;
}

/** The expiry after these, oldest first. It counts from the first in step with the last, so the 30th survives February. */
export function nextExpiryOf(expiries, months) {
  const last = expiries.at(-1);
  const anchor = expiries.find(
    each => expiryAfter(each, monthsBetween(each, last)) === last,
  );
  return expiryAfter(anchor, monthsBetween(anchor, last) + months);
}
