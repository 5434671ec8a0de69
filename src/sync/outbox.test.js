import {expensesIn} from '@foredue/domain/lists';
import {
  badGateway,
  replyLost,
  requestLost,
  serverError,
  silence,
} from '../../dev/testing/app/network';
import {startPhone, untilLater} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {until} from '../../dev/testing/until';
import {changing, creating, deleting, renewing} from './edits';

let business, licence, rent, phone;

beforeEach(async () => {
  business = await startBusiness();
  licence = await business.addDocument({
    expiryDate: '2025-03-20',
    reminderDays: [7],
  });
  rent = await business.addExpense();
  phone = await startPhone(business.owner);
});

const NEXT_YEAR = {expiryDate: '2026-03-20', cost: '500.00'};
const PAID = {status: 'paid', paidAt: '2025-03-01'};

describe('with no signal', () => {
  beforeEach(() => phone.goOffline());

  test('a new document shows at once, marked as waiting', async () => {
    const saved = await phone.save(
      creating('document', business.documentWith()),
    );

    expect(saved.isWaiting).toBe(true);
    expect(phone.shown(saved)).toMatchObject({
      title: 'Trade licence',
      isWaiting: true,
    });
  });

  test('a renewal shows the new version in place of the old', async () => {
    const {id} = await phone.save(renewing(licence, NEXT_YEAR));

    expect(phone.shown({id})).toMatchObject({version: 2, isWaiting: true});
    expect(phone.shown(licence).nextVersionId).toBe(id);
  });

  test('deleting a document hides all its versions', async () => {
    const renewed = await phone.save(renewing(licence, NEXT_YEAR));
    await phone.save(deleting(phone.shown(renewed)));

    expect([licence, renewed].map(phone.shown)).toEqual([undefined, undefined]);
  });

  test('a change to all future expenses shows on the later ones alone', async () => {
    await business.addExpense({dueDate: '2025-04-01', recurrence: 'quarterly'});
    const series = await business.owner.list('/expenses', {from: '2025-04-01'});
    const seen = series.map(each => ({...each, kind: 'expense'}));
    await phone.reconnect();
    phone.goOffline();
    await phone.save(changing(seen[2], {amount: '120.00'}, 'future'));

    expect(seen.map(each => phone.shown(each).amount)).toEqual([
      '100.00',
      '100.00',
      '120.00',
      '120.00',
    ]);
  });

  test('a renewal’s expense shows, and can be paid before either is sent', async () => {
    await phone.save(renewing(licence, NEXT_YEAR));
    const [expense] = expensesIn(phone.records(), {documentId: licence.id});

    await phone.save(changing(expense, PAID));
    await phone.reconnect();

    expect(await business.read(expense)).toMatchObject({
      ...PAID,
      amount: '500.00',
    });
  });

  test('a new series’ later month can be paid before the series is sent', async () => {
    await phone.save(
      creating('expense', business.expenseWith({recurrence: 'monthly'})),
    );
    const [may] = expensesIn(phone.records(), {from: '2025-05-01'});

    await phone.save(changing(may, PAID));
    await phone.reconnect();

    expect(await business.read(may)).toMatchObject({
      ...PAID,
      dueDate: '2025-05-10',
    });
  });

  test.each([
    [{}],
    [{recurrenceEnd: '2025-06-30'}],
    [{recurrenceEnd: null}],
    [{recurrence: 'quarterly'}],
    [{recurrence: 'none'}],
    [{dueDate: '2025-03-31'}],
  ])(
    'a series changed by %j shows the months that the server then has',
    async changes => {
      const instances = () =>
        phone.records().expense.map(({id, dueDate}) => [id, dueDate]);
      await phone.save(
        changing(rent, {recurrence: 'monthly', recurrenceEnd: '2025-10-31'}),
      );
      await phone.save(changing(phone.shown(rent), changes, 'future'));
      const shownOffline = instances();

      await phone.reconnect();

      expect(shownOffline).toEqual(instances());
    },
  );

  test('an edit that was called saved survives a killed app', async () => {
    await phone.save(changing(rent, PAID));
    await phone.restart();

    expect(phone.shown(rent)).toMatchObject({...PAID, isWaiting: true});
  });

  test('edits are sent once each and in order when the signal is back', async () => {
    const {id} = await phone.save(creating('expense', business.expenseWith()));
    await phone.save(changing(licence, {notes: 'In the safe'}));
    await phone.restart();
    await phone.save(deleting(phone.shown({id})));
    await phone.restart();
    await phone.reconnect();

    expect(phone.network.calls.filter(call => !call.startsWith('GET'))).toEqual(
      [
        'POST /expenses',
        `PATCH /documents/${licence.id}`,
        `DELETE /expenses/${id}`,
      ],
    );
  });

  test('each edit can build on the result of the one before', async () => {
    const values = business.documentWith({expiryDate: '2025-04-01'});
    const first = await phone.save(creating('document', values));
    const second = await phone.save(renewing(phone.shown(first), NEXT_YEAR));
    await phone.save(changing(phone.shown(second), {notes: 'Renewed early'}));
    await phone.reconnect();

    expect(await business.read(second)).toMatchObject({
      version: 2,
      notes: 'Renewed early',
    });
    expect(phone.edits()).toEqual([]);
  });

  test('undoing a payment leaves the expense unpaid, with nothing to review', async () => {
    await phone.save(changing(rent, PAID));
    await phone.save(
      changing(phone.shown(rent), {status: 'unpaid', paidAt: null}),
    );
    await phone.reconnect();

    expect(await business.read(rent)).toMatchObject({
      status: 'unpaid',
      paidAt: null,
    });
    expect(phone.edits()).toEqual([]);
  });

  test('two edits made at once keep their order on a disk that is slow with the first', async () => {
    const {outbox} = phone.device.storage;
    const {setMany} = outbox;
    jest.spyOn(outbox, 'setMany').mockImplementationOnce(async entries => {
      await new Promise(setImmediate);
      return setMany(entries);
    });
    await Promise.all(
      ['First', 'Second'].map(notes => phone.save(changing(licence, {notes}))),
    );
    await phone.reconnect();

    expect((await business.read(licence)).notes).toBe('Second');
  });
});

