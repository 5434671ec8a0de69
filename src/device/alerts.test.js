import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import {alerts} from './alerts';
import {push} from './push';

const mockScheduled = new Map();
const mockStored = new Map();

jest.mock('@notifee/react-native', () => ({
  AlarmType: {
    SET_AND_ALLOW_WHILE_IDLE: 'inexact',
    SET_EXACT_AND_ALLOW_WHILE_IDLE: 'exact',
  },
  AndroidImportance: {},
  AndroidStyle: {},
  TriggerType: {},
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  createChannel: async () => {},
  createTriggerNotification: async alert => mockScheduled.set(alert.id, alert),
  getTriggerNotificationIds: async () => [...mockScheduled.keys()],
  cancelTriggerNotifications: async ids =>
    ids.forEach(id => mockScheduled.delete(id)),
  cancelAllNotifications: async () => mockScheduled.clear(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockStored.get(key) ?? null,
    setItem: async (key, value) => mockStored.set(key, value),
  }),
}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

const DAY_MS = 24 * 60 * 60 * 1000;

const alertIn = (days, fields) => ({
  id: `day ${days}`,
  at: Date.now() + days * DAY_MS,
  title: 'Trade licence',
  ...fields,
});
const scheduledIds = () => [...mockScheduled.keys()];

function runOnAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function systemAnswers(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  notifee.requestPermission.mockResolvedValue({authorizationStatus});
}

afterEach(() => {
  jest.restoreAllMocks();
  mockScheduled.clear();
  mockStored.clear();
});

describe('scheduling', () => {
  test('new alerts replace all that were scheduled', async () => {
    await alerts.replaceScheduled([alertIn(1), alertIn(2)]);
    await alerts.replaceScheduled([alertIn(2), alertIn(3)]);

    expect(scheduledIds()).toEqual(['day 2', 'day 3']);
  });

  test('an alert that is still wanted is never cancelled', async () => {
    await alerts.replaceScheduled([alertIn(1), alertIn(2)]);
    const cancel = jest.spyOn(notifee, 'cancelTriggerNotifications');

    await alerts.replaceScheduled([alertIn(2)]);

    expect(cancel.mock.calls).toEqual([[['day 1']]]);
  });

  test('an alert whose time has passed is skipped', async () => {
    await alerts.replaceScheduled([alertIn(-1), alertIn(1)]);

    expect(scheduledIds()).toEqual(['day 1']);
  });

  test('of 400 alerts the soonest 50 are scheduled', async () => {
    const latestFirst = Array.from({length: 400}, (_, index) =>
      alertIn(400 - index),
    );

    await alerts.replaceScheduled(latestFirst);

    expect(scheduledIds()).toHaveLength(50);
    expect(scheduledIds().at(-1)).toBe('day 50');
  });

  test('clearing in the middle of scheduling leaves nothing', async () => {
    await Promise.all([alerts.replaceScheduled([alertIn(1)]), alerts.clear()]);

    expect(scheduledIds()).toEqual([]);
  });

  test('one failure does not stop later scheduling', async () => {
    jest
      .spyOn(notifee, 'createChannel')
      .mockRejectedValueOnce(new Error('busy'));
    await expect(alerts.replaceScheduled([alertIn(1)])).rejects.toThrow('busy');

    await alerts.replaceScheduled([alertIn(2)]);

    expect(scheduledIds()).toEqual(['day 2']);
  });

  test('data reaches Notifee as strings, without empty values', async () => {
    await alerts.replaceScheduled([
      alertIn(1, {data: {count: 3, documentId: null}}),
    ]);

    expect(mockScheduled.get('day 1').data).toEqual({count: '3'});
  });

  test.each([
    [11, 'exact', 30],
    [12, 'inexact', 31],
  ])('on Android %i the alarm is %s', async (_, type, apiLevel) => {
    runOnAndroid(apiLevel);
    const schedule = jest.spyOn(notifee, 'createTriggerNotification');

    await alerts.replaceScheduled([alertIn(1)]);

    const [, trigger] = schedule.mock.lastCall;
    expect(trigger.alarmManager).toEqual({type});
  });

  test('Android does not take a title for HTML', async () => {
    runOnAndroid(33);

    await alerts.replaceScheduled([alertIn(1, {title: 'R&D <draft>'})]);

    expect(mockScheduled.get('day 1').title).toBe('R&amp;D &lt;draft>');
  });
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['DENIED', 'denied'],
    ['NOT_DETERMINED', 'undetermined'],
  ])('on iOS %s is %s', async (status, permission) => {
    systemAnswers(AuthorizationStatus[status]);

    expect(await alerts.permission()).toBe(permission);
  });

  test('on Android 13 it is undetermined until the person is asked', async () => {
    runOnAndroid(33);
    systemAnswers(AuthorizationStatus.DENIED);
    expect(await alerts.permission()).toBe('undetermined');

    await push.requestPermission();

    expect(await alerts.permission()).toBe('denied');
  });

  test('on Android 12, which has no prompt, off is denied', async () => {
    runOnAndroid(32);
    systemAnswers(AuthorizationStatus.DENIED);

    expect(await alerts.permission()).toBe('denied');
  });
});
