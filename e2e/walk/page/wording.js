const PLACEHOLDER = /{{.*?}}/;
const SEPARATOR = / · |: |, /;

const phrasesIn = wording =>
  typeof wording === 'string'
    ? [wording]
    : Object.values(wording).flatMap(phrasesIn);

const escaped = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const lettersIn = phrase =>
  phrase.split(PLACEHOLDER).join('').replace(/\P{L}/gu, '').length;

const patternOf = phrase =>
  new RegExp(`^${phrase.split(PLACEHOLDER).map(escaped).join('.*')}$`, 's');

/**
 * Gives `phraseIn(texts)`: the first of the app's own phrases among the texts,
 * with its placeholders unfilled. Titles, dates and other data have none.
 */
export function createPhraseFinder(wording) {
  const phrases = phrasesIn(wording);
  const known = new Map(phrases.map(phrase => [phrase, phrase]));
  const templates = phrases
    .filter(phrase => PLACEHOLDER.test(phrase) && lettersIn(phrase) > 2)
    .sort((first, second) => lettersIn(second) - lettersIn(first))
    .map(phrase => ({phrase, pattern: patternOf(phrase)}));

  function phraseOf(text) {
    if (!known.has(text)) {
      known.set(
        text,
        templates.find(({pattern}) => pattern.test(text))?.phrase,
      );
    }
    return known.get(text);
  }

  return texts =>
    texts
      .flatMap(text => [text, ...text.split(SEPARATOR)])
      .map(phraseOf)
      .find(Boolean);
}

/** Matches text that only a mistake in the code puts on a screen. */
export function brokenTextPattern(wording) {
  const groups = Object.keys(wording).join('|');
  return new RegExp(
    [
      // A wording key, but not a mail address or a file such as expenses.csv.
      `(?<![\\w./@-])(${groups})\\.(?!(csv|pdf|xlsx|ics|jpg|png)\\b)\\w`,
      '\\bundefined\\b',
      'NaN',
      ...['[object Object]', '{{', wording.common.errors.unknown].map(escaped),
    ].join('|'),
  );
}
