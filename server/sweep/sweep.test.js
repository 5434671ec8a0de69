import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient} from '../../dev/apiClient.js';
import {cutConnections, whileRefusingConnections} from '../../dev/databases.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {isReminder, reminderEmailsTo} from '../../dev/testing/reminders.js';
import {until} from '../../dev/testing/until.js';
import {documents} from '../documents/tables.js';

const server = await startEmptiedServer({now: '2025-03-01T09:00Z'});
const {db, log, mailer, settings} = server.services;
const monitor = createApiClient(server.url);

async function addOwnerWithReminderDue() {
  const {owner, addDocument} = await startBusiness(server);
  await addDocument({expiryDate: '2025-03-08'});
  return owner;
}

test('the daily status job brings stored statuses up to date at 06:00 workspace time', async () => {
  const {addDocument} = await startBusiness(server, {timeZone: 'Asia/Dubai'});
  await addDocument({expiryDate: '2025-03-20', reminderDays: [7]});
  async function statusAfterSweeps(...instants) {
    for (const instant of instants) {
      await server.sweepAt(instant);
    }
    const [{status}] = await db.select().from(documents);
    return status;
  }

  assert.equal(
    await statusAfterSweeps('2025-03-12T02:00Z', '2025-03-13T01:59Z'),
    'active',
  );
  assert.equal(await statusAfterSweeps('2025-03-13T02:00Z'), 'expiring');
  assert.equal(await statusAfterSweeps('2025-03-21T02:00Z'), 'expired');
});

test('a server that has just started is healthy before its first sweep', async () => {
  assert.deepEqual(await monitor.get('/health'), {sweptAt: null});
});

test('/health fails once no sweep has finished for 5 minutes', async () => {
  await server.sweepAt('2025-03-01T10:00Z');
  server.clock.set('2025-03-01T10:04:59Z');
  assert.deepEqual(await monitor.get('/health'), {
    sweptAt: '2025-03-01T10:00:00.000Z',
  });
  server.clock.set('2025-03-01T10:05Z');
  await assert.rejects(monitor.get('/health'), /503.*sweep_stalled/);
});

test('/health fails while the database is away', async () => {
  await whileRefusingConnections(settings.DATABASE_URL, () =>
    assert.rejects(monitor.get('/health'), /503.*database_unavailable/),
  );
});

test("a fault in one workspace fails /health, and holds up nobody else's reminders", async t => {
  const unlucky = await addOwnerWithReminderDue();
  const other = await addOwnerWithReminderDue();
  const {send} = mailer;
  t.mock.method(log, 'error', () => {});
  t.mock.method(mailer, 'send', message =>
    message.to === unlucky.email
      ? Promise.reject(new TypeError())
      : send(message),
  );
  await assert.rejects(server.sweepAt('2025-03-01T10:00Z'));

  assert.equal(reminderEmailsTo(server, other).length, 1);
  await assert.rejects(monitor.get('/health'), /sweep_stalled/);
});

test('a sweep that has lost its database connections sends no more, since another may have taken over', async t => {
  const {addPerson, addDocument} = await startBusiness(server);
  await Promise.all(Array.from({length: 11}, () => addPerson('manager')));
  await addDocument({expiryDate: '2025-03-08'});
  t.mock.method(log, 'error', () => {});
  const {mailbox} = server;
  const sentCount = () => mailbox.messages.filter(isReminder).length;
  const [people, onTheWire] = [12, 5];

  const held = mailbox.holdAnswers();
  const cutOffSweep = server.sweep();
  await until(() => sentCount() === onTheWire);
  await cutConnections(settings.DATABASE_URL);
  mailbox.onMessage = null;
  await server.sweep();
  held.release();

  await assert.rejects(cutOffSweep);
  assert.equal(sentCount(), people + onTheWire);
});
