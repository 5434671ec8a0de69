import assert from 'node:assert/strict';
import {test} from 'node:test';
import {uniq} from 'es-toolkit';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

async function startWithThree() {
  const business = await startBusiness(server);
  const member = await business.addPerson('member');
  const ids = [];
  for (const expiryDate of ['2025-03-10', '2025-03-20', '2026-01-01']) {
    ids.push((await business.addDocument({expiryDate})).id);
  }
  return {
    ...business,
    member,
    ids,
    column: async (field, query = '') =>
      valuesOf(await business.owner.get(`/documents?${query}`), field),
  };
}

test('reassigning several documents is announced once', async () => {
  const {owner, member, ids} = await startWithThree();

  await owner.patch('/documents', {ids, responsibleUid: member.uid});

  assert.deepEqual(valuesOf(await member.get('/notifications'), 'text'), [
    'Olivia Hart made you responsible for Trade licence and 2 more.',
  ]);
});

test('a selected document that has been renewed since is still changed', async () => {
  const {owner, ids, column} = await startWithThree();
  await owner.post(`/documents/${ids[0]}/renew`, {expiryDate: '2027-01-01'});

  await owner.patch('/documents', {ids, reminderDays: [60]});

  assert.deepEqual(await column('reminderDays'), [[60], [60], [60]]);
});

test('deleting several puts each in the bin', async () => {
  const {owner, ids} = await startWithThree();

  await owner.delete('/documents', {ids: ids.slice(1)});

  assert.equal((await owner.list('/bin')).length, 2);
});

test('"Not started" lists what is near its deadline and in nobody’s hands', async () => {
  const {owner, ids, column} = await startWithThree();
  await owner.patch(`/documents/${ids[0]}`, {renewalStarted: true});

  assert.deepEqual(await column('id', 'notStarted=true'), [ids[1]]);
});

test('"Nobody responsible" leaves out what is assigned', async () => {
  const {owner, member, ids, column} = await startWithThree();
  await owner.patch('/documents', {
    ids: ids.slice(1),
    responsibleUid: member.uid,
  });

  assert.deepEqual(await column('id', 'responsibleUid=nobody'), [ids[0]]);
});

test('a new passport takes its category’s reminder days', async () => {
  const {categories, addDocument} = await startBusiness(server);

  const passport = await addDocument({
    categoryId: categories.find(({preset}) => preset === 'passport').id,
  });

  assert.deepEqual(passport.reminderDays, [180, 90, 30]);
});

for (const applyToExisting of [true, false]) {
  test(`a category’s responsible person reaches existing documents: ${applyToExisting}`, async () => {
    const {owner, member, documentWith, column} = await startWithThree();

    await owner.patch(`/categories/${documentWith().categoryId}`, {
      responsibleUid: member.uid,
      applyToExisting,
    });

    assert.deepEqual(uniq(await column('responsibleUid')), [
      applyToExisting ? member.uid : null,
    ]);
  });
}

test('deleting an old version among others leaves the current one', async () => {
  const {owner, ids, column} = await startWithThree();
  await owner.post(`/documents/${ids[0]}/renew`, {expiryDate: '2027-01-01'});

  await owner.delete('/documents', {ids});

  assert.deepEqual(await column('expiryDate'), ['2027-01-01']);
});

test('a change to several says what it replaced unseen', async () => {
  const {owner, member, ids} = await startWithThree();
  await owner.patch(`/documents/${ids[1]}`, {responsibleUid: member.uid});

  const {overwritten} = await owner.patch('/documents', {
    ids,
    responsibleUid: owner.uid,
    previous: ids.map(() => ({responsibleUid: null})),
  });

  assert.deepEqual(overwritten, [
    {
      id: ids[1],
      title: 'Trade licence',
      field: 'responsibleUid',
      value: member.uid,
    },
  ]);
});

test('a category lets go of a person who is made a Viewer', async () => {
  const {owner, member, documentWith} = await startWithThree();
  const path = `/categories/${documentWith().categoryId}`;
  await owner.patch(path, {responsibleUid: member.uid});

  await owner.patch(`/members/${member.uid}`, {role: 'viewer'});

  assert.equal((await owner.get(path)).responsibleUid, null);
});
