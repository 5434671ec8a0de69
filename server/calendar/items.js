import {asDocumentFilters} from '@foredue/domain/lists';
import {byDate} from '@foredue/domain/records';
import {dayPage, toPage} from '../core/database/paging.js';
import {parse} from '../core/http/refusals.js';
import {listDocuments, listNotices} from '../documents/listing.js';
import {listExpenses} from '../expenses/listing.js';

const NOTHING = {items: [], nextCursor: null};

export const asExpiry = document => ({
  ...document,
  kind: 'document',
  date: document.expiryDate,
});

export const asPayment = expense => ({
  ...expense,
  kind: 'expense',
  date: expense.dueDate,
});

const asNotice = document => ({
  ...document,
  kind: 'document',
  deadline: 'notice',
  date: document.noticeBy,
});

const sortValuesOf = item => [item.date, item.id];

/** Expiries, days for notice and expenses as one list. All are paged by the same cursor. */
export async function listCalendarItems(context, filters, query) {
  const [notices, documents, expenses] = await Promise.all([
    filters.kind === 'expense' ? NOTHING : listNotices(context, filters, query),
    filters.kind === 'expense'
      ? NOTHING
      : listDocuments(context, asDocumentFilters(filters), query),
    filters.kind === 'document'
      ? NOTHING
      : listExpenses(context, filters, query),
  ]);
  const merged = [
    ...notices.items.map(asNotice),
    ...documents.items.map(asExpiry),
    ...expenses.items.map(asPayment),
  ].sort(byDate);

  const page = toPage(merged, parse(dayPage, query), sortValuesOf);
  // When one kind fills the page alone, only its own list knows of more.
  page.nextCursor ??=
    documents.nextCursor ?? expenses.nextCursor ?? notices.nextCursor;
  return page;
}
