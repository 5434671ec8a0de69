import {addDays} from '@foredue/domain/dates';
import {pick} from 'es-toolkit';
import {delivered, replyLost, requestLost} from '../../dev/testing/app/network';
import {startPhone} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {createRandom} from '../../dev/testing/random';
import {until} from '../../dev/testing/until';
import {changing, creating, deleting, renewing} from './edits';

const SEED = Number(process.env.SEED ?? 1);
const EDIT_COUNT = 200;

const COMPARED = [
  'title',
  'notes',
  'version',
  'expiryDate',
  'dueDate',
  'amount',
  'status',
];

/** An edit that a person could make to one of the records, or a new record. */
function randomEdit(random, business, records) {
  const word = `Word ${random.between(1, 1e6)}`;
  const amount = `${random.between(1, 900)}.00`;
  const day = addDays('2025-03-01', random.between(-30, 300));
  if (records.length === 0 || random.chance(0.2)) {
    return random.pick([
      creating(
        'document',
        business.documentWith({title: word, expiryDate: day}),
      ),
      creating('expense', business.expenseWith({title: word, dueDate: day})),
    ]);
  }
  const record = random.pick(records);
  if (random.chance(0.08)) {
    return deleting(record);
  }
  return random.pick(
    record.kind === 'document'
      ? [
          changing(record, {notes: word}),
          changing(record, {title: word, expiryDate: day}),
          renewing(record, {
            expiryDate: addDays(record.expiryDate, 365),
            cost: amount,
          }),
        ]
      : [
          changing(record, {amount}),
          changing(record, {
            status: record.status === 'paid' ? 'unpaid' : 'paid',
          }),
        ],
  );
}

/** Makes the same edits in another business, with one plain call for each. */
async function sendEachOnce(edits, business) {
  const {owner} = business;
  const ids = new Map();
  for (const {kind, action, id, body = {}} of edits) {
    const path = `/${kind}s/${ids.get(id)}`;
    const values = pick(body, [...COMPARED, 'cost']);
    const answer = await {
      create: () => owner.post(`/${kind}s`, business[`${kind}With`](values)),
      change: () => owner.patch(path, values),
      renew: () => owner.post(`${path}/renew`, values),
      delete: () => owner.delete(path),
    }[action]();
    ids.set(body.id, answer.id);
  }
}

async function stateOf({owner}) {
  const records = [
    ...(await owner.list('/documents')),
    ...(await owner.list('/documents', {status: 'archived'})),
    ...(await owner.list('/expenses')),
  ];
  return records.map(record => JSON.stringify(pick(record, COMPARED))).sort();
}

test('200 edits end as if each was sent once, through lost calls and restarts', async () => {
  const random = createRandom(SEED);
  const [business, control] = [await startBusiness(), await startBusiness()];
  const phone = await startPhone(business.owner);
  const edits = [];
  const ids = new Set();

  phone.goOffline();
  while (edits.length < EDIT_COUNT) {
    const records = [...ids]
      .map(id => phone.shown({id}))
      .filter(record => record && !record.nextVersionId);
    edits.push(randomEdit(random, business, records));
    ids.add((await phone.save(edits.at(-1))).id);
    if (random.chance(0.05)) {
      await phone.restart();
    }
  }

  const restartBeforeReply = deliver => deliver().then(phone.restart);
  const mishaps = [requestLost, replyLost, restartBeforeReply];
  phone.network.treat('^(POST|PATCH|DELETE)', deliver =>
    (random.chance(0.3) ? random.pick(mishaps) : delivered)(deliver),
  );
  const keepReconnecting = () => {
    phone.goOnline();
    return !phone.states().some(state => ['waiting', 'sent'].includes(state));
  };
  await Promise.all([
    until(keepReconnecting, {seconds: 120}),
    sendEachOnce(edits, control),
  ]);

  expect(phone.network.count('^(POST|PATCH|DELETE)')).toBeGreaterThan(250);
  expect(phone.edits()).toEqual([]);
  expect(await stateOf(business)).toEqual(await stateOf(control));
}, 180_000);

test('a renewal with a file arrives once, at whichever step the app is killed', async () => {
  const business = await startBusiness();
  const phone = await startPhone(business.owner);

  /** Gives whether it was killed, or had finished by then. */
  async function renewAndKillAfter(steps) {
    const licence = await business.addDocument({expiryDate: '2025-03-20'});
    await phone.app.sync();
    phone.goOffline();
    const fileKeys = [await phone.pick('2026.pdf')];
    const renewed = await phone.save(
      renewing(licence, {expiryDate: '2026-03-20', cost: '500.00', fileKeys}),
    );
    const isKilled = phone.killAfter(steps);
    phone.goOnline();
    await until(() => isKilled() || phone.filesIn('outbox').length === 0);
    const wasKilled = isKilled();
    await phone.restart();
    await phone.untilSent();

    const onServer = await business.read(renewed);
    expect(onServer.fileKeys).toHaveLength(1);
    expect(
      await business.owner.list('/expenses', {documentId: renewed.id}),
    ).toHaveLength(1);
    expect(phone.shown(renewed)).toMatchObject(onServer);
    expect(phone.edits()).toEqual([]);
    return wasKilled;
  }

  let steps = 0;
  while (await renewAndKillAfter(steps)) {
    steps += 1;
  }
  expect(steps).toBeGreaterThan(5);
});
