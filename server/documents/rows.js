// Between a document as it is stored and as the API shows it.
import {searchTextOf} from '@foredue/domain/search';
import {documentStatus, expiringFrom} from '@foredue/domain/status';

export const withDerivedColumns = ({today, now}, document) => ({
  ...document,
  status: documentStatus(document, today),
  expiringFrom: expiringFrom(document),
  searchText: searchTextOf(document),
  // PostgreSQL works this one out, and refuses to be given it.
  sortDate: undefined,
  updatedAt: now,
});

export const presentDocument = ({today}, row) => ({
  ...row,
  status: documentStatus(row, today),
  expiringFrom: undefined,
  searchText: undefined,
  sortDate: undefined,
  feedSequence: undefined,
});
