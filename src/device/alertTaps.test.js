jest.mock('@notifee/react-native', () => ({
  EventType: {DISMISSED: 0, PRESS: 1},
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
  getInitialNotification: jest.fn(),
}));

const notification = {id: 'alert-1', data: {documentId: 'lease'}};
const tap = {type: 1, detail: {notification}};

async function launchApp({initial = null} = {}) {
  jest.resetModules();
  const notifee = require('@notifee/react-native');
  const {listenForAlertTaps, onAlertTap} = require('./alertTaps');
  notifee.getInitialNotification.mockResolvedValue(initial);
  await listenForAlertTaps();

  return {
    inForeground: notifee.onForegroundEvent.mock.lastCall[0],
    inBackground: notifee.onBackgroundEvent.mock.lastCall[0],
    subscribe() {
      const opened = [];
      const unsubscribe = onAlertTap(data => opened.push(data.documentId));
      return {opened, unsubscribe};
    },
  };
}

beforeEach(() => jest.useFakeTimers());

test.each(['inForeground', 'inBackground'])(
  'a tap reported %s is delivered',
  async where => {
    const app = await launchApp();
    const {opened} = app.subscribe();

    await app[where](tap);

    expect(opened).toEqual(['lease']);
  },
);

test('the tap that started the app waits for the first subscriber only', async () => {
  const app = await launchApp({initial: {notification}});

  expect(app.subscribe().opened).toEqual(['lease']);
  expect(app.subscribe().opened).toEqual([]);
});

test('a tap that is reported twice is delivered once', async () => {
  const app = await launchApp({initial: {notification}});
  const {opened} = app.subscribe();

  jest.advanceTimersByTime(1000);
  await app.inForeground(tap);

  expect(opened).toEqual(['lease']);
});

test('an alert that is shown again later can be tapped again', async () => {
  const app = await launchApp({initial: {notification}});
  const {opened} = app.subscribe();

  jest.advanceTimersByTime(60_000);
  await app.inForeground(tap);

  expect(opened).toEqual(['lease', 'lease']);
});

test('a tap between two subscribers goes to the second', async () => {
  const app = await launchApp();
  const first = app.subscribe();
  first.unsubscribe();

  await app.inBackground(tap);

  expect(first.opened).toEqual([]);
  expect(app.subscribe().opened).toEqual(['lease']);
});

test('swiping an alert away opens nothing', async () => {
  const app = await launchApp();

  await app.inBackground({type: 0, detail: {notification}});

  expect(app.subscribe().opened).toEqual([]);
});
