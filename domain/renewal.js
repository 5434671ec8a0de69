import {pick} from 'es-toolkit';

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
