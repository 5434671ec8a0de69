import {instanceIdOf} from '@foredue/domain/derivedIds';
import {startPhone} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {historyOf} from '../../dev/testing/reminders';
import {until} from '../../dev/testing/until';
import {changing, creating, deleting, renewing} from './edits';

let business, owner, manager, licence, rent, phone;

beforeEach(async () => {
  business = await startBusiness();
  owner = business.owner;
  manager = await business.addPerson('manager');
  licence = await business.addDocument({
    expiryDate: '2025-03-20',
    reminderDays: [7],
  });
  rent = await business.addExpense();
  phone = await startPhone(manager);
});

const NOTES = {notes: 'In the safe'};

const changeElsewhere = changes =>
  owner.patch(`/documents/${licence.id}`, changes);
const deleteElsewhere = () => owner.delete(`/documents/${licence.id}`);
const renewElsewhere = () =>
  owner.post(`/documents/${licence.id}/renew`, {expiryDate: '2026-03-20'});
const giveRole = role => owner.patch(`/members/${manager.uid}`, {role});

describe('an edit that was made offline', () => {
  beforeEach(async () => {
    phone.goOffline();
    await phone.save(changing(licence, {...NOTES, expiryDate: '2025-03-20'}));
  });

  test('leaves alone the fields that a colleague changed', async () => {
    await changeElsewhere({expiryDate: '2025-04-30'});
    await phone.reconnect();

    expect(await business.read(licence)).toMatchObject({
      ...NOTES,
      expiryDate: '2025-04-30',
    });
    expect(phone.edits()).toEqual([]);
  });

  test('leaves the reminders on the colleague’s date', async () => {
    await changeElsewhere({expiryDate: '2025-04-30'});
    await phone.reconnect();

    const history = await historyOf(owner, licence);
    expect(new Set(history.filter(each => each.endsWith('scheduled')))).toEqual(
      new Set(['2025-04-23 scheduled', '2025-04-30 scheduled']),
    );
  });

  test('wins over a colleague’s earlier write to the same field', async () => {
    await changeElsewhere({notes: 'With the lawyer'});
    await phone.reconnect();

    expect(await business.read(licence)).toMatchObject(NOTES);
  });

  test('says what it overwrote, after a restart too', async () => {
    await changeElsewhere({notes: 'With the lawyer'});
    await phone.reconnect();
    await phone.restart();

    expect(phone.edits()).toMatchObject([
      {
        state: 'overwrote',
        overwritten: [{field: 'notes', value: 'With the lawyer'}],
      },
    ]);
  });

  test.each([
    ['the document was deleted', deleteElsewhere, 'not_found'],
    ['the document was renewed', renewElsewhere, 'already_renewed'],
    ['its author became a viewer', () => giveRole('viewer'), 'forbidden'],
  ])(
    'is set aside with the reason and what was typed if %s',
    async (_, meanwhile, code) => {
      await meanwhile();
      await phone.reconnect();

      expect(phone.edits()).toMatchObject([
        {
          state: 'refused',
          refusal: {code, message: expect.any(String)},
          body: NOTES,
        },
      ]);
    },
  );

  test('holds up no other when it is refused', async () => {
    await phone.save(changing(rent, {amount: '150.00'}));
    await deleteElsewhere();
    await phone.reconnect();

    expect((await business.read(rent)).amount).toBe('150.00');
  });

  test('no longer shows on its record when it is refused', async () => {
    await giveRole('viewer');
    await phone.reconnect();

    expect(phone.shown(licence)).toMatchObject(licence);
  });

  test('can be retried once the reason for its refusal has gone', async () => {
    await giveRole('viewer');
    await phone.reconnect();
    await giveRole('manager');
    await phone.app.outbox.retry(phone.edits()[0]);

    expect(await business.read(licence)).toMatchObject(NOTES);
  });

  test('stays gone once it is discarded', async () => {
    await deleteElsewhere();
    await phone.reconnect();
    await phone.app.outbox.discard(phone.edits()[0]);
    await phone.restart();

    expect(phone.edits()).toEqual([]);
  });
});

test('an edit under a company that the plan no longer covers is set aside', async () => {
  const {id: companyId} = await owner.post('/companies', {name: 'Harbor Two'});
  const filed = [companyId, business.company.id].map(id =>
    business.documentWith({companyId: id}),
  );
  phone.goOffline();
  await Promise.all(
    filed.map(values => phone.save(creating('document', values))),
  );
  await business.setPlan('free');
  await phone.reconnect();

  expect(phone.edits()).toMatchObject([{refusal: {code: 'read_only'}}]);
});

