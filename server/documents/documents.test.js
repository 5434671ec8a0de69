import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import problems from '@foredue/domain/locales/en';
import {pick} from 'es-toolkit';
import {startBusiness, titlesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

test('a document comes back with every field as it was saved', async () => {
  const {owner, company, addDocument} = await startBusiness(server);
  const branch = await owner.post('/branches', {
    companyId: company.id,
    name: 'Dock Street',
  });
  const fields = {
    id: randomUUID(),
    title: 'رخصة <b>Łódź</b> 🙂',
    branchId: branch.id,
    number: 'CR-2024/001755',
    issuer: "O'Neill & Co",
    issueDate: '2024-03-21',
    expiryDate: '2025-03-20',
    reminderDays: [180, 30],
    responsibleUid: owner.uid,
    renewalCost: '1200.50',
    currency: 'EUR',
    notes: 'First line\nSecond line',
  };

  await addDocument(fields);

  const saved = await owner.get(`/documents/${fields.id}`);
  assert.deepEqual(pick(saved, Object.keys(fields)), fields);
});

test('a new document takes the workspace’s currency and reminder days', async () => {
  const {addDocument} = await startBusiness(server, {currency: 'MXN'});

  const {currency, reminderDays} = await addDocument();

  assert.deepEqual([currency, reminderDays], ['MXN', [30, 7, 1]]);
});

const REFUSED = [
  ['a blank title', {title: '  '}, 'required'],
  ['a title of 121 characters', {title: 'x'.repeat(121)}, 'max120'],
  ['30 February', {expiryDate: '2025-02-30'}, 'day'],
  [
    'an expiry before the issue',
    {expiryDate: '2025-01-01', issueDate: '2025-01-02'},
    'expiryBeforeIssue',
  ],
  ['a cost of nothing', {renewalCost: '0'}, 'costNotPositive'],
  [
    'a cost that could mean two amounts',
    {renewalCost: '1,200'},
    'amountAmbiguous',
  ],
  ['a reminder over a year ahead', {reminderDays: [366]}, 'reminderDay'],
  ['an unknown currency', {currency: 'ABC'}, 'currency'],
  ['a misspelt field', {expiry: '2025-03-20'}, 'unknownField'],
];

for (const [what, fields, problem] of REFUSED) {
  test(`${what} is refused, naming the field`, async () => {
    const {addDocument} = await startBusiness(server);
    const [field] = Object.keys(fields);

    await assert.rejects(addDocument(fields), {
      status: 400,
      fields: {[field]: problems[problem]},
    });
  });
}

test('an edit cannot put the issue date after the saved expiry', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {id} = await addDocument({expiryDate: '2025-03-20'});

  await assert.rejects(
    owner.patch(`/documents/${id}`, {issueDate: '2025-03-21'}),
    {
      fields: {expiryDate: problems.expiryBeforeIssue},
    },
  );
});

test('a document cannot be filed under another workspace’s records', async () => {
  const {addDocument} = await startBusiness(server);
  const other = await startBusiness(server);
  const theirs = {...other.documentWith(), responsibleUid: other.owner.uid};

  for (const field of ['companyId', 'categoryId', 'responsibleUid']) {
    await assert.rejects(addDocument(pick(theirs, [field])), {status: 400});
  }
});

test('a branch must belong to the document’s company', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const other = await owner.post('/companies', {name: 'Northline'});
  const depot = await owner.post('/branches', {
    companyId: other.id,
    name: 'Depot',
  });

  await assert.rejects(addDocument({branchId: depot.id}), {
    fields: {branchId: problems.branchOfOtherCompany},
  });
});

test('an expense category cannot hold a document', async () => {
  const {addDocument, expenseWith} = await startBusiness(server);

  await assert.rejects(addDocument({categoryId: expenseWith().categoryId}), {
    fields: {categoryId: problems.invalid},
  });
});

