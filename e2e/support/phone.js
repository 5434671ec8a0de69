import {formatDay} from '@foredue/domain/format';

const escaped = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** A control's name is all its words, and a journey gives the first of them. */
const startingWith = name =>
  name instanceof RegExp ? name : new RegExp(`^${escaped(name)}($|[ :,])`);

/** What a person does with the app, in the words that are on its screens. */
export function phoneOn(page) {
  // Screens under the one on show stay in the page, hidden from screen readers.
  const onShow = page.locator(':not([aria-hidden="true"] *)');
  const control = (role, name) =>
    page.getByRole(role, {name: startingWith(name)});
  const button = name => control('button', name);
  const field = name => page.getByRole('textbox', {name, exact: true});
  const tap = name => button(name).first().click();

  async function openMonth(day) {
    const year = day.slice(0, 4);
    await tap(/^\p{L}+ \d{4}$/u);
    await tap(/^\d{4}$/);
    await page.getByRole('button', {name: year, exact: true}).click();
    await tap(formatDay(day, 'en', 'month'));
  }

  return {
    page,
    control,
    button,
    field,
    tap,
    openMonth,
    text: (words, options) => page.getByText(words, options).and(onShow),
    heading: name => page.getByRole('heading', {name, exact: true}),
    shareSheet: page.getByRole('dialog', {name: 'Share sheet'}),
    openTab: name => control('tab', name).click(),
    async openMore(name) {
      await control('tab', 'More').click();
      await tap(name);
    },
    type: (name, text) => field(name).fill(text),
    async choose(name, option) {
      await tap(name);
      await tap(option);
    },
    async chooseDay(name, day) {
      await tap(name);
      await openMonth(day);
      await tap(formatDay(day, 'en', 'long'));
    },
    /** Answers the system's picker with {name, mimeType, buffer} files. */
    async pickFiles(files, source = 'Pick a PDF or file') {
      const chooser = page.waitForEvent('filechooser');
      await tap(source);
      await (await chooser).setFiles(files);
    },
    /** Gives a function that tells how many taps there have been since. Entering a box takes one. */
    async countTaps() {
      await page.evaluate(() => {
        window.taps = 0;
        document.addEventListener('click', () => window.taps++, true);
        document.addEventListener(
          'focusin',
          ({target}) => target.matches('input') && window.taps++,
        );
      });
      return () => page.evaluate(() => window.taps);
    },

    deny: what => page.evaluate(denied => window.standIns.deny(denied), what),
    setOffline: isOffline => page.context().setOffline(isOffline),
    /** The app itself still loads, as it does on a phone with no signal. */
    cutOffServer: () => page.route('**/api/**', route => route.abort()),
    restoreServer: () => page.unrouteAll(),
    restart: () => page.reload(),
  };
}
