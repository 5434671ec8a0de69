import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {addDays, monthOf} from '@foredue/domain/dates';
import {pick} from 'es-toolkit';
import {clientFor, createApiClient} from '../../apiClient.js';
import {valuesOf} from '../business.js';
import {reminderSubjectsTo} from '../reminders.js';
import {shareTestServer} from '../sharedServer.js';
import {clientWith} from '../signIn.js';
import {readReleased, restoreRelease1} from './restore.js';

const server = await shareTestServer({restore: restoreRelease1});
const answers = await readReleased('answers');
const secrets = await readReleased('secrets');

const [{workspaceId}] = answers['/companies'];
const signedIn = role =>
  clientFor(server, `${role}@harbor.example`, workspaceId);
const owner = await signedIn('owner');
const visitor = createApiClient(server.url);

const releasedDocument = wanted =>
  answers['/documents'].find(({title}) => title === wanted);
const licence = releasedDocument('Trade licence');
const [fileKey] = licence.fileKeys;

/** The faults in the release's data that migrations mend. */
function mended(item) {
  const lease = releasedDocument('Warehouse lease');
  const firstParking = answers['/expenses?limit=200'].find(
    ({title}) => title === 'Parking',
  );
  return {
    ...item,
    ...(item.documentId === lease.previousVersionId && {documentId: lease.id}),
    ...(item.title === 'Parking' &&
      !item.seriesId && {seriesId: firstParking.seriesId, seriesIndex: 2}),
  };
}

for (const [path, released] of Object.entries(answers)) {
  test(`GET ${path} still gives every value that the release gave`, async () => {
    const fields = Object.keys(released[0]);
    const {items} = await owner.get(path);

    assert.deepEqual(
      items.map(item => pick(item, fields)),
      released.map(item => pick(mended(item), fields)),
    );
  });
}

test('a stored file has the same bytes', async () => {
  const stored = `files/${fileKey.slice(0, 2)}/${fileKey}/original`;

  assert.deepEqual(
    await owner.get(`/files/${fileKey}`),
    await readFile(new URL(stored, import.meta.url)),
  );
});

test('a shared link still serves its file', async () => {
  assert.deepEqual(
    await visitor.get(`${secrets.link}/files/${fileKey}`),
    await owner.get(`/files/${fileKey}`),
  );
});

test('a calendar feed still answers', async () => {
  assert.match(await visitor.get(secrets.feed), /Expires: Trade licence/);
});

test('a phone that was signed in stays signed in', async () => {
  const tokens = await visitor.post('/auth/refresh', {
    refreshToken: secrets.membersRefreshToken,
  });
  const {member} = await clientWith(server, tokens).get('/me');

  assert.equal(member.displayName, 'Mina Okafor');
});

test('a code that was just emailed still signs in', async () => {
  const {status} = await visitor.call('POST', '/auth/verify', {
    email: 'manager@harbor.example',
    code: secrets.managersCode,
  });

  assert.equal(status, 200);
});

test('an inbox reads as it did', async () => {
  const viewer = await signedIn('viewer');

  assert.deepEqual(valuesOf(await viewer.get('/notifications'), 'text'), [
    'Resumen semanal: 2 documentos vencen en 30 días o menos, 5 gastos atrasados.',
    'Olivia Hart te mencionó en General: «Welcome, @Marcus Bell and @Victor Reyes»',
  ]);
});

test('the email that was waiting goes, and no reminder is repeated', async () => {
  await server.sweep();

  assert.deepEqual(
    [...server.mailbox.messages, ...server.whatsApp.messages].map(
      ({to, subject}) => `${to}: ${subject}`,
    ),
    ['manager@harbor.example: Health card expires in 30 days'],
  );
});

test('a reminder that was planned goes on its day', async () => {
  await server.sweepAt('2025-03-08T06:00Z');

  assert.deepEqual(reminderSubjectsTo(server, await signedIn('member')), [
    'Trade licence expires today',
  ]);
});

test('a stored Arabic title and number are found as people type them', async () => {
  const found = await owner.list('/documents', {q: 'رخصه البلديه 1755'});

  assert.deepEqual(
    found.map(({title}) => title),
    ['رخصة البلدية'],
  );
});

test('a series that the release had stopped resumes with each month once', async () => {
  const parking = async () =>
    (await owner.list('/expenses')).filter(({title}) => title === 'Parking');
  const [{id}] = await parking();
  await owner.patch(`/expenses/${id}?scope=future`, {
    recurrenceEnd: '2025-05-31',
  });

  assert.deepEqual(
    (await parking()).map(({dueDate}) => monthOf(dueDate)),
    ['2025-02', '2025-03', '2025-04', '2025-05'],
  );
});

test('an expense from the release is reminded when its day comes', async () => {
  const {title, dueDate} = (
    await owner.list('/expenses', {from: '2025-03-20', status: 'unpaid'})
  )[0];
  await server.sweepAt(`${addDays(dueDate, -1)}T06:00Z`);
  server.mailbox.reset();

  await server.sweepAt(`${dueDate}T06:00Z`);

  assert.ok(
    server.mailbox.messages.some(({text}) =>
      text.includes(`${title}\nDue today`),
    ),
  );
});
