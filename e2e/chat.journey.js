import {expect, test} from './support/fixtures.js';

async function openGeneral(phone) {
  await phone.openMore('Chat');
  await phone.tap('General');
}

async function send(phone, text) {
  await phone.type('Message', text);
  await phone.tap('Send');
}

test('a mention on a document leads its reader there, and their answer shows by itself', async ({
  business,
  openPhone,
}) => {
  const member = await business.addPerson('member');
  await business.addPerson('member', 'Noah Other');
  await business.addDocument({responsibleUid: member.uid});

  const olivia = await openPhone(business.owner);
  await olivia.openTab('Documents');
  await olivia.tap('Trade licence');
  await olivia.tap('Conversation');
  await olivia.field('Message').pressSequentially('@');
  await expect(olivia.button('Mention')).toHaveText(['@Mina Okafor']);
  await olivia.tap('Mention');
  await olivia.page.keyboard.type('any news?');
  await olivia.tap('Send');
  await expect(olivia.text('09:0')).toBeVisible();

  const mina = await openPhone(member);
  await mina.tap('Notifications');
  await mina.tap(
    'Olivia Hart mentioned you on Trade licence: “@Mina Okafor any news?”',
  );
  await send(mina, 'Filed today');
  await expect(olivia.text('Filed today')).toBeVisible();
});

test('a Viewer reads the unread messages, and has nowhere to write', async ({
  business,
  openPhone,
}) => {
  const {id: threadId} = await business.addDocument();
  await business.owner.post('/messages', {text: 'Welcome'});
  await business.owner.post('/messages', {threadId, text: 'Due soon'});

  const phone = await openPhone(await business.addPerson('viewer'));
  await phone.openMore('Chat 2 unread messages');
  await phone.tap(/^Trade licence.* 1 unread message$/);
  await expect(phone.text('Due soon', {exact: true})).toBeVisible();
  await expect(phone.text('As a Viewer you can read here')).toBeVisible();
  await expect(phone.field('Message')).toHaveCount(0);
  await phone.tap('Back');
  await expect(phone.heading('Chat')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('Chat 1 unread message')).toBeVisible();
});

test('a message written offline outlives a restart, and is sent once', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await openGeneral(phone);
  await phone.cutOffServer();
  await send(phone, 'No signal here');
  await expect(phone.text('Waiting', {exact: true})).toBeVisible();

  await phone.restart();
  await openGeneral(phone);
  await expect(phone.text('No signal here')).toBeVisible();
  await phone.restoreServer();
  await expect(phone.text('Waiting', {exact: true})).toBeHidden();
  await expect(phone.text('No signal here')).toHaveCount(1);
  expect(await business.owner.list('/messages')).toHaveLength(1);
});

test('a sent message stays on show while it cannot be fetched back', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await openGeneral(phone);
  await expect(phone.text('No messages yet')).toBeVisible();
  await phone.page.route(/\/messages\?threadId/, route =>
    route.fulfill({status: 502}),
  );
  await send(phone, 'Rent is paid');
  await expect(phone.text('09:0')).toBeVisible();
  await expect(phone.text('Rent is paid')).toBeVisible();
});

test('a refused message goes back into the field, and is there on coming back', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await openGeneral(phone);
  const error = {code: 'forbidden', message: 'Your role does not allow this.'};
  await phone.page.route('**/messages', route =>
    route.fulfill({status: 403, json: {error}}),
  );
  await send(phone, 'Rent is paid');
  await expect(phone.text(error.message)).toBeVisible();
  await expect(phone.text('No messages yet')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('General');
  await expect(phone.field('Message')).toHaveValue('Rent is paid');
});

test('a long thread opens at its newest message, and scrolls back to its first', async ({
  business,
  openPhone,
}) => {
  for (let number = 1; number <= 60; number++) {
    await business.owner.post('/messages', {text: `Note ${number}`});
  }
  const phone = await openPhone(business.owner);
  const note = number => phone.text(`Note ${number}`, {exact: true});
  await openGeneral(phone);
  await expect(note(60)).toBeInViewport();

  await note(60).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000);
    await expect(note(1)).toBeInViewport({timeout: 200});
  }).toPass();
});
