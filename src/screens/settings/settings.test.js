import {preparePhone} from '../../../dev/testing/app/phone';
import {
  openApp,
  openScreen,
  returnToApp,
  see,
  tap,
  typeInto,
} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';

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