test('a viewer cannot be made responsible', async () => {
  const {addDocument, addPerson} = await startBusiness(server);
  const viewer = await addPerson('viewer');

  await assert.rejects(addDocument({responsibleUid: viewer.uid}), {
    fields: {responsibleUid: problems.cannotBeResponsible},
  });
});

test('a member may neither reassign nor archive their document', async () => {
  const {addDocument, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  const {id} = await addDocument({responsibleUid: member.uid});

  for (const change of [{responsibleUid: null}, {notRenewing: true}]) {
    await assert.rejects(member.patch(`/documents/${id}`, change), {
      status: 403,
    });
  }
});

test('the status follows the day in the workspace’s time zone', async () => {
  const {owner, addDocument} = await startBusiness(server, {
    timeZone: 'America/Los_Angeles',
  });
  const {id} = await addDocument({expiryDate: '2025-03-20'});

  server.clock.set('2025-03-21T02:00:00Z');
  assert.equal((await owner.get(`/documents/${id}`)).status, 'expiring');
  server.clock.set('2025-03-21T07:00:00Z');
  assert.equal((await owner.get(`/documents/${id}`)).status, 'expired');
});

test('"Not renewing" takes a document off the list until it is undone', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {id, title} = await addDocument();

  await owner.patch(`/documents/${id}`, {notRenewing: true});
  assert.deepEqual(titlesOf(await owner.get('/documents')), []);
  await owner.patch(`/documents/${id}`, {notRenewing: false});
  assert.deepEqual(titlesOf(await owner.get('/documents')), [title]);
});

test('"Renewal started" keeps who said so first, and when', async () => {
  const {owner, addDocument, addPerson} = await startBusiness(server);
  const manager = await addPerson('manager');
  const path = `/documents/${(await addDocument()).id}`;

  await manager.patch(path, {renewalStarted: true});
  server.clock.set('2025-03-02T09:00:00Z');
  const saved = await owner.patch(path, {renewalStarted: true});

  assert.equal(saved.renewalStartedBy, manager.uid);
  assert.equal(saved.renewalStartedAt, '2025-03-01T09:00:00.000Z');
});

test('edits to different fields both stay, and reminders follow the date', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {id} = await addDocument({expiryDate: '2025-03-20', reminderDays: []});
  const path = `/documents/${id}`;

  await owner.patch(path, {expiryDate: '2025-06-30'});
  const saved = await owner.patch(path, {
    notes: 'Call first',
    previous: {notes: ''},
  });

  assert.deepEqual(pick(saved, ['expiryDate', 'notes', 'overwritten']), {
    expiryDate: '2025-06-30',
    notes: 'Call first',
    overwritten: [],
  });
  const {items} = await owner.get(`${path}/reminders`);
  assert.equal(
    items.find(each => each.state === 'scheduled').fireDate,
    '2025-06-30',
  );
});

test('the last edit of a field wins, and is told what it overwrote', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const path = `/documents/${(await addDocument({number: 'A'})).id}`;

  await owner.patch(path, {number: 'B'});
  const saved = await owner.patch(path, {number: 'C', previous: {number: 'A'}});

  assert.equal(saved.number, 'C');
  assert.deepEqual(saved.overwritten, [{field: 'number', value: 'B'}]);
});

test('two people who make the same edit overwrite nothing', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const path = `/documents/${(await addDocument({number: 'A'})).id}`;
  const edit = {number: 'B', previous: {number: 'A'}};

  await owner.patch(path, edit);

  assert.deepEqual((await owner.patch(path, edit)).overwritten, []);
});

test('edits that arrive at the same moment all stay', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const path = `/documents/${(await addDocument()).id}`;
  const edits = {title: 'Lease', number: 'L-1', issuer: 'Port', notes: 'Keys'};
  const fields = Object.keys(edits);

  await Promise.all(
    fields.map(field => owner.patch(path, pick(edits, [field]))),
  );

  assert.deepEqual(pick(await owner.get(path), fields), edits);
});
