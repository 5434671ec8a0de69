import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness, titlesOf, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const GENERAL = {id: 'general'};

const say = (person, thread, text = 'Any news?') =>
  person.post('/messages', {threadId: thread.id, text});

const readUpTo = (person, {threadId, position}) =>
  person.post(`/threads/${threadId}/read`, {position});

const unreadOf = async person => (await person.get('/messages/unread')).unread;

/** The Member answers for the licence, and cannot see the lease. */
async function startWithTwoDocuments() {
  const {owner, addPerson, addDocument} = await startBusiness(server);
  const member = await addPerson('member');
  const licence = await addDocument({
    responsibleUid: member.uid,
    expiryDate: '2025-03-20',
  });
  const lease = await addDocument({title: 'Lease'});
  return {owner, member, licence, lease};
}

test("documents' threads are listed by their last message, from page to page", async () => {
  const {owner, licence, lease} = await startWithTwoDocuments();
  await say(owner, licence, 'first');
  await say(owner, lease, 'second');
  await say(owner, licence, 'third');
  await say(owner, GENERAL);
  const threads = await owner.list('/threads', {limit: 1});
  assert.deepEqual(
    threads.map(({title, lastMessage}) => [title, lastMessage.text]),
    [
      ['Trade licence', 'third'],
      ['Lease', 'second'],
    ],
  );
});

test('a thread is described alike in the list and on its own', async () => {
  const {owner, member, licence} = await startWithTwoDocuments();
  await say(owner, licence);
  await say(member, licence);
  const [listed] = await member.list('/threads');
  const alone = await member.get(`/threads/${licence.id}`);
  assert.deepEqual({...listed, members: alone.members}, alone);
});

test("a thread leads to its document's newest version", async () => {
  const {owner, licence} = await startWithTwoDocuments();
  await say(owner, licence);
  const renewed = await owner.post(`/documents/${licence.id}/renew`, {
    expiryDate: '2026-03-20',
  });
  assert.deepEqual(valuesOf(await owner.get('/threads'), 'documentId'), [
    renewed.id,
  ]);
  assert.equal(
    (await owner.get(`/threads/${licence.id}`)).documentId,
    renewed.id,
  );
});

test("a Member's list holds only the threads of their documents", async () => {
  const {owner, member, licence, lease} = await startWithTwoDocuments();
  await say(owner, licence);
  await say(owner, lease);
  assert.deepEqual(titlesOf(await member.get('/threads')), ['Trade licence']);
});

test('the unread total counts the channel and the threads that can be seen', async () => {
  const {owner, member, licence, lease} = await startWithTwoDocuments();
  for (const thread of [GENERAL, licence, licence, lease]) {
    await say(owner, thread);
  }
  assert.equal(await unreadOf(member), 3);
});

test("reading a document's thread takes it out of the total", async () => {
  const {owner, member, licence} = await startWithTwoDocuments();
  await say(owner, GENERAL);
  await readUpTo(member, await say(owner, licence));
  assert.equal(await unreadOf(member), 1);
});

test('a partly read thread leaves the total when its document is reassigned', async () => {
  const {owner, member, licence} = await startWithTwoDocuments();
  await readUpTo(member, await say(owner, licence));
  await say(owner, licence);
  await say(owner, GENERAL);
  await owner.patch(`/documents/${licence.id}`, {responsibleUid: null});
  assert.equal(await unreadOf(member), 1);
});

test('writing does not mark as read what its author has not seen', async () => {
  const {owner, member} = await startWithTwoDocuments();
  await say(owner, GENERAL);
  await say(member, GENERAL);
  assert.equal(await unreadOf(member), 1);
});

test("reading up to a message leaves only other people's later ones unread", async () => {
  const {owner, member} = await startWithTwoDocuments();
  const seen = await say(owner, GENERAL);
  await say(owner, GENERAL);
  await say(member, GENERAL);
  await readUpTo(member, seen);
  assert.equal(await unreadOf(member), 1);
});

test('a phone that is behind makes nothing unread again', async () => {
  const {owner, member} = await startWithTwoDocuments();
  const earlier = await say(owner, GENERAL);
  await readUpTo(member, await say(owner, GENERAL));
  await readUpTo(member, earlier);
  assert.equal(await unreadOf(member), 0);
});

test('a message cannot be read before it is written', async () => {
  const {owner, member} = await startWithTwoDocuments();
  const ahead = {threadId: 'general', position: 2 ** 40};
  await readUpTo(member, ahead);
  await say(owner, GENERAL);
  await readUpTo(member, ahead);
  await say(owner, GENERAL);
  assert.equal(await unreadOf(member), 1);
});

test("a Viewer's reading clears their own count and nobody else's", async () => {
  const {owner, addPerson} = await startBusiness(server);
  const viewer = await addPerson('viewer');
  const manager = await addPerson('manager');
  await readUpTo(viewer, await say(owner, GENERAL));
  assert.deepEqual([await unreadOf(viewer), await unreadOf(manager)], [0, 1]);
});
