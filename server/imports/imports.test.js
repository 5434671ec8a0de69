import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pick} from 'es-toolkit';
import {fileForm} from '../../dev/apiClient.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {reminderSubjectsTo} from '../../dev/testing/reminders.js';
import {runImports} from './saving.js';
import {imports} from './tables.js';

const server = await startEmptiedServer();

const HEADER = 'Title,Number,Expiry date';
const LICENCE = 'Trade licence,TL-1001,2025-06-30';
const PERMIT = 'Fire permit,FP-2002,2025-09-15';

async function startImporting(workspaceFields) {
  const business = await startBusiness(server, workspaceFields);
  const {owner} = business;
  const preview = (lines, person = owner) =>
    person.post('/imports', fileForm(lines.join('\n'), 'dates.csv'));
  const commit = ({id}) => owner.post(`/imports/${id}/commit`);
  return {
    ...business,
    preview,
    commit,
    change: ({id}, changes) => owner.patch(`/imports/${id}`, changes),
    importLines: async (...lines) => commit(await preview(lines)),
    column: async field =>
      (await owner.list('/documents')).map(document => document[field]),
  };
}

test('a preview saves nothing', async () => {
  const {preview, column} = await startImporting();

  const {counts} = await preview([HEADER, LICENCE, PERMIT]);

  assert.deepEqual([counts.ready, await column('title')], [2, []]);
});

test('an imported document is reminded like any other', async () => {
  const {owner, importLines} = await startImporting();
  await importLines(HEADER, LICENCE);

  await server.sweepAt('2025-05-31T06:00Z');

  assert.deepEqual(reminderSubjectsTo(server, owner), [
    'Trade licence expires in 30 days',
  ]);
});

test('long-expired rows bring no reminder', async () => {
  const {owner, importLines} = await startImporting();
  await importLines(HEADER, 'Old licence,TL-1,2019-06-30');

  await server.sweep();

  assert.deepEqual(reminderSubjectsTo(server, owner), []);
});

test('a row with three expiries becomes three documents for its holder', async () => {
  const {importLines, column} = await startImporting();

  await importLines(
    'Employee,Passport expiry,Visa expiry,Licence expiry',
    'Amal,2027-01-20,2026-01-20,2025-12-20',
  );

  assert.deepEqual(await column('holder'), ['Amal', 'Amal', 'Amal']);
});

test('saving is refused until the day order is settled', async () => {
  const {preview, change, commit, column} = await startImporting();
  const open = await preview([HEADER, 'Lease,L-1,03/04/2026']);
  await assert.rejects(commit(open), {code: 'day_order_open'});

  await commit(await change(open, {dayOrder: 'monthFirst'}));

  assert.deepEqual(await column('expiryDate'), ['2026-03-04']);
});

test('rows with an impossible date or none hold up no other, and come as a CSV', async () => {
  const {owner, importLines, column} = await startImporting();

  const {id} = await importLines(
    HEADER,
    LICENCE,
    'Lease,L-1,2026-02-30',
    'Deed,D-1,',
  );

  assert.deepEqual(await column('title'), ['Trade licence']);
  assert.match(
    await owner.get(`/imports/${id}/left-out`),
    /Lease.*not a date.*\r\nDeed.*no expiry date/,
  );
});

test('a row can be corrected', async () => {
  const {owner, preview, commit, column} = await startImporting();
  const {id} = await preview([HEADER, LICENCE, 'Lease,L-1,2026-02-30']);
  const [{key}] = await owner.list(`/imports/${id}/rows`, {state: 'problem'});

  await commit(
    await owner.patch(`/imports/${id}/rows/${key}`, {expiryDate: '2026-02-28'}),
  );

  assert.deepEqual(await column('expiryDate'), ['2025-06-30', '2026-02-28']);
});

test('rows that differ only in their dates are all imported, and once', async () => {
  const {importLines, column} = await startImporting();
  const lines = [
    HEADER,
    LICENCE,
    'Trade licence,TL-1001,2026-06-30',
    'Lease,,2027-01-31',
  ];

  await Promise.all([importLines(...lines), importLines(...lines)]);

  assert.deepEqual(await column('expiryDate'), [
    '2025-06-30',
    '2026-06-30',
    '2027-01-31',
  ]);
});

for (const [updateAll, expiry] of [
  [undefined, '2025-06-30'],
  [true, '2025-07-31'],
]) {
  test(`a changed date is an update, which is made only if ticked: ${updateAll}`, async () => {
    const {importLines, preview, change, commit, column} =
      await startImporting();
    await importLines(HEADER, LICENCE);

    await commit(
      await change(
        await preview([HEADER, 'Trade licence,TL-1001,2025-07-31']),
        {updateAll},
      ),
    );

    assert.deepEqual(await column('expiryDate'), [expiry]);
  });
}

