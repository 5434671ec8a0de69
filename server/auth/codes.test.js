import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient} from '../../dev/apiClient.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {clientWith, signIn} from '../../dev/testing/signIn.js';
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

test('one address gets five codes in a row, and is then told how long to wait', async () => {
  await atOnce(5, () => askForCode());
  const {status, body} = await askForCode();
  assert.deepEqual(
    [status, body.error.message],
    [429, 'Too many requests. Try again in 15 minutes.'],
  );
  assert.equal(server.mailbox.messages.length, 5);
});

test('one source gets 120 codes in a row, whatever it claims to be forwarding for', async () => {
  const answers = await atOnce(121, index =>
    askForCode(`person${index}@harbor.example`, {
      'X-Forwarded-For': `192.0.2.${index}`,
    }),
  );
  assert.equal(answers.filter(({status}) => status === 429).length, 1);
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
