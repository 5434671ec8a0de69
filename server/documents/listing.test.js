import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@foredue/domain/dates';
import {matchesSearch} from '@foredue/domain/search';
import {DOCUMENT_STATUSES, documentStatus} from '@foredue/domain/status';
import {startBusiness, titlesOf} from '../../dev/testing/business.js';
import {createRandom} from '../../dev/testing/random.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const TITLES = [
  'Fire safety permit',
  'Fire-safety audit',
  'Lease 50%',
  'رخصة تجارية',
  'Łódź depot',
];
const ISSUERS = [
  null,
  'Société Müller',
  'Société Müller'.normalize('NFD'),
  "O'Neill_&_Co",
];
const NUMBERS = [null, 'CR-2024/001755', 'CR 2025 88', '1755'];

/** A business whose documents differ in every way that the list cares about. */
async function startVariedBusiness() {
  const random = createRandom(7);
  const {owner, company, categories, addDocument, addPerson} =
    await startBusiness(server);
  const member = await addPerson('member');
  const second = await owner.post('/companies', {name: 'Northline'});
  const branch = await owner.post('/branches', {
    companyId: company.id,
    name: 'Dock',
  });
  const all = [];
  while (all.length < 80) {
    const days = random.pick([-400, -1, 0, 1, 7, 8, 30, 31, 90, 365, 366]);
    const {id} = await addDocument({
      ...random.pick([{}, {branchId: branch.id}, {companyId: second.id}]),
      categoryId: random.pick(categories.slice(0, 3)).id,
      title: random.pick(TITLES),
      issuer: random.pick(ISSUERS),
      number: random.pick(NUMBERS),
      expiryDate: random.chance(0.1) ? null : addDays('2025-03-01', days),
      reminderDays: random.pick([[], [1], [7, 1], [90, 30], [365]]),
      responsibleUid: random.pick([null, member.uid]),
    });
    all.push(
      await owner.patch(`/documents/${id}`, {notRenewing: random.chance(0.1)}),
    );
  }
  return {owner, member, all, current: all.filter(each => !each.notRenewing)};
}

const varied = await startVariedBusiness();

const idsOf = items => items.map(({id}) => id).sort();

async function assertListed(filters, expected, person = varied.owner) {
  assert.deepEqual(
    idsOf(await person.list('/documents', filters)),
    idsOf(expected),
    JSON.stringify(filters),
  );
}

const DAYS = ['2025-02-28', '2025-03-01', '2025-03-02', '2026-03-01'];

const withStatus = (status, today) =>
  varied.all.filter(each => documentStatus(each, today) === status);

test('the status filter agrees with the status rule on any day', async () => {
  for (const today of DAYS) {
    server.clock.set(`${today}T12:00:00Z`);
    for (const status of DOCUMENT_STATUSES) {
      await assertListed({status}, withStatus(status, today));
    }
  }
});

test('the counts agree with the status rule on any day', async () => {
  for (const today of DAYS) {
    server.clock.set(`${today}T12:00:00Z`);

    assert.deepEqual(await varied.owner.get('/documents/counts'), {
      active: withStatus('active', today).length,
      expiring: withStatus('expiring', today).length,
      expired: withStatus('expired', today).length,
    });
  }
});

const SEARCHES = [
  '1755',
  'cr2024',
  'CR-2025',
  'societe muller',
  'fire-safety',
  'permit FIRE',
  'رخصة',
  'lodz',
  'oneill',
  'e',
  '50%',
  '%',
  '_',
  '. -',
  '\\',
  "'",
  ' ',
];

test('the server finds what the phone’s offline search finds', async () => {
  for (const q of SEARCHES) {
    await assertListed(
      {q},
      varied.current.filter(each => matchesSearch(each, q)),
    );
  }
});

test('the counts follow the search', async () => {
  const found = await varied.owner.list('/documents', {q: 'fire'});

  const {active, expiring, expired} = await varied.owner.get(
    '/documents/counts?q=fire',
  );

  assert.equal(active + expiring + expired, found.length);
});

for (const field of ['companyId', 'branchId', 'categoryId', 'responsibleUid']) {
  test(`the list can be narrowed by ${field}`, async () => {
    const value = varied.current.find(each => each[field])[field];

    await assertListed(
      {[field]: value},
      varied.current.filter(each => each[field] === value),
    );
  });
}

