import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  WITH_WHATSAPP,
  changeSettings,
  documentIdsIn,
  reminderEmailsTo,
  summaryEmailsTo,
} from '../../dev/testing/reminders.js';
import {until} from '../../dev/testing/until.js';
import {readMail} from '../papers/mail.js';

const server = await startEmptiedServer();

const MONDAY = '2025-03-03T06:00Z';

async function reportOn({messageId}, action) {
  await server.services.mailReader.deliver({
    subject: 'Undelivered Mail Returned to Sender',
    attachments: [
      {
        contentType: 'message/delivery-status',
        content: `Action: ${action}\r\nStatus: 5.1.1\r\n`,
      },
      {
        contentType: 'message/rfc822',
        content: `Message-ID:\r\n ${messageId}\r\n\r\n`,
      },
    ],
  });
  await readMail(server.services);
}

for (const [action, reasons] of [
  ['failed', ['reminder_failed']],
  ['delayed', []],
]) {
  test(`a report that an email has ${action} leaves ${reasons.length} needing attention`, async () => {
    const {owner, member} = await startWithAssignedLicence(server);
    await server.sweepAt(REMINDER_MORNING);

    await reportOn(reminderEmailsTo(server, member)[0], action);

    assert.deepEqual(
      valuesOf(await owner.get('/reminders/attention'), 'reason'),
      reasons,
    );
  });
}

test('an email about many long titles stays under 100 kB, and says how many more there are', async () => {
  const {owner, addDocument} = await startBusiness(server);
  await Promise.all(
    range(60).map(number =>
      addDocument({
        title: `${'証'.repeat(110)} ${number}`,
        expiryDate: '2025-03-01',
      }),
    ),
  );

  await server.sweep();

  const [email] = reminderEmailsTo(server, owner);
  assert.ok(email.size < 100_000);
  assert.match(
    email.text,
    new RegExp(`And ${60 - documentIdsIn(email).length} more in the app`),
  );
});

test('unsubscribing from the summary stops it, and no reminder', async () => {
  const {member} = await startWithAssignedLicence(server);
  await server.sweepAt(MONDAY);

  await fetch(summaryEmailsTo(server, member)[0].unsubscribeUrl, {
    method: 'POST',
    body: 'List-Unsubscribe=One-Click',
  });
  await server.sweepAt(REMINDER_MORNING);

  assert.deepEqual(
    [
      summaryEmailsTo(server, member).length,
      reminderEmailsTo(server, member).length,
    ],
    [1, 1],
  );
});

test('a bounce in plain words is a failure too', async () => {
  const {owner, member} = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);

  await server.services.mailReader.deliver({
    from: 'MAILER-DAEMON@mx.example',
    subject: 'failure notice',
    inReplyTo: reminderEmailsTo(server, member)[0].messageId,
    text: 'No such mailbox here.',
  });
  await readMail(server.services);

  assert.equal((await owner.get('/reminders/attention')).total, 1);
});

test('an email that hangs holds up no other workspace’s', async () => {
  await startWithAssignedLicence(server);
  const {firstArrival, release} = server.mailbox.holdAnswers();
  const hanging = server.sweepAt(REMINDER_MORNING);
  await firstArrival;
  const other = await startBusiness(server);
  await other.addDocument({expiryDate: '2025-03-20'});

  await server.sweep();

  assert.ok(
    await until(() => reminderEmailsTo(server, other.owner)[0]).finally(
      release,
    ),
  );
  await hanging;
});

test('someone who turns WhatsApp on while their email is stuck gets the reminder there', async () => {
  const {member} = await startWithAssignedLicence(server);
  server.mailbox.isDown = true;
  await server.sweepAt(REMINDER_MORNING);

  await changeSettings(member, WITH_WHATSAPP);
  await server.sweepAt('2025-03-13T06:05Z');

  assert.equal(server.whatsApp.messages.length, 1);
});
