import {addDays} from '@foredue/domain/dates';
import {act} from '@testing-library/react-native';
import {serverError, withMoreToCome} from '../../dev/testing/app/network';
import {preparePhone} from '../../dev/testing/app/phone';
import {openApp, returnToApp, see} from '../../dev/testing/app/screens';
import {pushTokenOf, startBusiness} from '../../dev/testing/app/server';
import {until} from '../../dev/testing/until';
import {renewing} from '../sync/edits';

let business, phone, tray;

beforeEach(async () => {
  business = await startBusiness();
  phone = await preparePhone(business.owner);
  tray = phone.tray;
});

const addLicence = () =>
  business.addDocument({
    expiryDate: '2025-03-20',
    reminderDays: [7],
    number: 'CR-1755',
  });

async function openAndSchedule() {
  const app = await openApp(phone);
  await until(() => tray.scheduled.length);
  return app;
}

async function haveReminderSent() {
  const permit = await business.addDocument({
    title: 'Fire permit',
    expiryDate: '2025-03-01',
  });
  await business.sweep();
  return permit;
}

test('a reminder is scheduled for 06:00 on its day, and names its document', async () => {
  const {id} = await addLicence();
  await openAndSchedule();
  expect(tray.scheduled[0]).toMatchObject({
    at: Date.parse('2025-03-13T06:00:00Z'),
    title: expect.stringContaining('Trade licence'),
    data: {targetId: id},
  });
});

test('400 documents make at most 50 alerts, each on a day of its own', async () => {
  await business.addDocuments(400, place => ({
    expiryDate: addDays('2025-04-02', place % 100),
    reminderDays: [7],
  }));
  await openAndSchedule();
  expect(tray.scheduled).toHaveLength(50);
  expect(new Set(tray.scheduled.map(({at}) => at)).size).toBe(50);
  expect(new Set(tray.scheduled.map(({id}) => id)).size).toBe(50);
});

test('a renewal that waits for a signal moves the alerts at once', async () => {
  const licence = await addLicence();
  const app = await openAndSchedule();
  act(phone.goOffline);

  const {id} = await app.services.outbox.save(
    renewing(licence, {expiryDate: '2026-03-20'}),
  );

  await until(() => tray.scheduled[0].data.targetId === id);
  expect(tray.scheduled[0].at).toBe(Date.parse('2026-03-13T06:00:00Z'));
});

test('an unfinished copy leaves the scheduled alerts alone', async () => {
  tray.scheduled = [{id: 'from before'}];
  phone.network.treat('/changes\\?', serverError);
  phone.network.treat('/changes$', withMoreToCome);

  await openApp(phone);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(tray.scheduled).toEqual([{id: 'from before'}]);
});

describe('alerts that the system has wiped are scheduled again', () => {
  let app, wiped;

  beforeEach(async () => {
    await addLicence();
    app = await openAndSchedule();
    wiped = tray.scheduled.splice(0);
  });

  test('at the next launch, even with no signal', async () => {
    app.close();
    phone.goOffline();
    await openApp(phone);
    await until(() => tray.scheduled.length);

    expect(tray.scheduled).toEqual(wiped);
  });

  test('on the next return to the app', async () => {
    returnToApp();
    await until(() => tray.scheduled.length);

    expect(tray.scheduled).toEqual(wiped);
  });
});

test('a reminder that comes while the app is open shows as one notification', async () => {
  const app = await openApp(phone);
  const {id} = await haveReminderSent();
  jest.advanceTimersByTime(20_000);
  await until(() => tray.shown.length);
  await app.settle();

  expect(tray.shown).toMatchObject([
    {body: expect.stringContaining('Fire permit'), data: {targetId: id}},
  ]);
});

test('a reminder that came while the app was closed is not announced again', async () => {
  (await openApp(phone)).close();
  await haveReminderSent();
  await openApp(phone);

  expect(tray.shown).toEqual([]);
});

test('a tap on an alert opens its document, from a cold start', async () => {
  const {id} = await addLicence();
  tray.tapsBeforeLaunch.push({kind: 'reminder', targetId: id});
  await openApp(phone);

  expect(await see('CR-1755')).toBeOnTheScreen();
});

test('the push token goes to the member’s record', async () => {
  phone.device.push.token = 'token-1';
  await openApp(phone);

  expect(await pushTokenOf(business.owner)).toBe('token-1');
});

test('a pushed message shows as a notification', async () => {
  const message = {id: 'one', title: 'Harbor Group', body: 'Due', data: {}};
  await openApp(phone);
  phone.device.push.emit(message);

  expect(tray.shown).toEqual([message]);
});
