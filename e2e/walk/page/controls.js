import {
  currentRoute,
  currentStack,
  heading,
  onShow,
  textsIn,
} from './screen.js';
import {createPhraseFinder} from './wording.js';

const ROLES = 'button link tab radio checkbox switch menuitem option combobox';
const FIELDS = 'input, textarea';
const CONTROLS = [FIELDS, ...ROLES.split(' ').map(role => `[role=${role}]`)];
const DISABLED = ':disabled, [aria-disabled=true], [readonly]';

const isBefore = (first, second) =>
  first.compareDocumentPosition(second) === Node.DOCUMENT_POSITION_FOLLOWING;

/** These do the same in whichever sheet they are. */
const sheetFurniture = ({common}) => [
  common.close,
  common.cancel,
  common.discard.cancel,
  common.search,
  common.clearSearch,
  ...Object.values(common.previous),
  ...Object.values(common.next),
];

/**
 * Gives a function that lists the controls that can be pressed now. A `key`
 * finds a control again, and one whose `traits` were all met is a repeat.
 */
export function createControlFinder(wording) {
  const phraseIn = createPhraseFinder(wording);
  const furniture = sheetFurniture(wording);
  const isData = texts => !phraseIn(texts.slice(0, 1));

  function traitsOf({element, key, place}, texts, {sheet, title, headings}) {
    const phrase = phraseIn(texts);
    const look = element.className;
    if (sheet) {
      const isFurniture =
        furniture.includes(phrase) ||
        element.ariaSelected === 'true' ||
        !sheet.contains(element);
      // A sheet that many screens open is walked once, and then just answered.
      return isFurniture
        ? [`sheet|${element.ariaSelected ?? phrase}`]
        : [`${place}|${look}`, `${title ?? place}|${phrase}`];
    }
    if (!isData(texts)) {
      return [key];
    }
    // Rows of data are pressed once in each section, and once for each status.
    const above = headings.findLast(each => isBefore(each, element));
    const section = phraseIn([above?.textContent ?? '']);
    return [`${place}|${section}|${look}`, `${look}|${phrase}`];
  }

  function describe(element, screen) {
    const {route, stack, title = '…', sheet} = screen;
    const texts = textsIn(element);
    const role = element.role ?? 'textbox';
    const toast = element.closest('[role=status]');
    const place =
      (toast && `Toast: ${phraseIn(textsIn(toast))}`) ??
      (role === 'tab' ? stack : `${route}: ${title}${sheet ? ' (sheet)' : ''}`);
    const look = isData(texts) ? element.className : '';
    const key = [place, role, phraseIn(texts), look].join('|');
    return {
      element,
      key,
      role,
      place,
      route,
      stack,
      name: element.ariaLabel ?? texts.join(', '),
      isField: element.matches(FIELDS),
      isInSheet: Boolean(sheet),
      isInToast: Boolean(toast),
      traits: toast ? [key] : traitsOf({element, key, place}, texts, screen),
    };
  }

  return () => {
    const screen = {
      route: currentRoute(),
      stack: currentStack(),
      title: phraseIn([heading() ?? '']),
      headings: onShow('[role=heading]'),
      sheet: onShow('[role=dialog]')[0],
    };
    return onShow(CONTROLS.join())
      .filter(element => !element.matches(DISABLED))
      .map(element => describe(element, screen));
  };
}
