import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import ICAL from 'ical.js';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

async function eventsAt(url) {
  const text = await (await fetch(url)).text();
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map(event => new ICAL.Event(event));
}

async function withFeed(fields) {
  const business = await startBusiness(server);
  const {id} = await business.addDocument({
    expiryDate: '2025-03-20',
    ...fields,
  });
  const {url} = await business.owner.post('/calendar/feed');
  return {...business, url, path: `/documents/${id}`};
}

for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`an edit keeps the expiry’s day everywhere, with the clock set to ${zone}`, async () => {
    process.env.TZ = zone;
    const {owner, path, url} = await withFeed();

    const saved = await owner.patch(path, {title: 'Renamed'});

    const [listed] = await owner.list('/documents');
    const [event] = await eventsAt(url);
    assert.deepEqual(
      [saved.expiryDate, listed.expiryDate, String(event.startDate)],
      Array(3).fill('2025-03-20'),
    );
  });
}

test('an expiry is a stamped all-day event', async () => {
  const [event] = await eventsAt((await withFeed()).url);

  assert.equal(event.startDate.isDate, true);
  assert.equal(String(event.duration), 'P1D');
  assert.equal(
    String(event.component.getFirstPropertyValue('dtstamp')),
    '2025-03-01T09:00:00Z',
  );
});

test('a moved expiry keeps its UID, and its SEQUENCE rises once', async () => {
  const {owner, path, url} = await withFeed();

  const events = [...(await eventsAt(url)), ...(await eventsAt(url))];
  await owner.patch(path, {expiryDate: '2025-03-25'});
  events.push(...(await eventsAt(url)));

  assert.equal(new Set(events.map(event => event.uid)).size, 1);
  assert.deepEqual(
    events.map(event => event.sequence),
    [0, 0, 1],
  );
  assert.equal(String(events[2].startDate), '2025-03-25');
});

test('an edit that the event does not show leaves its SEQUENCE alone', async () => {
  const {owner, path, url} = await withFeed();

  await owner.patch(path, {notes: 'Call first'});

  assert.equal((await eventsAt(url))[0].sequence, 0);
});

test('a renewal moves the event and adds no other', async () => {
  const {owner, path, url} = await withFeed();
  const [{uid}] = await eventsAt(url);

  await owner.post(`${path}/renew`, {expiryDate: '2026-03-20'});

  const events = await eventsAt(url);
  assert.deepEqual(
    events.map(event => [event.uid, event.sequence, String(event.startDate)]),
    [[uid, 1, '2026-03-20']],
  );
});

test('each instance of a series is an event of its own', async () => {
  const {addExpense, url} = await withFeed({expiryDate: null});

  await addExpense({
    dueDate: '2025-01-31',
    recurrence: 'monthly',
    recurrenceEnd: '2025-04-30',
  });

  const days = (await eventsAt(url)).map(event => String(event.startDate));
  assert.deepEqual(days.sort(), [
    '2025-01-31',
    '2025-02-28',
    '2025-03-31',
    '2025-04-30',
  ]);
});

test('an edit to all future expenses updates their events in place', async () => {
  const {owner, addExpense, url} = await withFeed({expiryDate: null});
  const {id} = await addExpense({recurrence: 'quarterly'});
  const before = await eventsAt(url);

  await owner.patch(`/expenses/${id}?scope=future`, {amount: '120'});

  assert.deepEqual(
    (await eventsAt(url)).map(event => [event.uid, event.sequence]),
    before.map(event => [event.uid, 1]),
  );
});

test('a long title with the format’s own punctuation is read back whole', async () => {
  const title = `A;B,C\\n "D": END:VEVENT {{amount}} $& ${'رخصة🙂'.repeat(12)}`;

  const [event] = await eventsAt((await withFeed({title})).url);

  assert.equal(event.summary, `Expires: ${title}`);
});

test('no line of a feed is longer than 75 bytes', async () => {
  const {url} = await withFeed({
    title: `${'🙂'.repeat(40)} ${'証é'.repeat(15)}`,
  });

  const lines = (await (await fetch(url)).text()).split('\r\n');

  assert.deepEqual(
    lines.filter(line => Buffer.byteLength(line) > 75),
    [],
  );
});

test('a member’s feed holds only what is assigned to them', async () => {
  const {addExpense, addPerson} = await withFeed();
  const member = await addPerson('member');
  await addExpense({title: 'Theirs', responsibleUid: member.uid});
  await addExpense();

  const events = await eventsAt((await member.post('/calendar/feed')).url);

  assert.deepEqual(
    events.map(event => event.summary),
    ['To pay: Theirs, $100.00'],
  );
});

test('a new address ends the last one', async () => {
  const {owner, url} = await withFeed();

  await owner.post('/calendar/feed');

  assert.equal((await fetch(url)).status, 404);
});

test('a feed stops when its member is removed', async () => {
  const {owner, addPerson} = await startBusiness(server);
  const manager = await addPerson('manager');
  const {url} = await manager.post('/calendar/feed');

  await owner.delete(`/members/${manager.uid}`);

  assert.equal((await fetch(url)).status, 404);
});

test('an event’s description is its link', async () => {
  const {url, path} = await withFeed();

  assert.ok((await eventsAt(url))[0].description.endsWith(`/open${path}`));
});

test('the feed holds a year of payments however many series there are', async () => {
  const {addExpense, url} = await withFeed({expiryDate: null});
  await Promise.all(range(90).map(() => addExpense({recurrence: 'monthly'})));

  assert.equal((await eventsAt(url)).length, 90 * 12);
});