test('an old sheet never undoes a renewal', async () => {
  const {owner, importLines, preview, column} = await startImporting();
  await importLines(HEADER, LICENCE);
  await owner.post(`/documents/${(await column('id'))[0]}/renew`, {
    expiryDate: '2026-06-30',
    number: 'TL-7007',
  });

  const {counts} = await preview([HEADER, 'Trade licence,TL-1001,2025-07-01']);

  assert.deepEqual(counts, {ready: 0, problem: 0, update: 0, same: 1});
});

test('undoing bins the untouched documents and reverts the updates', async () => {
  const {owner, addDocument, preview, change, commit, column} =
    await startImporting();
  await addDocument({number: 'TL-1001', expiryDate: '2025-05-01'});
  const {id} = await commit(
    await change(
      await preview([HEADER, LICENCE, PERMIT, 'Lease,L-3003,2026-01-31']),
      {updateAll: true},
    ),
  );
  await owner.patch(`/documents/${(await column('id'))[2]}`, {
    notes: 'Checked',
  });

  await owner.delete(`/imports/${id}`);

  assert.deepEqual(await column('expiryDate'), ['2025-05-01', '2026-01-31']);
});

const PLACED = [
  'Title,Company,Branch,Category,Expiry date',
  'Mooring,Northline,Quay,Marine,2026-01-31',
];

test('an Owner’s import makes the companies, branches and categories that it names', async () => {
  const {owner, importLines} = await startImporting();

  await importLines(...PLACED);

  const lastName = async list => (await owner.list(list)).at(-1).name;
  assert.deepEqual(
    await Promise.all(['/companies', '/branches', '/categories'].map(lastName)),
    ['Northline', 'Quay', 'Marine'],
  );
});

test('a company beyond the plan is not made, and its name goes in the notes', async () => {
  const {company, importLines, column} = await startImporting({planId: 'free'});

  await importLines(...PLACED);

  assert.deepEqual(
    [await column('companyId'), await column('notes')],
    [[company.id], ['Northline']],
  );
});

test('a Manager’s import would make no company or branch', async () => {
  const {preview, addPerson} = await startImporting();

  const {additions} = await preview(PLACED, await addPerson('manager'));

  assert.deepEqual([additions.companies, additions.branches], [[], []]);
});

test('an import that a restart cut short is finished by the next run', async () => {
  const {id, preview, column} = await startImporting();
  await preview([HEADER, LICENCE, PERMIT]);
  await server.services.db.update(imports).set({state: 'queued'});

  await runImports(server.services, id);

  assert.equal((await column('id')).length, 2);
});

for (const language of ['en', 'es']) {
  test(`Foredue’s own export in ${language} comes back unchanged`, async () => {
    const fields = {
      title: '=Lease, "A"',
      holder: 'Van 4',
      number: '001755',
      issuer: 'Quay',
      issueDate: '2025-01-02',
      expiryDate: '2026-03-04',
      renewalCost: '1200.50',
      currency: 'EUR',
      noticeMonths: 3,
    };
    const source = await startBusiness(server);
    await source.addDocument(fields);
    const {owner, importLines} = await startImporting();

    await importLines(
      await source.owner.get('/reports/documents?format=csv', undefined, {
        'Accept-Language': language,
      }),
    );

    assert.deepEqual(
      pick((await owner.list('/documents'))[0], Object.keys(fields)),
      fields,
    );
  });
}

test('a sheet of over 20,000 rows is refused, with the limit', async () => {
  const {preview} = await startImporting();

  await assert.rejects(
    preview([HEADER, ...Array(20_001).fill(LICENCE)]),
    /at most 20,000 rows/,
  );
});

test('rows that differ only in a column that is left out are all imported', async () => {
  const {owner, preview} = await startImporting();
  const {id} = await preview([
    'Title,Floor,Expiry date',
    'Extinguisher,1,2025-06-30',
    'Extinguisher,2,2025-06-30',
  ]);

  const {counts} = await owner.patch(`/imports/${id}`, {
    columns: [{index: 1, field: null}],
  });

  assert.equal(counts.ready, 2);
});

test('a row that is taken for a known document can be added all the same', async () => {
  const {owner, preview, addDocument} = await startImporting();
  await addDocument({expiryDate: '2025-06-30'});
  const {id} = await preview([HEADER, LICENCE]);
  const [{key}] = await owner.list(`/imports/${id}/rows`, {state: 'same'});

  const {counts} = await owner.patch(`/imports/${id}/rows/${key}`, {add: true});

  assert.equal(counts.ready, 1);
});
