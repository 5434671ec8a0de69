import {pick} from 'es-toolkit';
import {addMonths} from './dates.js';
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
  renewalStartedAt: null,
  renewalStartedBy: null,
});

/** Some people renew by editing the date. Less than a month later is a correction. */
export const isPutOff = (before, after) =>
  Boolean(before.expiryDate) &&
  after.expiryDate >= addMonths(before.expiryDate, 1);

/** The expense that a renewal adds, but for its category. */
export const renewalExpenseOf = (version, today) => ({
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
  dueDate: today,
});
