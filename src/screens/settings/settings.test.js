import {screen} from '@testing-library/react-native';
import {preparePhone} from '../../../dev/testing/app/phone';
import {
  openApp,
  openScreen,
  returnToApp,
  see,
  tap,
  tapEach,
  typeInto,
} from '../../../dev/testing/app/screens';
import {refuseAddress, startBusiness} from '../../../dev/testing/app/server';
import {until} from '../../../dev/testing/until';

let business, owner;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
});

const saved = async () => (await owner.get('/me')).member;

test('a phone in another language takes the person’s saved one', async () => {
  await owner.patch(`/members/${owner.uid}`, {language: 'es'});
  await openScreen(owner, 'Categories');

  expect(await see('Licencia')).toBeOnTheScreen();
  expect((await saved()).language).toBe('es');
});

test('correcting a WhatsApp number leaves that channel off', async () => {
  await owner.patch(`/members/${owner.uid}`, {
    whatsapp: '+34612345678',
    whatsappOptIn: true,
  });
  await openScreen(owner, 'WhatsApp');
  typeInto('WhatsApp number', '+34612345679');
  await tap('Save');
  await see('Saved');

  expect((await saved()).channels.whatsapp).toBe(false);
});

test('a phone that was signed out from another says so', async () => {
  await openApp(await preparePhone(owner));
  await owner.post('/auth/sign-out-everywhere');
  returnToApp();

  expect(await see('You have been signed out')).toBeOnTheScreen();
});

test('WhatsApp can be turned off while its number stays', async () => {
  await owner.patch(`/members/${owner.uid}`, {
    whatsapp: '+34612345678',
    whatsappOptIn: true,
    channels: {whatsapp: true},
  });
  await openScreen(owner, 'Settings');

  await tap('WhatsApp');

  await until(async () => !(await saved()).channels.whatsapp);
  expect((await saved()).whatsapp).toBe('+34612345678');
});

test('a test reminder reports how each channel did', async () => {
  await refuseAddress(owner);
  await openScreen(owner, 'Settings');

  await tap('Send me a test reminder');

  await see('Test reminder');
  expect(
    screen.getAllByText(/^(Sent|Failed|Off)$/).map(({props}) => props.children),
  ).toEqual(['Sent', 'Failed', 'Off']);
});

test('denied notifications show a banner that points to the settings', async () => {
  const phone = await preparePhone(owner);
  phone.device.alerts.permission = async () => 'denied';

  await openApp(phone);

  expect(await see(/^Notifications are off/)).toBeOnTheScreen();
});

test('choosing Spanish changes the screens, and is saved for the reminders', async () => {
  await openScreen(owner, 'Settings');

  await tapEach('Language', 'Español');

  await see('Ajustes');
  expect((await saved()).language).toBe('es');
});

test('the last Owner is told why their account cannot be deleted', async () => {
  await openScreen(owner, 'Settings');

  await tapEach('Delete my account', 'Delete my account');

  expect(await see(/^Harbor Group needs an Owner/)).toBeOnTheScreen();
});

test('deleting the workspace leads back to Welcome', async () => {
  await openScreen(owner, 'DeleteWorkspace');

  typeInto('Name', 'Harbor Group');
  await tapEach('Delete for good', 'Continue');

  expect(await see('Welcome')).toBeOnTheScreen();
});
