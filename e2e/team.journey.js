import {expect, test} from './support/fixtures.js';
import {openDocument, signIn} from './support/steps.js';

test('with WhatsApp off, a reminder comes in the app and by email only', async ({
  server,
  business,
  openPhone,
}) => {
  const member = await business.addPerson('member');
  await business.addDocument({
    expiryDate: '2025-03-08',
    responsibleUid: member.uid,
  });
  const phone = await openPhone(member);
  await phone.openMore('Settings');
  await phone.tap('WhatsApp number');
  await phone.type('WhatsApp number', '+34 612 345 678');
  await phone.control('switch', 'Send me reminders on WhatsApp').click();
  await phone.tap('Save');
  await phone.control('switch', 'WhatsApp').click();
  await expect
    .poll(() => member.get('/me'))
    .toMatchObject({
      member: {whatsappOptIn: true, channels: {whatsapp: false}},
    });

  await server.sweep();

  await phone.restart();
  await phone.tap('Notifications');
  await expect(phone.button('Trade licence expires in 7 days')).toBeVisible();
  expect(server.mailbox.to(member.email).at(-1).subject).toBe(
    'Trade licence expires in 7 days',
  );
  expect(server.whatsApp.messages).toEqual([]);
});

test('a viewer is shown no way to edit or delete a document', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({expiryDate: '2025-03-20'});
  const phone = await openPhone(await business.addPerson('viewer'));
  await openDocument(phone);

  await expect(phone.button('Share')).toBeVisible();
  await expect(phone.button(/^(Edit|More actions|Renew|Delete)$/)).toHaveCount(
    0,
  );
});

test('an invited person signs in and joins the workspace', async ({
  server,
  business,
  openPhone,
}) => {
  const owners = await openPhone(business.owner);
  await owners.openMore('Team');
  await owners.tap('Invite someone');
  await owners.type('Email', ' Sam@Harbor.example ');
  await owners.choose('Role', 'Manager');
  await owners.tap('Send invitation');
  await expect(owners.button('sam')).toContainText('Invited');

  const sams = await openPhone();
  await signIn(sams, server, 'sam@harbor.example');
  await sams.choose('Join by invitation', 'Join Harbor Group');
  await expect(sams.heading('Harbor Group')).toBeVisible();
});

test('removing a member hands their documents to someone else', async ({
  business,
  openPhone,
}) => {
  const manager = await business.addPerson('manager');
  const member = await business.addPerson('member');
  const {id} = await business.addDocument({responsibleUid: member.uid});
  const phone = await openPhone(business.owner);
  await phone.openMore('Team');
  await phone.choose('Mina Okafor', 'Remove from the team');
  await phone.text('Mina Okafor is responsible for 1 document.').waitFor();
  await phone.choose('Marcus Bell', 'Remove from the team');

  await expect
    .poll(() => business.owner.get(`/documents/${id}`))
    .toMatchObject({responsibleUid: manager.uid});
});

test('a failed reminder leads from the Dashboard to its reason', async ({
  server,
  business,
  openPhone,
}) => {
  const member = await business.addPerson('member');
  await business.addDocument({
    expiryDate: '2025-03-08',
    responsibleUid: member.uid,
  });
  server.mailbox.unknownAddresses.add(member.email);
  await server.sweep();

  const phone = await openPhone(business.owner);
  await phone.tap('1 document needs attention');
  await phone.tap('Trade licence Its last reminder failed');
  await phone.tap('Reminders');
  await expect(phone.text('The mail server refused the address')).toBeVisible();
});

test('a test reminder reports how each channel did', async ({
  server,
  business,
  openPhone,
}) => {
  server.mailbox.isDown = true;
  const phone = await openPhone(business.owner);
  await phone.openMore('Settings');
  await phone.tap('Send me a test reminder');

  await expect(phone.control('dialog', 'Test reminder')).toContainText(
    /In app.*Sent.*Email.*Failed.*WhatsApp.*Off/,
  );
});

test('denied notifications show a banner that points to the settings', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await phone.deny('notifications');
  await phone.openMore('Settings');

  await expect(phone.button('Notifications are off.')).toBeVisible();
});

test('choosing Spanish changes the screens and the reminders', async ({
  server,
  business,
  openPhone,
}) => {
  await business.addDocument({expiryDate: '2025-03-08'});
  const phone = await openPhone(business.owner);
  await phone.openMore('Settings');
  await phone.choose('Language', 'Español');
  await expect(phone.heading('Ajustes')).toBeVisible();
  await expect
    .poll(() => business.owner.get('/me'))
    .toMatchObject({member: {language: 'es'}});

  await server.sweep();
  expect(server.mailbox.messages.at(-1).subject).toBe(
    'Trade licence vence en 7 días',
  );
});

test('the last Owner deletes the workspace before their account', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await phone.openMore('Settings');
  await phone.choose('Delete my account', 'Delete my account');
  await expect(phone.text('Harbor Group needs an Owner.')).toBeVisible();

  await phone.tap('Delete workspace');
  await phone.type('Name', 'Harbor Group');
  await phone.tap('Delete for good');
  await phone.heading('Welcome').waitFor();
  await phone.choose('Delete my account', 'Delete my account');
  await expect(phone.button('Send code')).toBeVisible();
});
