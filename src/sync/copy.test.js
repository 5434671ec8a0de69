import {serverError} from '../../dev/testing/app/network';
import {pdfNamed, preparePhone, startPhone} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {originalOf} from '../api/files';
import {fetchActivity} from '../api/history';
import {changing} from './edits';

let business, owner, licence;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
  licence = await business.addDocument({expiryDate: '2025-03-20'});
});

async function restartOffline(phone) {
  await phone.app.sync();
  phone.goOffline();
  await phone.restart();
}

describe('a first copy that is cut off', () => {
  let phone;
  beforeEach(async () => {
    for (let series = 0; series < 9; series += 1) {
      await business.addExpense({dueDate: '2015-06-01', recurrence: 'monthly'});
    }
    const prepared = await preparePhone(owner);
    prepared.network.treat('/changes\\?', serverError);
    phone = await startPhone(owner, {prepared});
  });

  test('knows how far it has come', () => {
    const {isWhole, copied, total} = phone.copy();
    expect([isWhole, total - copied]).toEqual([false, 9 * 118 - 1000]);
  });

  test('goes on from there after a restart', async () => {
    phone.network.mend();

    await phone.restart();
    await phone.app.sync();

    expect(phone.records().expense).toHaveLength(9 * 118);
    expect(phone.network.count('/changes$')).toBe(1);
  });
});

test('a Manager who is made a Member keeps nothing of the payroll on the phone', async () => {
  const manager = await business.addPerson('manager');
  const receiptKey = await owner.upload(pdfNamed('Payroll'), 'slip.pdf');
  await business.addExpense({title: 'Staff wages', receiptKey});
  const phone = await startPhone(manager);
  await phone.app.downloads.fetch(originalOf(receiptKey));
  await phone.app.queries.fetchQuery({
    queryKey: ['server', 'activity'],
    queryFn: () => fetchActivity(phone.app.client),
    meta: {isKept: true},
  });

  await owner.patch(`/members/${manager.uid}`, {role: 'member'});
  await phone.app.sync();
  await phone.app.keepFiles();

  expect([...phone.device.storage.cache.values.values()].join()).not.toContain(
    'Staff wages',
  );
  expect(phone.filesIn('downloads')).toEqual([]);
});

test('a change that a full disk refused is stored with the next', async () => {
  const phone = await startPhone(owner);
  const full = jest
    .spyOn(phone.device.storage.cache, 'setMany')
    .mockRejectedValue(new Error('Full'));
  await owner.patch(`/documents/${licence.id}`, {notes: 'In the safe'});
  await phone.app.sync();

  full.mockRestore();
  await restartOffline(phone);

  expect(phone.shown(licence).notes).toBe('In the safe');
});

test('an edit that was sent just before the signal went still shows after a restart', async () => {
  const phone = await startPhone(owner);
  phone.network.treat('/changes', serverError);
  await phone.save(changing(licence, {notes: 'In the safe'}));

  await restartOffline(phone);

  expect(phone.shown(licence)).toMatchObject({
    notes: 'In the safe',
    isWaiting: undefined,
  });
});
