// What the phone works out from its copy, held against what the server answers.
import {randomUUID} from 'node:crypto';
import {
  calendarIn,
  comparisonIn,
  dashboardFiguresIn,
  documentCountsIn,
  expenseTotalsIn,
  nextDueIn,
  overdueIn,
} from '@foredue/domain/figures';
import {calendarItemsIn, documentsIn, expensesIn} from '@foredue/domain/lists';
import {countBy} from 'es-toolkit';
import {startPhone} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';

const MARCH = {from: '2025-03-01', to: '2025-03-31'};
const YEAR = {from: '2025-01-01', to: '2025-12-31'};
const documentId = randomUUID();
const companyId = randomUUID();

const DOCUMENTS = [
  {
    id: documentId,
    number: 'CR-2024/001755',
    expiryDate: '2025-03-20',
    renewalCost: '500',
  },
  {title: 'Société Müller'.normalize('NFC'), expiryDate: '2025-02-28'},
  {title: 'Société Müller'.normalize('NFD'), expiryDate: '2025-03-01'},
  {
    title: 'Fire safety',
    issuer: 'City Hall',
    expiryDate: '2025-03-20',
    renewalCost: '80.50',
    currency: 'EUR',
  },
  {title: 'Lease', expiryDate: '2026-01-01', companyId},
  {title: 'Deed'},
  {
    title: 'Depot',
    expiryDate: '2025-04-30',
    noticeDays: 50,
    renewalCost: '900',
  },
  {
    title: 'Copier',
    expiryDate: '2025-04-02',
    autoRenewMonths: 12,
    noticeDecision: 'given',
    renewalCost: '70',
  },
];

const EXPENSES = [
  {dueDate: '2025-02-10'},
  {dueDate: '2025-03-20', documentId, currency: 'EUR'},
  {dueDate: '2025-03-31', status: 'paid', companyId},
  {dueDate: '2025-04-01', status: 'planned'},
];

let business, records;

beforeAll(async () => {
  business = await startBusiness();
  await business.owner.post('/companies', {id: companyId, name: 'Harbor Two'});
  const {id} = await business.addDocument({expiryDate: '2025-03-15'});
  await business.owner.patch(`/documents/${id}`, {notRenewing: true});
  await Promise.all(DOCUMENTS.map(business.addDocument));
  await Promise.all(EXPENSES.map(business.addExpense));
});

beforeEach(async () => {
  records ??= (await startPhone(business.owner)).records();
});

const idsOf = items => items.map(({id}) => id);
const ask = (path, filters) =>
  business.owner.get(`${path}?${new URLSearchParams(filters)}`);

const LISTS = {
  '/documents': documentsIn,
  '/expenses': expensesIn,
  '/calendar/items': calendarItemsIn,
};

test.each([
  ['/documents', {}],
  ['/documents', {order: 'desc'}],
  ['/documents', {status: 'active'}],
  ['/documents', {status: 'expiring'}],
  ['/documents', {status: 'expired'}],
  ['/documents', {status: 'archived'}],
  ['/documents', {expiresFrom: '2025-03-20'}],
  ['/documents', {expiresTo: '2025-03-01'}],
  ['/documents', {q: 'societe muller'}],
  ['/documents', {q: '1755'}],
  ['/documents', {q: 'cr2024'}],
  ['/documents', {q: 'hall fire-safety'}],
  ['/documents', {companyId}],
  ['/documents', {notStarted: true}],
  ['/documents', {responsibleUid: 'nobody'}],
  ['/expenses', MARCH],
  ['/expenses', {status: 'unpaid'}],
  ['/expenses', {status: 'overdue'}],
  ['/expenses', {owed: true}],
  ['/expenses', {documentId}],
  ['/calendar/items', MARCH],
  ['/calendar/items', {owed: true}],
  ['/calendar/items', {kind: 'expense', companyId}],
])('%s with %j has the same items', async (path, filters) => {
  const {items} = await ask(path, filters);

  expect(items).not.toEqual([]);
  expect(idsOf(LISTS[path](records, filters))).toEqual(idsOf(items));
});

const FIGURES = {
  '/documents/counts': documentCountsIn,
  '/expenses/totals': expenseTotalsIn,
  '/calendar': calendarIn,
  '/calendar/overdue': (...question) => ({
    documents: 0,
    expenses: 0,
    ...countBy(overdueIn(...question), ({kind}) => `${kind}s`),
  }),
  '/reports/comparison': comparisonIn,
};

test.each([
  ['/documents/counts', {}],
  ['/documents/counts', {q: 'societe'}],
  ['/expenses/totals', YEAR],
  ['/expenses/totals', {companyId}],
  ['/calendar', YEAR],
  ['/calendar', {...MARCH, kind: 'expense'}],
  ['/calendar/overdue', {}],
  ['/calendar/overdue', {to: '2025-02-15'}],
  [
    '/reports/comparison',
    {period: 'month', previous: '2025-02-01', current: '2025-03-01'},
  ],
])('%s with %j has the same figures', async (path, filters) => {
  expect(FIGURES[path](records, filters)).toEqual(await ask(path, filters));
});

test('the Dashboard is the same', async () => {
  const {nextDue, ...figures} = await ask('/dashboard');

  expect([dashboardFiguresIn(records), idsOf(nextDueIn(records))]).toEqual([
    figures,
    idsOf(nextDue),
  ]);
});
