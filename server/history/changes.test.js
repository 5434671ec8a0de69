import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const copyOf = person => person.get('/changes');
const changesAfter = (person, {cursor}) =>
  person.get(`/changes?after=${cursor}`);
const ofKind = ({items}, wanted) => items.filter(({kind}) => kind === wanted);

test('with no cursor, every version of a document comes as the API shows it', async () => {
  const {owner, licence, renew} = await startWithAssignedLicence(server);
  const renewed = await renew();

  assert.deepEqual(
    ofKind(await copyOf(owner), 'document').map(({record}) => record),
    [await owner.get(`/documents/${licence.id}`), renewed],
  );
});

test('with nothing changed, the answer is empty and the cursor stays', async () => {
  const {owner} = await startBusiness(server);
  const {cursor} = await copyOf(owner);

  assert.deepEqual(await changesAfter(owner, {cursor}), {
    items: [],
    cursor,
    hasMore: false,
    startOver: false,
  });
});

test('a deleted document comes with no record', async () => {
  const {owner, licence} = await startWithAssignedLicence(server);
  const copy = await copyOf(owner);

  await owner.delete(`/documents/${licence.id}`);

  assert.deepEqual((await changesAfter(owner, copy)).items, [
    {kind: 'document', id: licence.id, record: null},
  ]);
});

test('a document that is no longer a Member’s comes to them with no record', async () => {
  const {member, licence, edit} = await startWithAssignedLicence(server);
  const copy = await copyOf(member);

  await edit({responsibleUid: null});

  assert.deepEqual((await changesAfter(member, copy)).items, [
    {kind: 'document', id: licence.id, record: null},
  ]);
});

test('a Member hears nothing of what was never theirs', async () => {
  const {member, addExpense} = await startWithAssignedLicence(server);
  const copy = await copyOf(member);

  await addExpense({title: 'Payroll'});

  assert.deepEqual((await changesAfter(member, copy)).items, []);
});

test('a change of the workspace’s own settings comes too', async () => {
  const {id, owner} = await startBusiness(server);
  const copy = await copyOf(owner);

  await owner.patch(`/workspaces/${id}`, {currency: 'EUR'});

  assert.equal(
    ofKind(await changesAfter(owner, copy), 'workspace')[0].record.currency,
    'EUR',
  );
});

test('a change of role starts the copy over', async () => {
  const {owner, manager} = await startWithAssignedLicence(server);
  const copy = await copyOf(manager);

  await owner.patch(`/members/${manager.uid}`, {role: 'member'});

  const page = await changesAfter(manager, copy);
  assert.deepEqual([page.startOver, ofKind(page, 'document')], [true, []]);
});

test('an expense that moves behind the cursor during the first copy still arrives', async () => {
  const {owner, addExpense} = await startBusiness(server);
  for (let series = 0; series < 9; series += 1) {
    await addExpense({dueDate: '2015-06-01', recurrence: 'monthly'});
  }
  const {id} = await addExpense({dueDate: '2030-01-01'});
  let page = await copyOf(owner);
  await owner.patch(`/expenses/${id}`, {dueDate: '2010-01-01'});

  const later = [];
  while (page.hasMore) {
    page = await changesAfter(owner, page);
    later.push(...page.items);
  }

  assert.equal(later.find(item => item.id === id).record.dueDate, '2010-01-01');
});