test('an expiry range includes both its ends', async () => {
  const days = ['2025-03-01', '2025-03-02', '2025-03-08'];

  await assertListed(
    {expiresFrom: '2025-03-01', expiresTo: '2025-03-08'},
    varied.current.filter(each => days.includes(each.expiryDate)),
  );
});

test('an open-ended range leaves out what never expires', async () => {
  await assertListed(
    {expiresFrom: '2026-03-02'},
    varied.current.filter(each => each.expiryDate === '2026-03-02'),
  );
});

test('a member’s list holds only what is assigned to them', async () => {
  const {member, current} = varied;

  await assertListed(
    {},
    current.filter(each => each.responsibleUid === member.uid),
    member,
  );
});

test('a member cannot widen their list with a filter', async () => {
  const {owner, addDocument, addPerson} = await startBusiness(server);
  await addDocument({responsibleUid: owner.uid});

  await assertListed(
    {responsibleUid: owner.uid},
    [],
    await addPerson('member'),
  );
});

test('pages give each whole document once, by expiry, the lasting ones last', async () => {
  const placeOf = each => `${each.expiryDate ?? 'never'} ${each.id}`;
  const expected = varied.current.toSorted((one, other) =>
    placeOf(one) < placeOf(other) ? -1 : 1,
  );

  assert.deepEqual(await varied.owner.list('/documents', {limit: 7}), expected);
});

test('the order can be turned round', async () => {
  const ascending = await varied.owner.list('/documents');

  assert.deepEqual(
    await varied.owner.list('/documents', {order: 'desc', limit: 7}),
    ascending.reverse(),
  );
});

test('a page holds 50 unless another limit is asked for', async () => {
  assert.equal((await varied.owner.get('/documents')).items.length, 50);
});

test('deleting what was shown does not shift the next page', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const first = await addDocument({expiryDate: '2025-04-01'});
  await addDocument({title: 'Second', expiryDate: '2025-05-01'});
  const {nextCursor} = await owner.get('/documents?limit=1');

  await owner.delete(`/documents/${first.id}`);

  assert.deepEqual(
    titlesOf(await owner.get(`/documents?cursor=${nextCursor}`)),
    ['Second'],
  );
});

test('a search follows an edit', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {id} = await addDocument({title: 'Lease'});

  await owner.patch(`/documents/${id}`, {title: 'Permit'});

  assert.deepEqual(titlesOf(await owner.get('/documents?q=permit')), [
    'Permit',
  ]);
  assert.deepEqual(titlesOf(await owner.get('/documents?q=lease')), []);
});

test('text that grows when it is folded for search can still be saved', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const random = createRandom(1);
  const korean = () =>
    String.fromCharCode(
      ...Array.from({length: 120}, () => random.between(0xac00, 0xd7a3)),
    );

  const saved = await addDocument({
    title: korean(),
    number: korean(),
    issuer: korean(),
  });

  await assertListed({q: saved.title}, [saved], owner);
});

test('the list gives a document just as its own address does', async () => {
  const {owner, addDocument} = await startBusiness(server);
  server.clock.set('2025-03-01T09:00:00.120Z');
  const first = await addDocument({
    notes: 'A "B"\n\\ \u0007 🙂',
    renewalCost: '10.50',
  });
  const {id} = await owner.post(`/documents/${first.id}/renew`, {
    expiryDate: '2026-03-20',
  });
  await owner.patch(`/documents/${id}`, {renewalStarted: true});

  assert.deepEqual(await owner.list('/documents'), [
    await owner.get(`/documents/${id}`),
  ]);
});

test('a filter that is left blank filters nothing', async () => {
  const business = await startBusiness(server);
  await business.addDocument();

  const {items} = await business.owner.get(
    '/documents?q=&status=&expiresFrom=&cursor=',
  );

  assert.equal(items.length, 1);
});

test('a list shows a document just as its own call does', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {id} = await addDocument({
    expiryDate: '2025-03-20',
    renewalCost: '500',
  });
  await owner.patch(`/documents/${id}`, {renewalStarted: true});

  assert.deepEqual(await owner.list('/documents'), [
    await owner.get(`/documents/${id}`),
  ]);
});