describe('a renewal whose reply is lost', () => {
  beforeEach(async () => {
    phone.network.treat('/renew', replyLost, 1);
    await phone.save(renewing(licence, NEXT_YEAR));
  });

  test('makes one version and one expense when it is sent again', async () => {
    await phone.reconnect();

    const {list} = business.owner;
    expect(phone.network.count('/renew')).toBe(2);
    expect(await list(`/documents/${licence.id}/versions`)).toHaveLength(2);
    expect(await list('/expenses', {to: '2025-03-01'})).toMatchObject([
      {amount: '500.00'},
    ]);
  });

  test('does not keep later edits from being sent', async () => {
    await phone.save(changing(rent, PAID));
    await phone.reconnect();

    expect(await business.read(rent)).toMatchObject(PAID);
  });
});

describe('with a server that never answers', () => {
  let saving;

  beforeEach(async () => {
    phone.network.treat('', silence);
    saving = phone.save(changing(rent, PAID));
    await until(() => phone.network.count('PATCH'));
  });

  test('a form is let go after four seconds, with its edit waiting', async () => {
    jest.advanceTimersByTime(4000);

    expect(await saving).toMatchObject({id: rent.id, isWaiting: true});
  });

  test('the phone counts as offline', async () => {
    jest.advanceTimersByTime(15_000);
    await until(() => !phone.app.connection.isOnline());

    await expect(phone.app.client.get('/me')).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

test('the phone finds by itself that the server is back', async () => {
  phone.network.treat('PATCH', replyLost, 1);
  await phone.save(changing(rent, PAID));
  jest.advanceTimersByTime(5000);
  await phone.untilSent();

  expect(phone.app.connection.isOnline()).toBe(true);
});

test.each([
  ['a gateway’s error page', badGateway],
  ['a Wi-Fi sign-in page', () => ({status: 200, body: '<h1>Welcome</h1>'})],
])('an edit that is answered by %s is sent again later', async (_, page) => {
  phone.network.treat('PATCH', page, 1);
  await phone.save(changing(rent, PAID));
  jest.advanceTimersByTime(30_000);
  await phone.reconnect();

  expect(await business.read(rent)).toMatchObject(PAID);
});

test('an edit that fails holds up no unrelated one', async () => {
  phone.network.treat('PATCH /documents', serverError);
  await phone.save(changing(licence, {notes: 'In the safe'}));

  await phone.save(changing(rent, PAID));

  expect(await business.read(rent)).toMatchObject(PAID);
});

describe('after a dozen server errors', () => {
  async function failADozenTimes(pattern) {
    phone.network.treat(pattern, serverError);
    await phone.save(changing(licence, {notes: 'In the safe'}));
    await phone.save(changing(rent, PAID));
    await Promise.all(Array.from({length: 10}, phone.app.outbox.flush));
  }

  test('an edit that alone breaks the server is set aside, and the rest go', async () => {
    await failADozenTimes('PATCH /documents');

    expect(phone.edits()).toMatchObject([{id: licence.id, state: 'refused'}]);
  });

  test('edits go on waiting if the whole server is failing', async () => {
    await failADozenTimes('');

    expect(phone.states()).toEqual(['waiting', 'waiting']);
  });
});

test('an edit whose line is always cut holds up no unrelated one', async () => {
  phone.network.treat('PATCH /documents', requestLost);
  await phone.save(changing(licence, {notes: 'In the safe'}));
  await phone.save(changing(rent, PAID));

  await untilLater(() => phone.network.count('PATCH /expenses'));

  expect(phone.edits()[0]).toMatchObject({id: licence.id, state: 'waiting'});
});