test('deleting what a colleague has already deleted counts as done', async () => {
  await deleteElsewhere();
  await phone.save(deleting(licence));

  expect(phone.shown(licence)).toBeUndefined();
  expect(phone.edits()).toEqual([]);
});

describe('a refusal while the form is still open', () => {
  const saveTooEarly = fileKeys =>
    phone.save(changing(licence, {issueDate: '2030-01-01', fileKeys}));

  test('goes to the form, with the fields at fault', async () => {
    await expect(saveTooEarly([])).rejects.toMatchObject({
      code: 'invalid',
      fields: {expiryDate: expect.any(String)},
    });
    expect(phone.edits()).toEqual([]);
  });

  test('leaves the form’s file unattached, and ready for the next try', async () => {
    const localKey = await phone.pick('licence.pdf');
    await phone.app.uploads.upload(localKey);
    await expect(saveTooEarly([localKey])).rejects.toThrow();
    expect((await business.read(licence)).fileKeys).toEqual([]);

    await phone.save(changing(licence, {fileKeys: [localKey]}));
    expect((await business.read(licence)).fileKeys).toHaveLength(1);
  });
});

describe('an edit to the result of a refused renewal', () => {
  let renewed;

  beforeEach(async () => {
    phone.goOffline();
    renewed = await phone.save(renewing(licence, {expiryDate: '2026-03-20'}));
    await phone.save(changing(phone.shown(renewed), NOTES));
    await giveRole('viewer');
    phone.goOnline();
    await until(() => phone.states().includes('refused'));
    await giveRole('manager');
  });

  test('follows it when it is retried', async () => {
    await phone.app.outbox.retry(phone.edits()[0]);

    expect(await business.read(renewed)).toMatchObject(NOTES);
  });

  test('is set aside, not lost, when the renewal is discarded', async () => {
    await phone.app.outbox.discard(phone.edits()[0]);
    await phone.untilSent();

    expect(phone.edits()).toMatchObject([{state: 'refused', body: NOTES}]);
  });
});

describe('a renewal that was made offline, with only its date chosen', () => {
  let renewed;
  beforeEach(async () => {
    phone.goOffline();
    renewed = await phone.save(
      renewing(licence, {
        expiryDate: '2026-03-20',
        number: licence.number,
        cost: licence.renewalCost,
      }),
    );
  });

  test('keeps the number and cost that a colleague corrected', async () => {
    await changeElsewhere({number: 'TL-2', renewalCost: '80'});
    await phone.reconnect();
    expect(await business.read(renewed)).toMatchObject({
      number: 'TL-2',
      renewedFor: '80.00',
    });
  });

  test('says that it reversed a colleague’s "Not renewing"', async () => {
    await changeElsewhere({notRenewing: true});
    await phone.reconnect();
    expect(phone.edits()).toMatchObject([
      {state: 'overwrote', overwritten: [{field: 'notRenewing', value: true}]},
    ]);
  });
});

test('a deletion that was made offline says what a colleague had just set', async () => {
  phone.goOffline();
  await phone.save(deleting(licence));
  await changeElsewhere(NOTES);

  await phone.reconnect();

  expect(phone.edits()).toMatchObject([
    {overwritten: [{field: 'notes', value: NOTES.notes}]},
  ]);
});

test.each([
  ['change', first => changing(first, {amount: '120.00'}, 'future')],
  ['deletion', first => deleting(first, 'future')],
])(
  'a %s of all future ones says what a colleague had set on a later one',
  async (_, editOf) => {
    const first = await business.addExpense({
      dueDate: '2025-04-01',
      recurrence: 'quarterly',
    });
    await phone.app.sync();
    phone.goOffline();
    await phone.save(editOf(first));
    await owner.patch(`/expenses/${instanceIdOf(first.seriesId, 3)}`, {
      amount: '150',
    });

    await phone.reconnect();

    expect(phone.edits()).toMatchObject([
      {
        overwritten: [
          {field: 'amount', value: '150.00', dueDate: '2025-07-01'},
        ],
      },
    ]);
  },
);

test('deleting all future ones from one that has gone is set aside, not called done', async () => {
  const first = await business.addExpense({recurrence: 'quarterly'});
  await phone.app.sync();
  phone.goOffline();
  await phone.save(deleting(first, 'future'));
  await owner.delete(`/expenses/${first.id}`);

  await phone.reconnect();

  expect(phone.states()).toEqual(['refused']);
});
