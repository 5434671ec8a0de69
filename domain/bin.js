export const DAYS_IN_BIN = 30;

/** Whoever may delete a kind of record may restore it. */
export const PERMISSION_TO_DELETE = {
  document: 'manageItems',
  expense: 'manageItems',
  company: 'manageWorkspace',
};
