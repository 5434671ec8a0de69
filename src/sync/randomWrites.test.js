import {addDays} from '@foredue/domain/dates';
import {keyBy, omit} from 'es-toolkit';
import {replyLost} from '../../dev/testing/app/network';
import {startPhone} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {createRandom} from '../../dev/testing/random';
import {until} from '../../dev/testing/until';
import {restoreFromBin} from '../api/history';
import {changing, creating, deleting, renewing} from './edits';

const SEED = Number(process.env.SEED ?? 1);
const ROUNDS = 10;
const EVENTS_A_ROUND = 14;

/** An edit that the phone's person could make to what it shows. */
function randomEdit({random, business, phone}) {
  const {document, expense, company, member} = phone.records();
  const day = addDays('2025-03-01', random.between(-30, 200));
  const filing = {
    companyId: random.pick(company).id,
    responsibleUid: random.pick(member).uid,
  };
  const paper = random.pick(
    document.filter(({nextVersionId}) => !nextVersionId),
  );
  const bill = random.pick(expense);
  const scope = random.pick(['one', 'future']);
  return random.pick([
    creating('document', business.documentWith({...filing, expiryDate: day})),
    creating(
      'expense',
      business.expenseWith({
        ...filing,
        dueDate: day,
        documentId: paper?.id,
        recurrence: random.pick(['none', 'quarterly']),
      }),
    ),
    ...(paper
      ? [
          changing(paper, filing),
          changing(paper, {notes: day}),
          renewing(paper, {
            expiryDate: addDays(paper.expiryDate, 365),
            cost: '50.00',
          }),
          deleting(paper),
        ]
      : []),
    ...(bill
      ? [
          changing(bill, {status: 'paid'}),
          changing(bill, filing, scope),
          changing(bill, {recurrenceEnd: day}, 'future'),
          deleting(bill, scope),
        ]
      : []),
  ]);
}

// Refusals are part of the run: a person may have lost the right since their last sync.
const edit = scene =>
  scene.phone.app.outbox
    .save(randomEdit(scene))
    .catch(error => error.isRefusal || Promise.reject(error));

const EVENTS = [
  ...Array(14).fill(edit),
  ({phone}) => phone.goOffline(),
  ({phone}) => phone.goOnline(),
  ({phone}) => phone.restart(),
  ({phone}) => phone.network.treat('/changes', replyLost, 1),
  ({random, business, employees}) =>
    business.owner.patch(`/members/${random.pick(employees).uid}`, {
      role: random.pick(['manager', 'member', 'viewer']),
    }),
  ({business}) => business.owner.post('/companies', {name: 'Side'}),
  async ({business: {owner}}) => {
    const [, side] = await owner.list('/companies');
    return side && owner.delete(`/companies/${side.id}?confirmName=Side`);
  },
  async ({business: {owner}}) => {
    const [item] = await owner.list('/bin');
    return item && restoreFromBin(owner, item);
  },
];

/** Gives whether nothing is left unsent. */
async function sendOrDiscardAll(phone) {
  const {outbox} = phone.app;
  phone.goOnline();
  await Promise.all(
    outbox
      .unsent()
      .filter(({refusal}) => refusal)
      .map(outbox.discard),
  );
  return outbox.unsent().length === 0;
}

async function seenOnServer(person) {
  const lists = await Promise.all([
    ...['documents', 'expenses', 'companies', 'members'].map(name =>
      person.list(`/${name}`),
    ),
    person.list('/documents', {status: 'archived'}),
  ]);
  return keyBy(lists.flat(), ({id}) => id);
}

function heldOnPhone(phone) {
  const {document, expense, company, member} = phone.copy().records;
  return keyBy(
    [...document, ...expense, ...company, ...member].map(record =>
      omit(record, ['kind', 'date', 'openNotice', 'searchText']),
    ),
    ({id}) => id,
  );
}

test('through random writes, role changes, cuts and restarts, each copy is what its person may see', async () => {
  const random = createRandom(SEED);
  const business = await startBusiness();
  const employees = [
    await business.addPerson('manager'),
    await business.addPerson('member'),
  ];
  const people = [business.owner, ...employees];
  const phones = await Promise.all(people.map(person => startPhone(person)));

  for (let round = 0; round < ROUNDS; round += 1) {
    for (let count = 0; count < EVENTS_A_ROUND; count += 1) {
      await random.pick(EVENTS)({
        random,
        business,
        employees,
        phone: random.pick(phones),
      });
    }
    for (const phone of phones) {
      phone.network.mend();
      await until(() => sendOrDiscardAll(phone));
    }
    for (const [place, phone] of phones.entries()) {
      await until(phone.app.copy.pull);
      expect(heldOnPhone(phone)).toEqual(await seenOnServer(people[place]));
    }
  }
}, 180_000);
