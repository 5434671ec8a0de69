import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {setPlan} from '../../dev/people.js';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {messages} from './tables.js';

const server = await shareTestServer();

const textsIn = async (person, threadId = 'general') =>
  valuesOf(await person.get(`/messages?threadId=${threadId}`), 'text');

const countStored = workspaceId =>
  server.services.db.$count(messages, eq(messages.workspaceId, workspaceId));

test('a message that names no thread goes to the channel, trimmed and signed', async () => {
  const {id: workspaceId, owner} = await startBusiness(server);
  const id = randomUUID();
  await owner.post('/messages', {id, text: ' Two\nlines '});
  assert.deepEqual(await owner.list('/messages'), [
    {
      id,
      workspaceId,
      threadId: 'general',
      position: 1,
      authorUid: owner.uid,
      authorName: 'Olivia Hart',
      text: 'Two\nlines',
      mentions: [],
      createdAt: '2025-03-01T09:00:00.000Z',
    },
  ]);
});

test('a message holds from 1 to 2,000 characters', async () => {
  const {owner} = await startBusiness(server);
  const send = text => owner.post('/messages', {text});
  await send('a'.repeat(2000));
  await assert.rejects(send(' \n '), {fields: {text: 'This is required.'}});
  await assert.rejects(send('a'.repeat(2001)), {
    fields: {text: 'Use 2,000 characters or fewer.'},
  });
});

test('pages go back from the newest message, and one that arrives meanwhile shifts none', async () => {
  const {owner} = await startBusiness(server);
  for (const text of ['one', 'two', 'three']) {
    await owner.post('/messages', {text});
  }
  const newest = await owner.get('/messages?limit=2');
  await owner.post('/messages', {text: 'four'});
  const earlier = await owner.get(`/messages?cursor=${newest.nextCursor}`);
  assert.deepEqual(valuesOf(newest, 'text'), ['three', 'two']);
  assert.deepEqual(valuesOf(earlier, 'text'), ['one']);
});

test('messages sent at the same moment each get a place of their own', async () => {
  const {owner} = await startBusiness(server);
  await Promise.all(
    ['a', 'b', 'c'].map(text => owner.post('/messages', {text})),
  );
  assert.deepEqual(
    valuesOf(await owner.get('/messages'), 'position'),
    [3, 2, 1],
  );
});

test('a message that is sent again with its key is stored once', async () => {
  const {owner} = await startBusiness(server);
  const send = () =>
    owner.post('/messages', {text: 'Paid'}, {'Idempotency-Key': 'first'});
  await Promise.all([send(), send()]);
  assert.deepEqual(await textsIn(owner), ['Paid']);
});

test('a Viewer reads but cannot write', async () => {
  const {owner, addPerson} = await startBusiness(server);
  const viewer = await addPerson('viewer');
  await owner.post('/messages', {text: 'Welcome'});
  await assert.rejects(viewer.post('/messages', {text: 'Thanks'}), {
    code: 'forbidden',
  });
  assert.deepEqual(await textsIn(viewer), ['Welcome']);
});

test("someone over the plan's limit cannot write", async () => {
  const {id, member} = await startWithAssignedLicence(server);
  await setPlan(server, id, 'free');
  await assert.rejects(member.post('/messages', {text: 'Hello'}), {
    code: 'member_read_only',
  });
});

test("a Member loses a document's thread with the document", async () => {
  const {member, licence, edit} = await startWithAssignedLicence(server);
  const send = () =>
    member.post('/messages', {threadId: licence.id, text: 'On it'});
  await send();
  await edit({responsibleUid: null});
  await assert.rejects(send(), {status: 404});
  await assert.rejects(textsIn(member, licence.id), {status: 404});
  await assert.rejects(member.get(`/threads/${licence.id}`), {status: 404});
});

test('another workspace sees neither the channel nor a thread', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {owner: stranger} = await startBusiness(server);
  const licence = await addDocument();
  await owner.post('/messages', {text: 'Ours'});
  assert.deepEqual(await textsIn(stranger), []);
  await assert.rejects(textsIn(stranger, licence.id), {status: 404});
});

test('all versions of a document share one thread', async () => {
  const {owner, licence, renew} = await startWithAssignedLicence(server);
  await owner.post('/messages', {threadId: licence.id, text: 'Due soon'});
  const renewed = await renew();
  const sent = await owner.post('/messages', {
    threadId: renewed.id,
    text: 'Done',
  });
  assert.equal(sent.threadId, licence.id);
  assert.deepEqual(await textsIn(owner, licence.id), ['Done', 'Due soon']);
});

test('an author who has left is still named', async () => {
  const {owner, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  await member.post('/messages', {text: 'Goodbye'});
  await owner.delete(`/members/${member.uid}`);
  const [message] = await owner.list('/messages');
  assert.equal(message.authorName, 'Mina Okafor');
});

test('a deleted account leaves its messages without a name', async () => {
  const {owner, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  await member.post('/messages', {text: 'Goodbye'});
  await member.delete('/account');
  const [{text, authorName}] = await owner.list('/messages');
  assert.deepEqual({text, authorName}, {text: 'Goodbye', authorName: ''});
});

test('deleting a renewed document deletes its messages and no others', async () => {
  const {id, owner, licence, renew} = await startWithAssignedLicence(server);
  await owner.post('/messages', {threadId: licence.id, text: 'Due soon'});
  await owner.post('/messages', {text: 'Welcome'});
  await owner.delete(`/documents/${(await renew()).id}`);
  assert.equal(await countStored(id), 1);
  assert.deepEqual(await textsIn(owner), ['Welcome']);
});

test('deleting a workspace deletes its messages', async () => {
  const {id, owner} = await startBusiness(server);
  await owner.post('/messages', {text: 'Welcome'});
  await owner.delete(`/workspaces/${id}?confirmName=Harbor Group`);
  assert.equal(await countStored(id), 0);
});
