import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_PDF_ROWS} from '@foredue/domain/reports';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {ROWS_A_BATCH} from '../core/database/batches.js';
import {insertAll} from '../core/database/queries.js';
import {expenses} from '../expenses/tables.js';
import {withFile} from '../reader/files/withFile.js';

const server = await shareTestServer();

/** The text of each page of a report's PDF. */
async function printed(person, type, filters, headers) {
  const query = new URLSearchParams({...filters, format: 'pdf'});
  const bytes = await person.get(
    `/reports/${type}?${query}`,
    undefined,
    headers,
  );
  return withFile({bytes, type: 'application/pdf'}, pdf =>
    Array.from({length: pdf.pageCount}, (_, index) =>
      pdf
        .textLayer(index + 1)
        .words.map(word => word.text)
        .join(' '),
    ),
  );
}

const LONG_TITLES = Array.from(
  {length: ROWS_A_BATCH + 1},
  (_, index) => `Invoice${index}`,
);

async function printLongReport() {
  const {id, owner, expenseWith, addExpense} = await startBusiness(server);
  const rows = LONG_TITLES.map(title =>
    expenseWith({workspaceId: id, title, amount: '0.10', currency: 'USD'}),
  );
  await insertAll(server.services.db, expenses, rows);
  await addExpense({amount: '89', currency: 'EUR', dueDate: '2025-01-01'});
  return printed(owner, 'expenses');
}

const longReport = await printLongReport();

test('a long PDF holds every row once', () => {
  const titles = longReport.join(' ').match(/Invoice\d+/g);

  assert.deepEqual(titles.toSorted(), LONG_TITLES.toSorted());
});

test('every page has the header row and its number', () => {
  assert.ok(longReport.length > 1);
  for (const [index, page] of longReport.entries()) {
    assert.match(page, /Title Company Branch Category Responsible Due date/);
    assert.match(page, new RegExp(`Page ${index + 1}\\b`));
  }
});

test('the first page has the chart’s figures', () => {
  assert.match(
    longReport[0],
    /January 2025 \$0\.00 \+ €89\.00 March 2025 \$25\.10/,
  );
});

test('the last page has the totals, with other currencies apart', () => {
  assert.match(longReport.at(-1), /Total: 252 expenses \$25\.10 \+ €89\.00/);
});

test('a PDF starts with its title, workspace, day and filters', async () => {
  const {owner, company} = await startBusiness(server);

  const [page] = await printed(owner, 'expiring', {
    days: 90,
    companyId: company.id,
  });

  assert.match(
    page,
    /Expiring documents Harbor Group · 1 March 2025 Company: Harbor Foods · Expires within: 90 days/,
  );
});

test('a filter never names what belongs to another workspace', async () => {
  const {owner} = await startBusiness(server);
  const {company, addDocument} = await startBusiness(server);
  const filters = {companyId: company.id, documentId: (await addDocument()).id};

  const [page] = await printed(owner, 'expenses', filters);

  assert.match(page, /Company: Unknown · Linked document: Unknown/);
});

test('a PDF with no rows is one page that says so', async () => {
  const {owner} = await startBusiness(server);

  const pages = await printed(owner, 'renewal-costs');

  assert.equal(pages.length, 1);
  assert.match(pages[0], /Total: 0 documents \$0\.00/);
});

test('accented, Greek and Cyrillic text prints', async () => {
  const {owner, addDocument} = await startBusiness(server, {name: 'Ομάδα'});
  const title = 'Société Łódź Άδεια Лицензия';
  await addDocument({title: title.normalize('NFD')});

  const [page] = await printed(owner, 'documents');

  assert.match(page.normalize(), new RegExp(`Ομάδα .*${title}`));
});

test('a PDF is sent as a file named after its report and day', async () => {
  const {owner} = await startBusiness(server);

  const {headers} = await owner.call(
    'GET',
    '/reports/renewal-costs?format=pdf',
  );

  assert.equal(headers.get('Content-Type'), 'application/pdf');
  assert.equal(
    headers.get('Content-Disposition'),
    'attachment; filename="Renewal costs 2025-03-01.pdf"',
  );
});

test('a PDF of too many rows is refused before its download begins', async () => {
  const {id, owner, expenseWith} = await startBusiness(server);
  const rows = Array.from({length: MAX_PDF_ROWS + 1}, () =>
    expenseWith({workspaceId: id, currency: 'USD'}),
  );
  await insertAll(server.services.db, expenses, rows);

  const {status, body, headers} = await owner.call(
    'GET',
    '/reports/expenses?format=pdf',
  );

  assert.equal(status, 413);
  assert.equal(body.error.code, 'too_many_rows');
  assert.equal(headers.get('Content-Disposition'), null);
});

test('a PDF is in the language of the request', async () => {
  const {owner, addExpense} = await startBusiness(server);
  await addExpense({amount: '1200.5'});

  const [page] = await printed(
    owner,
    'expenses',
    {},
    {'Accept-Language': 'es'},
  );

  assert.match(page, /Gastos por periodo .*10 mar 2025 Pendiente 1200,50 US\$/);
});
