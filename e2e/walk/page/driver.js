import {watchActivity} from './activity.js';
import {createControlFinder} from './controls.js';
import {heading, isLoading, navigatorKey, textsIn} from './screen.js';
import {
  chosenLanguage,
  closeSystemSheets,
  createEraser,
  setOnline,
} from './system.js';
import {typeInto} from './typing.js';
import {brokenTextPattern} from './wording.js';

const PATIENCE_MS = 45_000;

// The journeys' clock replaces requestAnimationFrame, but not this observer.
const nextFrame = () =>
  new Promise(resolve => {
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      window.scheduler.postTask(resolve, {priority: 'background'});
    });
    observer.observe(document.body);
  });

/** Presses controls, and throws if the app is broken once it has come to rest. */
export function createDriver({wording, restoreServer}) {
  const activity = watchActivity();
  const brokenText = brokenTextPattern(wording);
  const erasePhone = createEraser();
  const effort = {presses: 0, restarts: 0};
  let trail = [];
  let firstSession;
  const session = () => `${navigatorKey()} ${chosenLanguage()}`;

  async function settle(isReady) {
    const deadline = performance.now() + PATIENCE_MS;
    while (performance.now() < deadline) {
      const {events} = activity;
      await nextFrame();
      if (activity.pending === 0 && activity.events === events && isReady()) {
        return;
      }
    }
    throw new Error(
      heading() ? 'The screen never came to rest' : 'The screen is blank',
    );
  }

  async function check() {
    await settle(
      () => activity.errors.length > 0 || (heading() && !isLoading()),
    );
    const problems = [
      ...(heading() ? [] : ['The screen is blank']),
      ...activity.errors.splice(0),
      ...textsIn(document.body)
        .filter(text => brokenText.test(text))
        .map(text => `The screen says “${text}”`),
    ];
    closeSystemSheets();
    if (problems.length > 0) {
      throw new Error([...new Set(problems)].join('\n'));
    }
  }

  return {
    effort,
    controls: createControlFinder(wording),
    /** Every press since the last restart. */
    trail: () => trail,
    hasChanged: () => activity.changes > 0,
    hasDeleted: () => activity.deletions > 0,
    /** Whether the app is now another person's, workspace's or language's. */
    hasLeftSession: () => session() !== firstSession,

    async press({element, ...control}) {
      effort.presses += 1;
      trail = [...trail, control];
      if (control.isField) {
        typeInto(element);
      } else {
        element.click();
      }
      await check();
    },

    /** Puts the server and the phone back as they were, and opens the app. */
    async restart({isOnline}) {
      effort.restarts += 1;
      window.standIns.app.close();
      await settle(() => !document.querySelector('#phone *'));
      await Promise.all([restoreServer(), erasePhone()]);
      trail = [];
      setOnline(true);
      window.standIns.app.open();
      await check();
      if (!isOnline) {
        setOnline(false);
        await check();
      }
      firstSession = session();
      Object.assign(activity, {changes: 0, deletions: 0});
    },
  };
}
