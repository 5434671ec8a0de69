import {expect, test} from './support/fixtures.js';
import {
  createWorkspace,
  openDocument,
  signIn,
  startDocument,
} from './support/steps.js';

/** The deadline with its status chip. */
const deadline = (phone, words) =>
  phone.text(words, {exact: true}).locator('..');

test('a new user signs up, adds a document, is reminded and renews it', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await signIn(phone, server, 'nadia@juniper.example');
  await createWorkspace(phone, 'Juniper Bakery');
  await phone.tap('Add your first company');
  await phone.type('Name', 'Juniper Ltd');
  await phone.tap(/^Save$/);
  await startDocument(phone, 'Trade licence');
  await phone.chooseDay('Expiry date', '2025-03-20');
  await phone.tap(/^Save$/);
  await expect(phone.text('Next reminder 13 Mar 2025')).toBeVisible();

  await server.sweepAt('2025-03-13T06:00:00Z');
  expect(
    server.mailbox.to('nadia@juniper.example').map(mail => mail.subject),
  ).toContain('Trade licence expires in 7 days');
  await phone.restart();
  await phone.tap('Notifications');
  await phone.tap('Trade licence expires in 7 days');
  await phone.tap('Renew');
  await phone.control('radio', '+1 year').click();
  await phone.tap('Save renewal');

  await expect(deadline(phone, 'Expires 20 Mar 2026')).toContainText('Active');
});

test('a new workspace shows zero counts and asks for a first company', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await signIn(phone, server, 'nadia@juniper.example');
  await createWorkspace(phone, 'Juniper Bakery');

  await expect(phone.button('Add your first company')).toBeVisible();
  await expect(phone.button(/^0 (Active|Expiring|Expired)$/)).toHaveCount(3);
});

test('a saved document is expiring, with its past reminder skipped', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await startDocument(phone, 'Trade licence');
  await phone.chooseDay('Expiry date', '2025-03-20');
  await phone.control('checkbox', '1 day').click();
  await phone.tap(/^Save$/);

  await expect(deadline(phone, 'Expires 20 Mar 2025')).toContainText(
    'Expiring',
  );
  await phone.tap('Reminders');
  await expect(phone.text('13 March 2025')).toBeVisible();
  await expect(phone.text(/18 Feb/)).toHaveCount(0);
});

test('renewing makes version 2, cancels the old reminders and adds an unpaid expense', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({expiryDate: '2025-03-20'});
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.tap('Renew');
  await phone.chooseDay('New expiry date', '2026-04-30');
  await phone.type('Cost', '500');
  await phone.tap('Save renewal');

  await expect(phone.text('Version 2 · current')).toBeVisible();
  await expect(deadline(phone, 'Expires 30 Apr 2026')).toContainText('Active');
  await phone.tap('Version 1');
  await phone.tap('Reminders');
  await expect(phone.text('Cancelled').first()).toBeVisible();
  await expect(phone.heading('To come')).toHaveCount(0);
  await phone.restart();
  await phone.openTab('Expenses');
  await expect(phone.button('Mark paid: Trade licence, $500.00')).toBeVisible();
});

test('a form names what is wrong and keeps what was typed', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await startDocument(phone, 'Trade licence');
  await phone.type('Renewal cost', '1.200');
  await phone.tap(/^Save$/);

  await expect(phone.text('Choose the expiry date, or turn on')).toBeVisible();
  await expect(
    phone.text('This could mean thousands or decimals'),
  ).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.field('Title')).toHaveValue('Trade licence');
});

test('the team sees who started a renewal', async ({business, openPhone}) => {
  const member = await business.addPerson('member');
  await business.addDocument({
    expiryDate: '2025-03-20',
    responsibleUid: member.uid,
  });
  const members = await openPhone(member);
  await openDocument(members);
  await members.control('switch', 'Renewal started').click();

  const owners = await openPhone(business.owner);
  await openDocument(owners);
  await expect(owners.text('Mina Okafor, 1 Mar 2025, 09:00')).toBeVisible();
});

test('a document that is not being renewed is found only among the archived', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({expiryDate: '2025-03-20'});
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.choose('More actions', 'Not renewing');
  await phone.tap('Back');
  await expect(phone.text('No documents yet')).toBeVisible();

  await phone.tap('Filters');
  await phone.choose('Status', 'Archived');
  await phone.tap('Apply');
  await expect(phone.button('Trade licence')).toContainText('Not renewing');
});

test('a document is deleted after a confirmation', async ({
  business,
  openPhone,
}) => {
  await business.addDocument();
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.choose('More actions', 'Delete');
  await phone.heading('Delete Trade licence?').waitFor();
  await phone.tap('Delete');

  await expect.poll(() => business.owner.list('/documents')).toEqual([]);
});

test('clearing an expiry date does not mean that it never expires', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({expiryDate: '2025-03-20'});
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.tap('Edit');
  await phone.choose('Expiry date', 'Clear the date');
  await phone.tap(/^Save$/);

  await expect(phone.text('Choose the expiry date, or turn on')).toBeVisible();
});
