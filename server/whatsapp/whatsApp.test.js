import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient} from '../../dev/apiClient.js';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  WITH_WHATSAPP,
  changeSettings,
  historyOf,
  remindersInInbox,
} from '../../dev/testing/reminders.js';
import {startTestServer} from '../../dev/testing/testServer.js';

const server = await startEmptiedServer();
const {whatsApp} = server;
const anyone = createApiClient(server.url);

const ONLY_WHATSAPP = {
  ...WITH_WHATSAPP,
  channels: {inApp: false, email: false, whatsapp: true},
};
const AN_HOUR_LATER = '2025-03-13T07:00Z';

async function startOnWhatsApp(settings, fields) {
  const business = await startWithAssignedLicence(server, fields);
  const {member, licence} = business;
  // The week's summary goes first, so that only reminders come by WhatsApp.
  await server.sweepAt('2025-03-12T06:00Z');
  await changeSettings(member, {...ONLY_WHATSAPP, ...settings});
  const outcome = async () => (await historyOf(member, licence, 'whatsapp'))[0];
  return {...business, outcome};
}

const reportFirstFailed = code =>
  whatsApp.reportFailure(server.url, whatsApp.messages[0], code);

test('a bundle is one template message: the workspace, a count and the most urgent item', async () => {
  const {addAssigned} = await startOnWhatsApp();
  await addAssigned({title: 'Visa', expiryDate: '2025-03-13'});
  await server.sweepAt(REMINDER_MORNING);
  assert.deepEqual(
    whatsApp.messages.map(({to, parameters}) => [to, ...parameters]),
    [['+34612345678', 'Harbor Group', '2', 'Visa expires today']],
  );
});

test("the template is in the member's language", async () => {
  await startOnWhatsApp({language: 'es'});
  await server.sweepAt(REMINDER_MORNING);
  const [{language, parameters}] = whatsApp.messages;
  assert.deepEqual(
    [language, parameters[2]],
    ['es', 'Trade licence vence en 7 días'],
  );
});

test('a title typed with line breaks and runs of spaces still makes a valid message', async () => {
  const {outcome} = await startOnWhatsApp(
    {},
    {title: 'Trade\n\tlicence      2025'},
  );
  await server.sweepAt(REMINDER_MORNING);
  assert.equal(await outcome(), '2025-03-13 sent');
});

test('nothing goes to a number whose owner has not opted in', async () => {
  await startOnWhatsApp({whatsappOptIn: false});
  await server.sweepAt(REMINDER_MORNING);
  assert.deepEqual(whatsApp.messages, []);
});

for (const [code, reason] of [
  [131026, 'whatsapp_undeliverable'],
  [131009, 'whatsapp_refused'],
]) {
  test(`error ${code} marks the reminder failed, and the inbox still gets it`, async () => {
    const {member, outcome} = await startOnWhatsApp();
    whatsApp.refusesWith = code;
    await server.sweepAt(REMINDER_MORNING);
    assert.equal(await outcome(), `2025-03-13 failed ${reason}`);
    assert.equal((await remindersInInbox(member)).length, 1);
  });
}

for (const [code, reason] of [
  [130429, 'whatsapp_unavailable'],
  [131016, 'whatsapp_unavailable'],
  [131048, 'whatsapp_unavailable'],
  [131056, 'whatsapp_unavailable'],
  [190, 'whatsapp_setup'],
  [131042, 'whatsapp_setup'],
  [131031, 'whatsapp_setup'],
  [132001, 'whatsapp_setup'],
  [132015, 'whatsapp_setup'],
]) {
  test(`after error ${code} the reminder is tried again`, async () => {
    const {outcome} = await startOnWhatsApp();
    whatsApp.refusesWith = code;
    await server.sweepAt(REMINDER_MORNING);
    assert.equal(await outcome(), `2025-03-13 scheduled ${reason}`);

    whatsApp.refusesWith = null;
    await server.sweepAt(AN_HOUR_LATER);
    assert.equal(await outcome(), '2025-03-13 sent');
  });
}

