import {until} from '../testing/until.js';

// The server reads the scan while Hermes's compiler takes the other cores.
const PATIENCE_SECONDS = 60;

// Covered screens and other tabs stay in the tree.
const isHidden = ({props}) =>
  props.display === 'none' ||
  props.activityState === 0 ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

const shownIn = view =>
  isHidden(view) ? [] : [view, ...view.children.flatMap(shownIn)];

// An icon is a character from its font's private range.
const isWords = text => Boolean(text) && !/^\p{Private_Use}$/u.test(text);

const wordsIn = view =>
  shownIn(view)
    .map(({props}) => props.text)
    .filter(isWords);

const nameOf = view => view.props.accessibilityLabel ?? wordsIn(view).join(' ');
const roleOf = ({props}) => props.role ?? props.accessibilityRole;

const isField = ({name}) => name.includes('TextInput');
const isHeading = view => ['heading', 'header'].includes(roleOf(view));
const isTappable = view =>
  ['button', 'tab'].includes(roleOf(view)) &&
  !view.props.accessibilityState?.disabled;

/** Someone who reads the phone's screen and touches it. A name is whole words or a pattern. */
export function personHolding({views, faults}) {
  async function waitFor(what, ask) {
    const answer = await until(() => faults.length > 0 || ask(), {
      seconds: PATIENCE_SECONDS,
    }).catch(cause => {
      const words = wordsIn(views.root).join(' | ');
      throw new Error(`No ${what} came. The screen says: ${words}`, {cause});
    });
    if (faults.length > 0) {
      throw new Error(faults[0]);
    }
    return answer;
  }

  function find(kind, isOfKind, name) {
    const hasName = view =>
      name instanceof RegExp ? name.test(nameOf(view)) : nameOf(view) === name;
    return waitFor(`${kind} “${name}”`, () =>
      shownIn(views.root).filter(isOfKind).findLast(hasName),
    );
  }

  const see = words =>
    waitFor(`text “${words}”`, () => wordsIn(views.root).includes(words));

  return {
    waitFor,
    seeHeading: name => find('heading', isHeading, name),
    see,

    async tap(name) {
      const view = await find('button', isTappable, name);
      const touch = {
        identifier: 0,
        target: view.tag,
        timestamp: performance.now(),
        pageX: 1,
        pageY: 1,
      };
      const event = {...touch, changedTouches: [touch]};
      views.send(view, 'topTouchStart', {...event, touches: [touch]});
      views.send(view, 'topTouchEnd', {...event, touches: []});
    },

    async type(name, text) {
      const view = await find('field', isField, name);
      const eventCount = (view.props.mostRecentEventCount ?? 0) + 1;
      views.send(view, 'topChange', {text, eventCount});
      await see(text);
    },
  };
}
