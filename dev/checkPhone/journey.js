import assert from 'node:assert/strict';
import {addTime} from '@foredue/domain/dates';
import {certificatePdf} from '../sampleDocuments/certificate.js';
import {startBusiness} from '../testing/business.js';
import {personHolding} from './person.js';
import {createPhone} from './phone.js';

const TITLE = 'Trade Licence';
const NUMBER = 'TL-7731/2025';
const WORKSPACE = 'Juniper Bakery';
const HEADING_OF_TAB = {
  More: 'More',
  Expenses: 'Expenses',
  Calendar: 'Calendar',
  Dashboard: WORKSPACE,
  Documents: 'Documents',
};

async function makeLicence(server) {
  const daysAway = days =>
    addTime(server.clock.now(), days, 'day').toISOString().slice(0, 10);
  const expiryDate = daysAway(100);
  const bytes = await certificatePdf({
    title: TITLE,
    number: NUMBER,
    issueDate: daysAway(-265),
    expiryDate,
  });
  return {name: 'my licence.pdf', type: 'application/pdf', bytes, expiryDate};
}

async function signIn({person, server, owner: {email}}) {
  await person.type('Email', email);
  await person.tap('Send code');
  await person.seeHeading('Check your email');
  await person.type('Six-digit code', server.mailbox.lastCodeFor(email));
  await person.tap('Continue');
}

async function openEachTab({person}) {
  for (const [tab, heading] of Object.entries(HEADING_OF_TAB)) {
    await person.tap(tab);
    await person.seeHeading(heading);
  }
}

/** Gives the document as the server has it. */
async function addByScanning({person, phone, owner, licence}) {
  await person.tap('Add');
  await person.tap(/^Add document/);
  await person.tap(/^Scan with AI/);
  phone.sheets.willPick(licence);
  await person.tap(/^Pick a PDF or file/);
  await person.tap(/^Use \d+ values$/);
  await person.see(NUMBER);
  await person.tap('Save');
  await person.seeHeading(TITLE);

  const saved = await person.waitFor('document on the server', async () => {
    const {items} = await owner.get('/documents');
    return items.find(({fileKeys}) => fileKeys.length === 1);
  });
  assert.equal(saved.number, NUMBER);
  assert.equal(saved.expiryDate, licence.expiryDate);
  return saved;
}

async function shareFile({person, phone, licence}) {
  await person.tap('Share');
  await person.tap(/^Send the files/);

  const sheet = await person.waitFor('share sheet', () =>
    phone.sheets.shared.at(0),
  );
  const uris = phone.platform === 'ios' ? sheet.urls : [sheet.url];
  assert.equal(sheet.type, licence.type);
  assert.equal(uris.length, 1);
  assert.match(uris[0], /^file:\/\/\/.+\/Trade%20Licence[^/]*\.pdf$/);
  assert.ok(
    phone.disk.read(uris[0]).equals(licence.bytes),
    'The shared file is not the one that was picked.',
  );
}

async function tapAlert({person, phone}, document) {
  await person.tap('Back');
  await person.tap('More');
  await person.seeHeading('More');

  const {notification, trigger} = await person.waitFor('scheduled alert', () =>
    phone.alerts
      .scheduled()
      .find(alert => alert.notification.data.targetId === document.id),
  );
  assert.match(notification.title, /^Trade Licence.* expires in \d+ days$/);
  assert.ok(
    Date.now() < trigger.timestamp &&
      trigger.timestamp < Date.parse(document.expiryDate),
    'The alert is not due between now and the expiry.',
  );
  if (phone.platform === 'android') {
    assert.ok(
      phone.alerts.channelIds.has(notification.android.channelId),
      'Android drops an alert whose channel was never created.',
    );
  }

  phone.alerts.tap(notification);
  await person.seeHeading(TITLE);
  await person.see(NUMBER);
}

/** Runs a release bundle from sign-in to an alert's tap, in a workspace of its own. */
export async function runJourney({platform, bundle, server}) {
  const {owner} = await startBusiness(server, {name: WORKSPACE});
  const licence = await makeLicence(server);
  const phone = createPhone({platform, serverUrl: server.url});
  const person = personHolding(phone);
  const scene = {server, owner, licence, phone, person};

  try {
    await phone.launch(bundle);
    await signIn(scene);
    await openEachTab(scene);
    const document = await addByScanning(scene);
    await shareFile(scene);
    await tapAlert(scene, document);
  } finally {
    phone.switchOff();
  }
}
