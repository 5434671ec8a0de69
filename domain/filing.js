/** Where a document or expense is filed, and who answers for it. */
export const FILING_FIELDS = [
  'companyId',
  'branchId',
  'categoryId',
  'responsibleUid',
];
