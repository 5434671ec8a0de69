import {pick} from 'es-toolkit';
import {addMonths, daysBetween} from './dates.js';
import {takesDecision} from './deadlines.js';
import {renewalExpenseIdOf} from './derivedIds.js';

/** The version that a renewal makes of a document. */
export const renewedVersion = (document, renewal) => ({
  ...document,
  ...pick(renewal, ['id', 'expiryDate', 'number', 'issueDate', 'fileKeys']),
  version: document.version + 1,
  previousVersionId: document.id,
  renewedFor: renewal.cost === undefined ? document.renewalCost : renewal.cost,
  renewalCost: renewal.cost ?? document.renewalCost,
  notRenewing: false,
  noticeDecision: null,
  renewalStartedAt: null,
  renewalStartedBy: null,
});

/** Some people renew by editing the date. Less than a month later is a correction. */
export const isPutOff = (before, after) =>
  Boolean(before.expiryDate) &&
  after.expiryDate >= addMonths(before.expiryDate, 1);

/** The expense that a renewal adds, but for its category. Null if it adds none. */
export const renewalExpenseOf = (
  version,
  {noExpense, alreadyPaid, dueDate},
  today,
) =>
  version.renewedFor && !noExpense
    ? {
        ...pick(version, [
          'title',
          'currency',
          'companyId',
          'branchId',
          'responsibleUid',
        ]),
        id: renewalExpenseIdOf(version.id),
        amount: version.renewedFor,
        documentId: version.id,
        dueDate: dueDate ?? today,
        ...(alreadyPaid && {status: 'paid', paidAt: today}),
      }
    : null;

const DAYS_A_MONTH = 365.25 / 12;

/** The day after which the version's term began, if that is known. */
export const termStartOf = (version, previous) =>
  previous?.expiryDate ?? version.issueDate;

/** The length of the version's term in whole months, or null if that is not known. */
export function termMonthsOf(version, previous) {
  const start = termStartOf(version, previous);
  return (
    (start &&
      Math.round(daysBetween(start, version.expiryDate) / DAYS_A_MONTH)) ||
    null
  );
}

/** The changes that follow from an edit of a document, with that edit's own. */
export function withConsequences(document, changes) {
  const all = {
    ...(changes.noticeDays && {noticeMonths: null}),
    ...(changes.noticeMonths && {noticeDays: null}),
    ...changes,
  };
  const isUndecidedAgain =
    isPutOff(document, all) ||
    all.notRenewing === false ||
    !takesDecision({...document, ...all});
  return {
    ...(isUndecidedAgain && document.noticeDecision && {noticeDecision: null}),
    ...all,
  };
}
