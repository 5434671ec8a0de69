import assert from 'node:assert/strict';
import {test} from 'node:test';
import problems from '@foredue/domain/locales/en';
import {startBusiness} from '../../../dev/testing/business.js';
import {shareTestServer} from '../../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const KEY = {'Idempotency-Key': 'write-1'};

test('a renewal that is sent again makes one version and one expense', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const path = `/documents/${(await addDocument()).id}`;
  const renewal = {expiryDate: '2026-03-20', cost: '500'};

  const first = await owner.post(`${path}/renew`, renewal, KEY);
  const again = await owner.post(`${path}/renew`, renewal, KEY);

  assert.deepEqual(again, first);
  assert.equal((await owner.list(`${path}/versions`)).length, 2);
  assert.equal((await owner.list('/expenses')).length, 1);
});

test('repeats at the same moment all get the one answer', async () => {
  const {owner, expenseWith} = await startBusiness(server);
  const send = () => owner.post('/expenses', expenseWith(), KEY);

  const answers = await Promise.all(Array.from({length: 12}, send));

  assert.deepEqual(await owner.list('/expenses'), [answers[0]]);
  assert.deepEqual(answers, Array(12).fill(answers[0]));
});

test('a repeated edit does not undo a later one', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const path = `/documents/${(await addDocument()).id}`;

  await owner.patch(path, {title: 'Earlier'}, KEY);
  await owner.patch(path, {title: 'Later'}, {'Idempotency-Key': 'write-2'});
  await owner.patch(path, {title: 'Earlier'}, KEY);

  assert.equal((await owner.get(path)).title, 'Later');
});

test('a repeated delete succeeds again', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const path = `/documents/${(await addDocument()).id}`;
  await owner.delete(path, undefined, KEY);

  const again = await owner.call('DELETE', path, undefined, KEY);

  assert.equal(again.status, 204);
});

test('a refused write does not spend its key', async () => {
  const {owner, documentWith} = await startBusiness(server);
  await assert.rejects(owner.post('/documents', {}, KEY), {status: 400});

  const saved = await owner.post('/documents', documentWith(), KEY);

  assert.equal(saved.title, 'Trade licence');
});

test('a key cannot be used for another call', async () => {
  const {owner, documentWith, expenseWith} = await startBusiness(server);
  await owner.post('/documents', documentWith(), KEY);

  await assert.rejects(owner.post('/expenses', expenseWith(), KEY), {
    status: 409,
    code: 'key_reused',
  });
});

test('one person’s key never gives away another’s answer', async () => {
  const {owner, documentWith, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  await owner.post('/documents', documentWith(), KEY);

  await assert.rejects(member.post('/documents', documentWith(), KEY), {
    status: 403,
  });
});

test('a key is remembered for 90 days', async () => {
  const {owner, documentWith} = await startBusiness(server);
  const send = () => owner.post('/documents', documentWith(), KEY);
  const {id} = await send();

  await server.cleanUpAt('2025-05-29T09:00:00Z');
  assert.equal((await send()).id, id);
  await server.cleanUpAt('2025-05-31T09:00:00Z');
  assert.notEqual((await send()).id, id);
});

test('an id that is taken is refused, and its record is left alone', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const stranger = await startBusiness(server);
  const licence = await addDocument();

  await assert.rejects(stranger.addDocument({id: licence.id, title: 'Mine'}), {
    status: 409,
    fields: {id: problems.idTaken},
  });

  assert.deepEqual(await owner.get(`/documents/${licence.id}`), licence);
});
