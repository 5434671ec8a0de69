import assert from 'node:assert/strict';
import {test} from 'node:test';
import problems from '@foredue/domain/locales/en';
import {pick} from 'es-toolkit';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

async function withLicence(fields) {
  const business = await startBusiness(server);
  const licence = await business.addDocument({
    expiryDate: '2025-03-20',
    ...fields,
  });
  const path = `/documents/${licence.id}`;
  const renew = renewal =>
    business.owner.post(`${path}/renew`, {
      expiryDate: '2026-03-20',
      ...renewal,
    });
  return {...business, licence, path, renew};
}

test('a renewal makes an active version 2 and archives version 1', async () => {
  const {owner, path, renew} = await withLicence();

  await renew();

  const history = await owner.get(`${path}/versions`);
  assert.deepEqual(valuesOf(history, 'version'), [2, 1]);
  assert.deepEqual(valuesOf(history, 'status'), ['active', 'archived']);
});

test('the new version keeps what the renewal does not give', async () => {
  const fields = {
    number: 'TL-1',
    issuer: 'Port',
    reminderDays: [90],
    notes: 'Hall 2',
  };
  const {licence, renew} = await withLicence(fields);
  const kept = [...Object.keys(fields), 'title', 'categoryId', 'lastingId'];

  assert.deepEqual(pick(await renew(), kept), pick(licence, kept));
});

test('each version has its own files', async () => {
  const {owner, path, renew} = await withLicence();
  const pdf = await certificatePdf();
  const oldKey = await owner.upload(pdf, 'old.pdf');
  const newKey = await owner.upload(pdf, 'new.pdf');
  await owner.patch(path, {addFileKeys: [oldKey]});

  await renew({fileKeys: [newKey]});

  const history = await owner.get(`${path}/versions`);
  assert.deepEqual(valuesOf(history, 'fileKeys'), [[newKey], [oldKey]]);
});

test('a renewal’s cost is an unpaid Renewal expense, due today', async () => {
  const {owner, categories, renew} = await withLicence();

  const renewed = await renew({cost: '500'});

  const expected = {
    amount: '500.00',
    status: 'unpaid',
    dueDate: '2025-03-01',
    documentId: renewed.id,
    categoryId: categories.find(({name}) => name === 'Renewal').id,
  };
  const {items} = await owner.get('/expenses');
  assert.deepEqual(
    items.map(each => pick(each, Object.keys(expected))),
    [expected],
  );
});

test('the cost starts as the document’s renewal cost', async () => {
  const {owner, renew} = await withLicence({renewalCost: '480'});

  await renew();

  assert.deepEqual(valuesOf(await owner.get('/expenses'), 'amount'), [
    '480.00',
  ]);
});

test('a renewal that cost nothing makes no expense', async () => {
  const {owner, renew} = await withLicence({renewalCost: '480'});

  await renew({cost: null});

  assert.deepEqual((await owner.get('/expenses')).items, []);
});

test('the new expiry must be later than the old one', async () => {
  const {renew} = await withLicence();

  await assert.rejects(renew({expiryDate: '2025-03-20'}), {
    fields: {expiryDate: problems.expiryNotLater},
  });
});

test('a refused renewal leaves the document as it was', async () => {
  const {owner, licence, path, renew} = await withLicence();

  await assert.rejects(renew({id: licence.id, cost: '500'}), {status: 409});

  assert.deepEqual((await owner.get(`${path}/versions`)).items, [licence]);
});

test('of renewals made at the same moment, one succeeds', async () => {
  const {owner, renew} = await withLicence({renewalCost: '500'});

  const outcomes = await Promise.allSettled([renew(), renew(), renew()]);

  assert.deepEqual(
    outcomes.flatMap(({reason}) => reason?.code ?? []),
    ['already_renewed', 'already_renewed'],
  );
  assert.equal((await owner.get('/expenses')).items.length, 1);
});

test('the new version’s renewal has not been started', async () => {
  const {owner, path, renew} = await withLicence();
  await owner.patch(path, {renewalStarted: true});

  assert.equal((await renew()).renewalStartedAt, null);
});

test('a replaced version can no longer be edited', async () => {
  const {owner, path, renew} = await withLicence();
  await renew();

  await assert.rejects(owner.patch(path, {notes: 'Late'}), {
    status: 409,
    code: 'already_renewed',
  });
});

test('whoever takes a document over sees its history too', async () => {
  const {owner, addPerson, path, renew} = await withLicence();
  const member = await addPerson('member');
  const renewed = await renew();

  await owner.patch(`/documents/${renewed.id}`, {responsibleUid: member.uid});

  assert.equal((await member.get(path)).version, 1);
});

test('deleting a document deletes its history', async () => {
  const {owner, path, renew} = await withLicence();

  await owner.delete(`/documents/${(await renew()).id}`);

  await assert.rejects(owner.get(path), {status: 404});
});

test('deleting a document keeps its expenses', async () => {
  const {owner, renew} = await withLicence({renewalCost: '500'});

  await owner.delete(`/documents/${(await renew()).id}`);

  assert.deepEqual(valuesOf(await owner.get('/expenses'), 'documentId'), [
    null,
  ]);
});

test('a member cannot renew what was marked as not renewing', async () => {
  const {member, licence, edit} = await startWithAssignedLicence(server);
  await edit({notRenewing: true});

  await assert.rejects(
    member.post(`/documents/${licence.id}/renew`, {expiryDate: '2026-03-20'}),
    {code: 'forbidden'},
  );
});

test('editing the expiry to next year ends the renewal under way', async () => {
  const {edit} = await startWithAssignedLicence(server);
  await edit({renewalStarted: true});

  const edited = await edit({expiryDate: '2026-03-20'});

  assert.equal(edited.renewalStartedAt, null);
});

test('a member who became a viewer is not given the renewal’s expense', async () => {
  const {owner, member, renew} = await startWithAssignedLicence(server, {
    renewalCost: '500',
  });
  await owner.patch(`/members/${member.uid}`, {role: 'viewer'});

  await renew();

  assert.deepEqual(valuesOf(await owner.get('/expenses'), 'responsibleUid'), [
    null,
  ]);
});

test('correcting the expiry by a few days leaves the renewal under way', async () => {
  const {edit} = await startWithAssignedLicence(server);
  const {renewalStartedAt} = await edit({renewalStarted: true});

  const edited = await edit({expiryDate: '2025-03-23'});

  assert.equal(edited.renewalStartedAt, renewalStartedAt);
});

test('what a renewal cost becomes the new version’s renewal cost', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {id} = await addDocument({renewalCost: '300'});

  const renewed = await owner.post(`/documents/${id}/renew`, {
    expiryDate: '2026-03-20',
    cost: '500',
  });

  assert.equal(renewed.renewalCost, '500.00');
});

for (const [choice, expected] of [
  [{alreadyPaid: true}, [['paid', '2025-03-01']]],
  [{dueDate: '2025-04-15'}, [['unpaid', '2025-04-15']]],
  [{noExpense: true}, []],
]) {
  test(`a renewal with ${JSON.stringify(choice)} adds its expense accordingly`, async () => {
    const {owner, addDocument} = await startBusiness(server);
    const {id} = await addDocument({expiryDate: '2025-03-20'});

    await owner.post(`/documents/${id}/renew`, {
      expiryDate: '2026-03-20',
      cost: '500',
      ...choice,
    });

    assert.deepEqual(
      (await owner.list('/expenses')).map(({status, dueDate}) => [
        status,
        dueDate,
      ]),
      expected,
    );
  });
}
