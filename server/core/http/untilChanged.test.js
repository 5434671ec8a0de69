import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness} from '../../../dev/testing/business.js';
import {shareTestServer} from '../../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const NONE = {active: 0, expiring: 0, expired: 0};

const countsFor = person => person.get('/documents/counts');

/** A business whose one document expires today, and has been counted. */
async function startCountedBusiness() {
  const business = await startBusiness(server);
  const colleague = await business.addPerson('manager');
  const member = await business.addPerson('member');
  const document = await business.addDocument({expiryDate: '2025-03-01'});
  await Promise.all([business.owner, colleague].map(countsFor));
  return {...business, colleague, member, document};
}

test('a colleague’s write shows in the next count', async () => {
  const {owner, colleague, document} = await startCountedBusiness();

  await colleague.delete(`/documents/${document.id}`);

  assert.deepEqual(await countsFor(owner), NONE);
});

test('a new day is counted afresh', async () => {
  const {owner} = await startCountedBusiness();

  server.clock.set('2025-03-02T00:00:00Z');

  assert.deepEqual(await countsFor(owner), {...NONE, expired: 1});
});

test('one person’s count is not given to another', async () => {
  const {member} = await startCountedBusiness();

  assert.deepEqual(await countsFor(member), NONE);
});

test('a Manager who is made a Member no longer counts everything', async () => {
  const {owner, colleague} = await startCountedBusiness();

  await owner.patch(`/members/${colleague.uid}`, {role: 'member'});

  assert.deepEqual(await countsFor(colleague), NONE);
});

test('another filter is counted apart', async () => {
  const {owner} = await startCountedBusiness();

  assert.deepEqual(await owner.get('/documents/counts?q=passport'), NONE);
});
