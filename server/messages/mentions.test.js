import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

/** `mention` has the Owner name the Member, whose inbox `inbox` reads. */
async function startMentioning() {
  const business = await startWithAssignedLicence(server);
  const {owner, member} = business;
  return {
    ...business,
    mention: fields =>
      owner.post('/messages', {
        text: 'Any news?',
        mentions: [member.uid],
        ...fields,
      }),
    inbox: async field =>
      (await member.list('/notifications'))
        .filter(({kind}) => kind !== 'assigned')
        .map(entry => entry[field]),
  };
}

test('a thread offers for mention those who have joined and can see it', async () => {
  const {owner, member, licence, addPerson} = await startMentioning();
  await addPerson('member', 'Noah Other');
  await owner.post('/members', {email: 'new@harbor.example', role: 'manager'});
  const {members} = await member.get(`/threads/${licence.id}`);
  assert.deepEqual(
    members.map(({displayName}) => displayName),
    ['Olivia Hart', 'Marcus Bell', 'Mina Okafor'],
  );
});

test('a mention puts one entry in the inbox, which leads to the thread', async () => {
  const {member, licence, mention, inbox} = await startMentioning();
  await mention({threadId: licence.id, mentions: [member.uid, member.uid]});
  assert.deepEqual(await inbox('text'), [
    'Olivia Hart mentioned you on Trade licence: “Any news?”',
  ]);
  assert.deepEqual(await inbox('targetId'), [licence.id]);
});

test("the entry is in its reader's language, and quotes the message as typed", async () => {
  const {member, mention, inbox} = await startMentioning();
  await member.patch(`/members/${member.uid}`, {language: 'es'});
  const text = '<b>{{author}}</b> $t(errors.invalid) $& 1/2';
  await mention({text});
  assert.deepEqual(await inbox('text'), [
    `Olivia Hart te mencionó en General: «${text}»`,
  ]);
});

test('a long message is quoted up to a whole character', async () => {
  const {mention, inbox} = await startMentioning();
  const start = `${'a'.repeat(119)}👍🏽`;
  await mention({text: `${start} and more`});
  assert.deepEqual(await inbox('text'), [
    `Olivia Hart mentioned you in General: “${start}…”`,
  ]);
});

test('someone who cannot see the thread is not mentioned, and the message still goes', async () => {
  const {owner, member, licence, edit, mention, inbox} =
    await startMentioning();
  await edit({responsibleUid: null});
  const sent = await mention({
    threadId: licence.id,
    mentions: [member.uid, randomUUID()],
  });
  await edit({responsibleUid: member.uid});
  assert.deepEqual(await owner.list('/messages', {threadId: licence.id}), [
    {...sent, mentions: []},
  ]);
  assert.deepEqual(await inbox('text'), []);
});

test('naming oneself notifies nobody', async () => {
  const {owner, mention} = await startMentioning();
  await mention({mentions: [owner.uid]});
  assert.deepEqual(await owner.list('/notifications'), []);
});

test('reading a thread marks its mentions read, and no others', async () => {
  const {member, licence, mention, inbox} = await startMentioning();
  await mention({threadId: licence.id});
  const {position} = await mention();
  await member.post('/threads/general/read', {position});
  assert.deepEqual(await inbox('read'), [true, false]);
});

test('a name typed in full notifies without being picked, in any letter case', async () => {
  const {mention, inbox} = await startMentioning();

  await mention({text: '@mina okafor any news?', mentions: []});

  assert.deepEqual(await inbox('kind'), ['mention']);
});
