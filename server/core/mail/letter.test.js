import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient} from '../../../dev/apiClient.js';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../../dev/testing/emptiedServer.js';
import {
  changeSettings,
  reminderEmailsTo,
  summaryEmailsTo,
} from '../../../dev/testing/reminders.js';

const server = await startEmptiedServer();

async function emailAbout(fields) {
  const {member, licence} = await startWithAssignedLicence(server, fields);
  await server.sweepAt(REMINDER_MORNING);
  return {licence, ...reminderEmailsTo(server, member)[0]};
}

test('a reminder says what expires, when, whose it is and where to renew it, in text and HTML', async () => {
  const {licence, text, html} = await emailAbout({
    number: 'TL-4817',
    issuer: 'Port Alder',
    renewalCost: '1250',
  });
  for (const fact of [
    'Trade licence',
    'Expires in 7 days, on 20 March 2025',
    'Harbor Foods',
    'TL-4817 · Port Alder',
    'Renewal cost: $1,250.00',
    'Responsible: Mina Okafor',
    `${server.url}/open/documents/${licence.id}`,
  ]) {
    assert.ok(text.includes(fact), `the text lacks ${fact}`);
    assert.ok(html.includes(fact), `the HTML lacks ${fact}`);
  }
});

test('markup in a title stays text in the HTML', async () => {
  const {html} = await emailAbout({title: '<b>Lease</b> & Co'});
  assert.match(html, /&lt;b&gt;Lease&lt;\/b&gt; &amp; Co/);
  assert.doesNotMatch(html, /<b>/);
});

for (const title of ['رخصة Łódź', '$& $t(mail.openApp)', 'Lease {{count}}']) {
  test(`the title ${title} reaches the subject as it was typed`, async () => {
    const {subject} = await emailAbout({title});
    assert.equal(subject, `${title} expires in 7 days`);
  });
}

test('each person reads reminders and summaries in their own language', async () => {
  const {owner, manager} = await startWithAssignedLicence(server, {
    responsibleUid: null,
  });
  await changeSettings(manager, {language: 'es'});
  await server.sweepAt(REMINDER_MORNING);

  assert.match(
    reminderEmailsTo(server, manager)[0].text,
    /Vence en 7 días, el 20 de marzo de 2025/,
  );
  assert.match(
    summaryEmailsTo(server, manager)[0].subject,
    /^Resumen semanal de Harbor Group/,
  );
  assert.match(reminderEmailsTo(server, owner)[0].text, /Expires in 7 days/);
});

test("a sign-in code comes in the phone's language", async () => {
  await createApiClient(server.url).post(
    '/auth/code',
    {email: 'ana@harbor.example'},
    {'Accept-Language': 'es-MX'},
  );
  assert.match(
    server.mailbox.messages[0].subject,
    /^\d{6} es tu código de acceso/,
  );
});
