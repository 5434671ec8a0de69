import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LONG_CODE_DIGITS} from '@foredue/domain/schemas/auth';
import {uniq} from 'es-toolkit';
import {createApiClient} from '../../dev/apiClient.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {clientWith, signIn} from '../../dev/testing/signIn.js';
import {countUse} from '../core/access/rateLimits.js';
import {sendCode, spendCode} from './codes.js';
import {signInCodes} from './tables.js';

const server = await startEmptiedServer({now: '2025-03-01T09:00Z'});
const phone = createApiClient(server.url);
const EMAIL = 'ana@harbor.example';

const askForCode = (email = EMAIL, headers) =>
  phone.call('POST', '/auth/code', {email}, headers);

async function emailedCode() {
  await askForCode();
  return server.mailbox.lastCodeFor(EMAIL);
}

async function statusFor(code, email = EMAIL) {
  const {status} = await phone.call('POST', '/auth/verify', {email, code});
  return status;
}

const atOnce = (length, work) =>
  Promise.all(Array.from({length}, (_, index) => work(index)));

const guessWrongly = (times, code) =>
  atOnce(times, () => statusFor(code === '000000' ? '111111' : '000000'));

test('the emailed code signs a new person in, with no workspace yet', async () => {
  const person = clientWith(server, await signIn(server, EMAIL));
  assert.deepEqual((await person.get('/workspaces')).items, []);
  await assert.rejects(person.get('/dashboard'), /403.*no_workspace/);
});

test('an address is the same whatever its letter case and surrounding spaces', async () => {
  await askForCode(' Ana@Harbor.example ');
  const code = server.mailbox.lastCodeFor(EMAIL);
  assert.equal(await statusFor(code, 'ANA@harbor.example'), 200);
});

test('a code is not stored as it was sent', async () => {
  const code = await emailedCode();
  const [stored] = await server.services.db.select().from(signInCodes);
  assert.ok(!Object.values(stored).includes(code));
});

test('a code works once, even when it is entered several times at once', async () => {
  const code = await emailedCode();
  const statuses = await atOnce(3, () => statusFor(code));
  assert.deepEqual(statuses.sort(), [200, 401, 401]);
});

test('a code works only for the address that it was sent to', async () => {
  assert.equal(await statusFor(await emailedCode(), 'ben@harbor.example'), 401);
});

test('a code lasts 10 minutes', async () => {
  const inTime = await emailedCode();
  server.clock.set('2025-03-01T09:09:59Z');
  assert.equal(await statusFor(inTime), 200);

  const late = await emailedCode();
  server.clock.set('2025-03-01T09:19:59Z');
  assert.equal(await statusFor(late), 401);
});

test('the right code works as the fifth try', async () => {
  const code = await emailedCode();
  await guessWrongly(4, code);
  assert.equal(await statusFor(code), 200);
});

test('racing guesses get five tries between them, and the code is then dead', async () => {
  const code = await emailedCode();
  await guessWrongly(30, code);
  const [{tries}] = await server.services.db.select().from(signInCodes);
  assert.equal(tries, 5);
  assert.equal(await statusFor(code), 401);
});

test('a new code has its own five tries', async () => {
  await guessWrongly(5, await emailedCode());
  assert.equal(await statusFor(await emailedCode()), 200);
});

test('no answer tells an address with an account from one without', async () => {
  await signIn(server, EMAIL);
  async function answersFor(email) {
    const guessed = await phone.call('POST', '/auth/verify', {
      email,
      code: '000000',
    });
    const asked = await askForCode(email);
    return [guessed.status, guessed.body, asked.status, asked.body];
  }
  assert.deepEqual(
    await answersFor(EMAIL),
    await answersFor('nobody@harbor.example'),
  );
});

test('asking again and again mails five codes, of which the first still works', async () => {
  const code = await emailedCode();
  const answers = await atOnce(20, () => askForCode());

  assert.deepEqual(uniq(answers.map(({status}) => status)), [204]);
  assert.equal(server.mailbox.messages.length, 5);
  assert.equal(await statusFor(code), 200);
});

test('someone who has asked too often gets a new code once theirs have run out', async () => {
  await atOnce(25, () => askForCode());
  server.clock.set('2025-03-01T09:10Z');
  assert.equal(await statusFor(await emailedCode()), 200);
});

const context = () => ({
  ...server.services,
  now: server.clock.now(),
  language: 'en',
});
const stranger = number => ({email: EMAIL, source: `stranger ${number}`});
const guessAs = (caller, code) =>
  spendCode(context(), caller, code).then(
    () => true,
    () => false,
  );

test('a stranger’s requests and guesses neither end nor spend a code', async () => {
  const code = await emailedCode();
  await atOnce(150, () => guessAs(stranger(1), 'wrong!'));
  await atOnce(20, () => sendCode(context(), stranger(1)));
  assert.equal(await statusFor(code), 200);
});

test('a code works from another network than the one that asked for it', async () => {
  await sendCode(context(), {email: EMAIL, source: 'the office Wi-Fi'});
  assert.equal(await statusFor(server.mailbox.lastCodeFor(EMAIL)), 200);
});

test('after 100 wrong guesses from anywhere, no six digits open an address', async () => {
  const code = await emailedCode();
  await atOnce(100, number => guessAs(stranger(number), 'wrong!'));
  assert.equal(await guessAs(stranger(100), code), false);
});

test('an address that has been guessed at 100 times signs in with a long code', async () => {
  await askForCode();
  await atOnce(100, number => guessAs(stranger(number), 'wrong!'));
  const code = await emailedCode();
  assert.deepEqual(
    [code.length, await statusFor(code)],
    [LONG_CODE_DIGITS, 200],
  );
});

test('an office of 150 all get their codes', async () => {
  await atOnce(150, number => askForCode(`person${number}@harbor.example`));
  assert.equal(server.mailbox.messages.length, 150);
});

test('one source gets 1,000 codes in a row', async () => {
  await countUse(context(), 'codesFromSource', '127.0.0.1', 999);
  assert.deepEqual(
    [(await askForCode()).status, (await askForCode()).status],
    [204, 429],
  );
});

for (const email of ['a&b@example.com', 'hola@señal.example']) {
  test(`${email} can sign in`, async () => {
    const person = clientWith(server, await signIn(server, email));
    assert.deepEqual(await person.list('/workspaces'), []);
  });
}

test('the sender’s spent quota is not blamed on the address', async () => {
  server.mailbox.refusesWith = '550 5.4.5 Daily sending quota exceeded';
  assert.equal((await askForCode()).body.error.code, 'mail_unavailable');
});

test('a person is told when their code could not be mailed', async () => {
  server.mailbox.isDown = true;
  const {status, body} = await askForCode();
  assert.deepEqual([status, body.error.code], [503, 'mail_unavailable']);
});

test('an address that the mail server refuses is named as the field at fault', async () => {
  server.mailbox.unknownAddresses.add(EMAIL);
  const {status, body} = await askForCode();
  assert.deepEqual([status, Object.keys(body.error.fields)], [400, ['email']]);
});
