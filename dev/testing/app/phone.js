// A phone that runs the app's services against the real server, with no screens.
import {afterEach, beforeEach, jest} from '@jest/globals';
import {startLanguage} from '../../../src/locales';
import {startServices} from '../../../src/sync/startServices';
import {until} from '../until';
import {createMemoryDevice} from './memoryDevice';
import {startNetwork} from './network';
import {SERVER_NOW, SERVER_URL, lastCodeFor, tokensFor} from './server';

const cleanUps = [];

export const afterTheTest = cleanUp => cleanUps.unshift(cleanUp);

let testsBegun = 0;

// The phone's clock starts near the server's, a minute later for each test, and
// runs by itself. A test can also move it on, with jest.advanceTimersByTime.
beforeEach(() =>
  jest.useFakeTimers({
    now: SERVER_NOW + 60_000 * testsBegun++,
    advanceTimers: 5,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'hrtime',
      'performance',
    ],
  }),
);

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) {
    await cleanUp();
  }
  jest.useRealTimers();
});

/** A phone whose app is closed, and on which the person, if any, has signed in. */
export async function preparePhone(person, serverUrl = SERVER_URL) {
  const network = await startNetwork(serverUrl);
  afterTheTest(network.close);
  const {reportSignal, ...hardware} = createMemoryDevice(network.url);
  if (person) {
    await hardware.device.tokens.save(await tokensFor(person));
  }
  function setSignal(hasSignal) {
    network.setCut(!hasSignal);
    reportSignal(hasSignal);
  }
  return {
    ...hardware,
    network,
    goOffline: () => setSignal(false),
    goOnline: () => setSignal(true),
  };
}

/**
 * The device as one run of the app has it. When its `stepsLeft` are used up, no
 * call to the disk or keychain happens or returns, as when an app is killed.
 */
function deviceDuring(run, device) {
  const whileAlive = part =>
    new Proxy(part, {
      get:
        (_, method) =>
        (...details) =>
          run.stepsLeft-- > 0
            ? part[method](...details)
            : new Promise(() => {}),
    });
  const {cache, outbox} = device.storage;
  return {
    ...device,
    tokens: whileAlive(device.tokens),
    files: whileAlive(device.files),
    storage: {
      ...device.storage,
      cache: whileAlive(cache),
      outbox: whileAlive(outbox),
    },
  };
}

export const pdfNamed = name => `%PDF-1.7 ${name}`;

/** The app, running, and with its copy made if it has a signal. */
export async function startPhone(person, {prepared} = {}) {
  const hardware = prepared ?? (await preparePhone(person));
  const {device, disk} = hardware;
  let run;

  async function launch() {
    run = {stepsLeft: Infinity};
    await startLanguage(device);
    Object.assign(run, await startServices(deviceDuring(run, device)));
  }

  function kill() {
    run.stepsLeft = 0;
    // It can no longer write, so this only ends its timers and its connections.
    run.stop?.();
  }

  const app = () => run.store.getState();
  const edits = () => app().outbox.store.getState().edits;
  const untilSent = async () => {
    await until(() => edits().every(({state}) => state !== 'waiting'));
    await app().outbox.flush();
    await app().sync();
  };
  const untilPerson = isWanted => until(() => isWanted(app().person));

  afterTheTest(kill);
  await launch();
  await app().copy.pull();
  // The launch's own call is over before the test starts to tamper with calls.
  await until(() => hardware.network.isQuiet() || !app().connection.isOnline());

  return {
    ...hardware,
    /** The services of whoever is signed in. */
    get app() {
      return app();
    },
    edits,
    states: () => edits().map(edit => edit.state),
    async save(edit) {
      const saved = await app().outbox.save(edit);
      if (!saved.isWaiting) {
        await app().outbox.settleSentBy(app().copy.pull);
      }
      return saved;
    },
    copy: () => app().copy.store.getState(),
    records: () => app().outbox.shown.getState(),
    /** The record as the screens get it, with the waiting edits made. */
    shown: ({id}) => app().outbox.shown.getState().byId.get(id),
    filesIn: folder =>
      [...disk.keys()].filter(path => path.startsWith(`${folder}/`)),
    /** Gives the local key of a PDF that was picked in a form. */
    pick(name, text = pdfNamed(name)) {
      disk.set('picked', text);
      const picked = {uri: 'file:///picked', name, type: 'application/pdf'};
      return app().uploads.keep(picked);
    },
    async restart() {
      kill();
      await launch();
    },
    /** Gives a function that tells whether the app has been killed yet. */
    killAfter(steps) {
      const doomed = Object.assign(run, {stepsLeft: steps});
      return () => doomed.stepsLeft < 0;
    },
    untilSent,
    async reconnect() {
      hardware.goOnline();
      await untilSent();
    },
    untilPerson,
    async signIn({email}) {
      const {session} = app();
      await session.requestCode(email);
      await session.signIn({email, code: await lastCodeFor(email)});
      await untilPerson(current => current?.email === email);
    },
    async signOut() {
      await app().session.signOut();
      await untilPerson(current => !current);
    },
  };
}

/** Waits for a condition with the phone's clock running fast, past its retries. */
export const untilLater = ask =>
  until(
    () => {
      jest.advanceTimersByTime(250);
      return ask();
    },
    {seconds: 300},
  );
