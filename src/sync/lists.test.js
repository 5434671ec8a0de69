import {randomUUID} from 'node:crypto';
import {startPhone} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {
  absorbPage,
  asOf,
  calendarList,
  documentList,
  expenseList,
  recordsIn,
} from './lists';

const today = '2025-03-01';
const MARCH = {from: '2025-03-01', to: '2025-03-31'};
const documentId = randomUUID();
const companyId = randomUUID();

const DOCUMENTS = [
  {id: documentId, number: 'CR-2024/001755', expiryDate: '2025-03-20'},
  {title: 'Société Müller'.normalize('NFC'), expiryDate: '2025-02-28'},
  {title: 'Société Müller'.normalize('NFD'), expiryDate: '2025-03-01'},
  {title: 'Fire safety', issuer: 'City Hall', expiryDate: '2025-03-20'},
  {title: 'Lease', expiryDate: '2026-01-01', companyId},
  {title: 'Deed'},
];

const EXPENSES = [
  {dueDate: '2025-02-10'},
  {dueDate: '2025-03-20', documentId},
  {dueDate: '2025-03-31', status: 'paid', companyId},
  {dueDate: '2025-04-01', status: 'planned'},
];

let business, everything, phone;

beforeAll(async () => {
  business = await startBusiness();
  await business.owner.post('/companies', {id: companyId, name: 'Harbor Two'});
  const {id} = await business.addDocument({expiryDate: '2025-03-15'});
  const archived = await business.owner.patch(`/documents/${id}`, {
    notRenewing: true,
  });
  everything = [
    {...archived, kind: 'document'},
    ...(await Promise.all(DOCUMENTS.map(business.addDocument))),
    ...(await Promise.all(EXPENSES.map(business.addExpense))),
  ];
});

beforeEach(async () => {
  phone = await startPhone(business.owner, {records: everything});
});

const idsOf = records => records.map(({id}) => id);

function idsOnPhone(list) {
  const known = phone.app.records.all().map(record => asOf(today, record));
  return idsOf(recordsIn(list, known, {}));
}

const LISTS = {
  documents: documentList,
  expenses: expenseList,
  calendar: calendarList,
};

test.each([
  [6, 'documents', {}],
  [6, 'documents', {order: 'desc'}],
  [2, 'documents', {status: 'active'}],
  [3, 'documents', {status: 'expiring'}],
  [1, 'documents', {status: 'expired'}],
  [1, 'documents', {status: 'archived'}],
  [3, 'documents', {expiresFrom: '2025-03-20'}],
  [2, 'documents', {expiresTo: '2025-03-01'}],
  [2, 'documents', {q: 'societe muller'}],
  [1, 'documents', {q: '1755'}],
  [1, 'documents', {q: 'cr2024'}],
  [1, 'documents', {q: 'hall fire-safety'}],
  [0, 'documents', {q: '%'}],
  [1, 'documents', {companyId}],
  [2, 'expenses', MARCH],
  [1, 'expenses', {status: 'unpaid'}],
  [1, 'expenses', {status: 'overdue'}],
  [2, 'expenses', {owed: true}],
  [1, 'expenses', {documentId}],
  [5, 'calendar', MARCH],
  [7, 'calendar', {owed: true}],
  [1, 'calendar', {kind: 'expense', companyId}],
])(
  'the phone finds the same %i as the server in %s with %j',
  async (count, name, filters) => {
    const list = LISTS[name](filters);
    const {items} = await list.fetchPage(phone.app.client, {});

    expect(items).toHaveLength(count);
    expect(idsOnPhone(list)).toEqual(idsOf(items));
  },
);

describe('a first page', () => {
  async function absorbWithDeletedDocumentOn(expiryDate) {
    const list = documentList({});
    const {client, records} = phone.app;
    const deleted = {...everything[1], id: randomUUID(), expiryDate};
    await records.update({seen: [deleted]});
    const {items} = await list.fetchPage(client, {limit: 3});
    absorbPage({records, today}, list, {items, isLast: false});
    return phone.shown(deleted);
  }

  test('removes a record that should have been on it', async () => {
    expect(await absorbWithDeletedDocumentOn('2025-03-10')).toBeUndefined();
  });

  test('leaves a record that belongs to a later page', async () => {
    expect(await absorbWithDeletedDocumentOn('2025-06-01')).toBeDefined();
  });
});
