import {currentRoute, registeredRoutes} from './screen.js';
import {createWayfinder} from './wayfinding.js';

// A control can show for a moment only, as while an upload waits for its next try.
// Many such mean that the walk has lost its way.
const MAX_SHARE_MISSED = 0.02;

const written = steps => steps.map(({name}) => name).join(' > ');

const isTextbox = ({role}) => role === 'textbox';

/** A toast soon goes, a search hides rows, and a way out hides everything. */
function inPressingOrder(controls, {common}) {
  const turnOf = ({isInToast, role, name}) =>
    (isInToast && -1) ||
    (role === 'searchbox' && 1) ||
    ([common.back, common.close].includes(name) ? 2 : 0);
  const ordered = controls.toSorted(
    (first, second) => turnOf(first) - turnOf(second),
  );
  // A form's last button sends it, which is also tried before it is filled in.
  const submit = ordered.findLast(
    each => each.role === 'button' && turnOf(each) === 0,
  );
  return submit && controls.some(isTextbox) ? [submit, ...ordered] : ordered;
}

/**
 * Presses every control once. A visit is the new `controls` that a press
 * brought up, with the short `path` to them and the whole `trail` of presses.
 */
export async function crawl(driver, wording) {
  const seen = new Set();
  const reached = new Set();
  const pressed = new Set();
  const faults = [];
  const missed = [];
  const waitingVisits = [];
  let isOnline;
  const restart = () => driver.restart({isOnline});
  const reach = createWayfinder({driver, wording, restart});
  const isNew = ({traits}) => traits.some(trait => !seen.has(trait));

  function claim(control) {
    const wasNew = isNew(control);
    control.traits.forEach(trait => seen.add(trait));
    return wasNew;
  }

  function discover(path) {
    reached.add(currentRoute());
    const unseen = driver.controls().filter(isNew);
    // What is under a tab is left until that tab is on the path to it.
    const tabs = unseen.filter(({role}) => role === 'tab');
    const offered = tabs.length > 0 ? tabs : unseen;
    // A sheet's first choice is often "Any", so its last stands for the rest.
    const controls = offered.some(({isInSheet}) => isInSheet)
      ? offered.toReversed().filter(claim).reverse()
      : offered.filter(claim);
    return {path, trail: driver.trail(), controls};
  }

  async function pressAndLook(control, from) {
    const found = await reach(control, from);
    if (!found) {
      missed.push({
        problem: 'The same presses did not bring this control back',
        path: written([...from.path, control]),
        trail: written(driver.trail()),
      });
      await restart();
      return;
    }
    pressed.add(control);
    await driver.press(found);

    if (!driver.hasLeftSession()) {
      const next = discover([...from.path, control]);
      // Other screens wait their turn, so that each is found by a short path.
      if (currentRoute() === found.route && found.role !== 'tab') {
        await visit(next);
      } else {
        waitingVisits.push(next);
      }
    }
    // A deletion is undone at once, and other changes when their screen is done.
    if (driver.hasLeftSession() || driver.hasDeleted()) {
      await restart();
    }
  }

  async function visit({path, trail, controls}) {
    const typed = [];
    for (const control of inPressingOrder(controls, wording)) {
      try {
        await pressAndLook(control, {path: [...path, ...typed], trail});
      } catch (error) {
        faults.push({
          problem: error.message,
          path: written([...path, ...typed, control]),
          trail: written(driver.trail()),
        });
        await restart();
      }
      if (isTextbox(control)) {
        typed.push(control);
      }
    }
  }

  // The second time round, only what the lost signal brings up is new.
  let registered;
  for (isOnline of [true, false]) {
    await restart();
    registered = registeredRoutes();
    waitingVisits.push(discover([]));
    while (waitingVisits.length > 0) {
      await visit(waitingVisits.shift());
      if (driver.hasChanged()) {
        await restart();
      }
    }
  }

  const isLost = missed.length > MAX_SHARE_MISSED * pressed.size;
  return {
    ...driver.effort,
    faults: isLost ? [...faults, ...missed] : faults,
    missed,
    pressed: [...pressed].map(({place, name}) => ({place, name})),
    reached: [...reached],
    unreached: registered.filter(name => !reached.has(name)).sort(),
  };
}