test('a message that is never answered is sent three times, and no more', async () => {
  const {outcome} = await startOnWhatsApp();
  whatsApp.hangsUp = true;
  for (const hour of ['06', '07', '08', '09', '10']) {
    await server.sweepAt(`2025-03-13T${hour}:00Z`);
  }
  assert.equal(whatsApp.messages.length, 3);
  assert.equal(await outcome(), '2025-03-13 failed unconfirmed');
});

test('a failure reported by webhook marks the reminder failed, and the inbox gets it', async () => {
  const {member, outcome} = await startOnWhatsApp();
  await server.sweepAt(REMINDER_MORNING);
  await reportFirstFailed(131026);
  assert.equal(await outcome(), '2025-03-13 failed whatsapp_undeliverable');
  assert.equal((await remindersInInbox(member)).length, 1);
});

test('a failure reported before the sending was answered is not lost', async () => {
  const {outcome} = await startOnWhatsApp();
  whatsApp.onMessage = () => reportFirstFailed(131026);
  await server.sweepAt(REMINDER_MORNING);
  assert.equal(await outcome(), '2025-03-13 failed whatsapp_undeliverable');
});

test('a passing failure that is reported twice is retried once', async () => {
  await startOnWhatsApp();
  await server.sweepAt(REMINDER_MORNING);
  await reportFirstFailed(131016);
  await server.sweepAt(AN_HOUR_LATER);
  await reportFirstFailed(131016);
  await server.sweepAt('2025-03-13T09:00Z');
  assert.equal(whatsApp.messages.length, 2);
});

for (const [what, settle] of Object.entries({
  renewed: ({renew}) => renew(),
  'given another expiry': ({edit}) => edit({expiryDate: '2026-03-20'}),
})) {
  test(`a failure reported after the document was ${what} reminds nobody again`, async () => {
    const business = await startOnWhatsApp();
    await server.sweepAt(REMINDER_MORNING);
    await settle(business);
    await reportFirstFailed(131016);
    await server.sweepAt(AN_HOUR_LATER);
    assert.equal(whatsApp.messages.length, 1);
    assert.deepEqual(await remindersInInbox(business.member), []);
  });
}

test('news of a delivery or a reply is accepted and changes nothing', async () => {
  const {outcome} = await startOnWhatsApp();
  await server.sweepAt(REMINDER_MORNING);
  const [{id}] = whatsApp.messages;
  for (const news of [
    {statuses: [{id, status: 'delivered'}]},
    {
      messages: [
        {id: 'wamid.reply', type: 'text', text: {body: 'Gracias, José'}},
      ],
    },
  ]) {
    assert.equal((await whatsApp.report(server.url, news)).status, 200);
  }
  assert.equal(await outcome(), '2025-03-13 sent');
});

test('a report without the right signature is refused', async () => {
  for (const headers of [
    {},
    {'X-Hub-Signature-256': `sha256=${'0'.repeat(64)}`},
  ]) {
    await assert.rejects(
      anyone.post('/webhooks/whatsapp', {entry: []}, headers),
      /403/,
    );
  }
});

test('the webhook confirms a subscription only for the verify token', async () => {
  const subscribe = token =>
    anyone.get(
      `/webhooks/whatsapp?hub.mode=subscribe&hub.challenge=4711&hub.verify_token=${token}`,
    );
  assert.equal(
    await subscribe(whatsApp.settings.WHATSAPP_VERIFY_TOKEN),
    '4711',
  );
  await assert.rejects(subscribe('guess'), /403/);
});

test('a server without WhatsApp says so, and reminds in the inbox instead', async t => {
  const plainServer = await startTestServer({hasWhatsApp: false});
  t.after(plainServer.stop);
  const {member} = await startWithAssignedLicence(plainServer);
  await changeSettings(member, ONLY_WHATSAPP);
  await plainServer.sweepAt(REMINDER_MORNING);

  assert.equal((await member.get('/me')).hasWhatsApp, false);
  assert.equal((await remindersInInbox(member)).length, 1);
});
