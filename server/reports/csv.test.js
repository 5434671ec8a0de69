import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parse} from 'csv-parse/sync';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {asMember} from '../core/access/membership.js';
import {ROWS_A_BATCH} from '../core/database/batches.js';
import {insertAll} from '../core/database/queries.js';
import {expenses} from '../expenses/tables.js';
import {defineReport} from './definitions.js';
import {allRows} from './rows.js';

const server = await shareTestServer();

const csvOf = (person, type, headers) =>
  person.get(`/reports/${type}?format=csv`, undefined, headers);

const rowsOf = async (person, type) =>
  parse(await csvOf(person, type), {bom: true, columns: true});

/** What becomes of each value, as this field of a document. */
async function exported(field, values) {
  const {owner, addDocument} = await startBusiness(server);
  for (const [index, value] of values.entries()) {
    await addDocument({
      [field.toLowerCase()]: value,
      expiryDate: `${2030 + index}-01-01`,
    });
  }
  return (await rowsOf(owner, 'documents')).map(row => row[field]);
}

async function businessWithManyExpenses() {
  const business = await startBusiness(server);
  const rows = Array.from({length: 4 * ROWS_A_BATCH + 1}, (_, index) =>
    business.expenseWith({
      workspaceId: business.id,
      title: `Rent ${index}`,
      currency: 'USD',
    }),
  );
  await insertAll(server.services.db, expenses, rows);
  const listed = await business.owner.list('/reports/expenses', {limit: 200});
  return {...business, listed};
}

test('a CSV has a byte-order mark, a header and a line for each row', async () => {
  const {owner, addDocument} = await startBusiness(server);
  await addDocument({
    number: 'TL-1',
    issuer: 'City Hall',
    issueDate: '2024-03-21',
    expiryDate: '2025-03-20',
    renewalCost: '1200.5',
    responsibleUid: owner.uid,
  });

  assert.equal(
    await csvOf(owner, 'documents'),
    '\uFEFFTitle,Number,Issuer,Company,Branch,Category,Responsible,Issue date,Expiry date,Status,Renewal cost,Currency,Give notice by,Notice days,Notice months,Renews every (months),Decision,For\r\n' +
      'Trade licence,TL-1,City Hall,Harbor Foods,,Licence,Olivia Hart,2024-03-21,2025-03-20,Expiring,1200.50,USD,,,,,,\r\n',
  );
});

test('a CSV in Spanish has the semicolons and decimal commas that its Excel expects', async () => {
  const {owner, addExpense} = await startBusiness(server);
  await addExpense({amount: '1200.5'});

  assert.equal(
    await csvOf(owner, 'expenses', {'Accept-Language': 'es'}),
    '\uFEFFTítulo;Empresa;Sucursal;Categoría;Responsable;Fecha de pago;Estado;Pagado el;Importe;Moneda\r\n' +
      'Office rent;Harbor Foods;;Alquiler;;2025-03-10;Pendiente;;1200,50;USD\r\n',
  );
});

test('a CSV with no rows still has its header', async () => {
  const {owner} = await startBusiness(server);

  assert.match(await csvOf(owner, 'expiring'), /^\uFEFFTitle,.*\r\n$/);
});

test('a CSV is sent as a file named after its report and day', async () => {
  const {owner} = await startBusiness(server);

  const {headers} = await owner.call(
    'GET',
    '/reports/renewal-costs?format=csv',
  );

  assert.equal(headers.get('Content-Type'), 'text/csv; charset=utf-8');
  assert.equal(
    headers.get('Content-Disposition'),
    'attachment; filename="Renewal costs 2025-03-01.csv"',
  );
});

test('any script, commas and quotes survive, and a formula is made inert', async () => {
  assert.deepEqual(await exported('Title', ['رخصة', 'Café, "A"', '=1+1']), [
    'رخصة',
    'Café, "A"',
    "'=1+1",
  ]);
});

test('every sign that starts a formula gets an apostrophe', async () => {
  const issuers = ['+1', '-1+2', '@SUM(A1)', '＝1'];

  assert.deepEqual(
    await exported('Issuer', issuers),
    issuers.map(issuer => `'${issuer}`),
  );
});

test('no formula appears when a CSV is split at the wrong delimiter', async () => {
  assert.deepEqual(
    await exported('Title', ['a;=1+1', 'a,"=1+1', 'Rent, -10%']),
    ["a;'=1+1", 'a,\'"=1+1', 'Rent, -10%'],
  );
});

test('a document’s number is kept from becoming another number or a date', async () => {
  const atRisk = ['001755', '2024.0010', 'MAR-24', '12.345.678'];
  const safe = ['1755', 'CR-2024/001755'];

  assert.deepEqual(await exported('Number', [...atRisk, ...safe]), [
    ...atRisk.map(number => `'${number}`),
    ...safe,
  ]);
});

for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`a day stays the same day in ${timeZone}, also after an edit`, async () => {
    const {owner, addDocument} = await startBusiness(server, {timeZone});
    const {id} = await addDocument({expiryDate: '2025-03-20'});
    await owner.patch(`/documents/${id}`, {title: 'Renamed'});

    const [row] = await rowsOf(owner, 'documents');

    assert.equal(row['Expiry date'], '2025-03-20');
  });
}

test('a long CSV holds every row of the screen, in the same order', async () => {
  const {owner, listed} = await businessWithManyExpenses();

  const rows = await rowsOf(owner, 'expenses');

  assert.equal(rows.length, 4 * ROWS_A_BATCH + 1);
  assert.deepEqual(
    rows.map(row => row.Title),
    listed.map(row => row.title),
  );
});

test('a row whose date is moved during an export is neither lost nor repeated', async () => {
  const {id, owner, listed} = await businessWithManyExpenses();
  const caller = {...server.services, uid: owner.uid, now: server.clock.now()};
  const context = await asMember(caller, id);
  const batches = allRows(context, defineReport(context, 'expenses', {}));

  const {value: rows} = await batches.next();
  await owner.patch(`/expenses/${listed[0].id}`, {dueDate: '2030-01-01'});
  await owner.patch(`/expenses/${listed.at(-1).id}`, {dueDate: '2020-01-01'});
  for await (const batch of batches) {
    rows.push(...batch);
  }

  assert.deepEqual(
    rows.map(row => row.id),
    listed.map(row => row.id),
  );
});
