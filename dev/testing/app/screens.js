// The whole app, rendered on a phone from ./phone.js.
import './libraries';
import {beforeEach, expect, jest} from '@jest/globals';
import {createNavigationContainerRef} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, BackHandler} from 'react-native';
import App from '../../../src/App';
import {WORKSPACE_SCREENS} from '../../../src/navigation/screens';
import {until} from '../until';
import {afterTheTest, preparePhone} from './phone';

const WITHIN = {seconds: 10};

/** The listeners that are on a React Native module, newest first. */
function listenersOn(emitter) {
  const listeners = [];
  emitter.addEventListener = (_event, listener) => {
    const entry = {listener};
    listeners.unshift(entry);
    return {remove: () => Object.assign(entry, {listener: () => false})};
  };
  return listeners;
}

const onBack = listenersOn(BackHandler);
const onAppState = listenersOn(AppState);

export const pressAndroidBack = () => onBack.some(({listener}) => listener());

export const returnToApp = () =>
  onAppState.forEach(({listener}) => listener('active'));

export const see = text =>
  until(() => screen.queryAllByText(text)[0], WITHIN).catch(() =>
    screen.getByText(text),
  );

/** Presses the control that shows or is labelled with these words, once it is there. */
export async function tap(words) {
  const find = () =>
    screen.queryAllByLabelText(words).at(-1) ??
    screen.queryAllByText(words).at(-1);
  fireEvent.press(
    await until(find, WITHIN).catch(() => screen.getByText(words)),
  );
}

/** Opens the picker with this label, and taps an option. */
export async function choose(label, option) {
  const sheetsBefore = screen.queryAllByLabelText('Close').length;
  const untilSheets = count =>
    until(
      () =>
        screen.queryAllByLabelText('Close', {includeHiddenElements: true})
          .length === count,
      WITHIN,
    );
  await tap(new RegExp(`^${label}: `));
  await untilSheets(sheetsBefore + 1);
  await tap(option);
  await untilSheets(sheetsBefore);
  await act(async () => {});
}

/** Presses one control after another, each once the last has had its effect. */
export async function tapEach(...allWords) {
  for (const words of allWords) {
    await tap(words);
    await act(async () => {});
  }
}

export const typeInto = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const seeNo = text =>
  until(() => screen.queryAllByText(text).length === 0, WITHIN);

beforeEach(() => {
  // Answers come from a real server whenever they like, so React runs as on a
  // phone, outside act(), and a test waits for what it expects to see.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const errors = jest.spyOn(console, 'error');
  afterTheTest(() => {
    const {calls} = errors.mock;
    errors.mockRestore();
    expect(calls).toEqual([]);
  });
});

/** Resolves when the first screen has loaded. `routes` can start it elsewhere. */
export async function openApp({device}, routes, {settles = true} = {}) {
  const navigation = createNavigationContainerRef();
  const container = {ref: navigation, ...(routes && {initialState: {routes}})};
  const {unmount} = render(
    <App device={device} navigationProps={{container}} />,
  );
  afterTheTest(unmount);
  await until(() => navigation.isReady(), WITHIN);
  const {store} = screen.UNSAFE_root.find(({props}) => props.store).props;
  const services = store.getState();
  const {queries, copy} = services;
  await until(
    () => !copy || copy.store.getState().isWhole || copy.store.getState().error,
    WITHIN,
  );

  /** Waits until nothing is being fetched, and what was has been rendered. */
  const settle = () =>
    until(async () => {
      const wasIdle = !queries.isFetching();
      await act(() => jest.advanceTimersByTimeAsync(1));
      return wasIdle && !queries.isFetching();
    }, WITHIN);
  if (settles) {
    await settle();
  }
  return {
    navigation,
    services,
    settle,
    close: unmount,
    show(name, params) {
      act(() => navigation.navigate(name, params));
      return settle();
    },
  };
}

/** The app on a new phone of the person's, showing one screen. */
export async function openScreen(person, name, params) {
  const phone = await preparePhone(person);
  const isTab = !(name in WORKSPACE_SCREENS);
  const routes = isTab
    ? [{name: 'Tabs', state: {routes: [{name, params}]}}]
    : [
        {name: 'Tabs', state: {routes: [{name: 'More'}]}},
        {name, params},
      ];
  return {...phone, ...(await openApp(phone, routes))};
}
