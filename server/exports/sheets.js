// The CSV files of an export: each one's columns, and its rows in batches.
import {FILING_FIELDS} from '@foredue/domain/filing';
import {GENERAL} from '@foredue/domain/schemas/messages';
import {isNotNull, ne} from 'drizzle-orm';
import {presentCategory} from '../categories/names.js';
import {categories} from '../categories/tables.js';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace} from '../core/access/membership.js';
import {inBatches} from '../core/database/batches.js';
import {pageByPosition} from '../core/database/paging.js';
import {presentDocument} from '../documents/rows.js';
import {documents} from '../documents/tables.js';
import {presentExpense} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';
import {changeLog} from '../history/tables.js';
import {members} from '../members/tables.js';
import {messages} from '../messages/tables.js';
import {NOTICE_COLUMNS} from '../reports/csv.js';

const allOf = (table, order, present) => context =>
  inBatches(context, {
    table,
    where: ofWorkspace(context, table),
    order,
    present: present && (row => present(context, row)),
  });

async function* team(context) {
  const rows = await context.db
    .select()
    .from(members)
    .where(ofWorkspace(context, members, ne(members.email, '')))
    .orderBy(members.position);
  yield rows.map(row => ({
    ...row,
    id: row.uid,
    name: row.displayName,
    membership: row.status,
  }));
}

async function* history(context) {
  const list = {
    table: changeLog,
    where: ofWorkspace(context, changeLog, isNotNull(changeLog.action)),
    present: entry => ({...entry, id: entry.recordId}),
  };
  let cursor;
  do {
    const page = await pageByPosition(context.db, list, {cursor, limit: 200});
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

export const SHEETS = {
  documents: {
    columns: [
      'title',
      'holder',
      'number',
      'issuer',
      ...FILING_FIELDS,
      'issueDate',
      'expiryDate',
      'status',
      'reminderDays',
      ...NOTICE_COLUMNS,
      'renewalCost',
      'currency',
      'notes',
      'files',
      'version',
      'renewedFor',
      'notRenewing',
      'renewalStartedAt',
      'renewalStartedBy',
      'createdBy',
      'updatedAt',
      'id',
      'lastingId',
    ],
    rows: allOf(
      documents,
      [documents.title, documents.lastingId, documents.version],
      presentDocument,
    ),
  },
  expenses: {
    columns: [
      'title',
      ...FILING_FIELDS,
      'dueDate',
      'status',
      'paidAt',
      'paidAutomatically',
      'amount',
      'currency',
      'recurrence',
      'recurrenceEnd',
      'notes',
      'files',
      'documentId',
      'id',
      'seriesId',
    ],
    rows: allOf(expenses, [expenses.dueDate, expenses.id], presentExpense),
  },
  companies: {
    columns: ['name', 'taxId', 'notes', 'id'],
    rows: allOf(companies, [companies.position]),
  },
  branches: {
    columns: ['name', 'companyId', 'city', 'id'],
    rows: allOf(branches, [branches.position]),
  },
  categories: {
    columns: ['name', 'kind', 'reminderDays', 'responsibleUid', 'id'],
    rows: allOf(categories, [categories.position], presentCategory),
  },
  members: {
    columns: ['name', 'email', 'role', 'membership', 'whatsapp', 'id'],
    rows: team,
  },
  messages: {
    columns: ['at', 'uid', 'text', 'lastingId'],
    rows: allOf(messages, [messages.threadId, messages.position], (_, row) => ({
      at: row.createdAt,
      uid: row.authorUid,
      text: row.text,
      lastingId: row.threadId === GENERAL ? null : row.threadId,
    })),
  },
  history: {
    columns: ['at', 'uid', 'action', 'kind', 'id', 'changes'],
    rows: history,
  },
};
