import assert from 'node:assert/strict';
import {test} from 'node:test';
import {documentFields} from '@foredue/domain/schemas/documents';
import {expenseFields} from '@foredue/domain/schemas/expenses';
import {parse as parseCsv} from 'csv-parse/sync';
import {difference, mapValues} from 'es-toolkit';
import {unzipSync} from 'fflate';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {SHEETS} from './sheets.js';

const server = await shareTestServer();

const unzipped = async owner =>
  mapValues(unzipSync(await owner.get('/export')), bytes =>
    Buffer.from(bytes).toString(),
  );

const rowsIn = csv => parseCsv(csv, {bom: true, columns: true});

test('an export has a CSV for each table', async () => {
  const {owner} = await startBusiness(server);

  assert.deepEqual(
    Object.keys(await unzipped(owner)),
    [
      'documents',
      'expenses',
      'companies',
      'branches',
      'categories',
      'members',
      'messages',
      'history',
    ].map(name => `${name}.csv`),
  );
});

test('an export has a column for every field that a person sets', () => {
  assert.deepEqual(
    difference(Object.keys(documentFields.shape), SHEETS.documents.columns),
    [],
  );
  assert.deepEqual(
    difference(Object.keys(expenseFields.shape), SHEETS.expenses.columns),
    ['pastPaid', 'receiptKey'],
  );
});

test('an export lists every version, with its notes kept as text', async () => {
  const {owner, renew} = await startWithAssignedLicence(server, {
    notes: '=1+1\nIn the safe',
  });
  await renew();

  const rows = rowsIn((await unzipped(owner))['documents.csv']);

  assert.deepEqual(
    rows.map(row => [row.Version, row.Status, row.Notes]),
    [
      ['1', 'Archived', "'=1+1\nIn the safe"],
      ['2', 'Active', "'=1+1\nIn the safe"],
    ],
  );
});

test('files are in their company’s folder, each under a name of its own', async () => {
  const {owner, addDocument, addExpense} = await startBusiness(server);
  for (const [title, content] of [
    ['Lease', 'a'],
    ['lease', 'a'],
    ['../../etc/passwd', 'b'],
  ]) {
    await addDocument({
      title,
      fileKeys: [await owner.upload(`%PDF-${content}`, 'scan.pdf')],
    });
  }
  await addExpense({receiptKey: await owner.upload('%PDF-c', 'scan.pdf')});

  const exported = Object.entries(await unzipped(owner)).filter(([name]) =>
    name.endsWith('.pdf'),
  );

  assert.deepEqual(
    Object.fromEntries(
      exported.map(([name, content]) => [name.toLowerCase(), content]),
    ),
    {
      'harbor foods/etc passwd.pdf': '%PDF-b',
      'harbor foods/lease.pdf': '%PDF-a',
      'harbor foods/lease 2.pdf': '%PDF-a',
      'harbor foods/receipts/office rent 2025-03-10.pdf': '%PDF-c',
    },
  );
});
