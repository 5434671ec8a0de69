// What the review shows of dates.
import {pickBy, takeRightWhile, takeWhile, uniqBy} from 'es-toolkit';
import {asFractions} from '../../text/layout/boxes.js';
import {leadingLines} from '../../text/layout/spans.js';
import {isLegible} from '../../text/layout/words.js';

const MAX_DATES = 30;
const MAX_CONTEXT_LENGTH = 60;

/** Every day among the ranked candidates for the expiry, which are all the dates there are. */
export function dateChoices(expiries) {
  return uniqBy(expiries, ({value}) => value)
    .slice(0, MAX_DATES)
    .map(({value, details, span: {page, box}}) => ({
      value,
      ...details,
      page: page.number,
      box: asFractions(box, page),
    }));
}

/** `span` is a date, or the term from which one is counted. A zone has no words to show. */
export function detailsOf(span) {
  const {hijri, term, isZone} = span;
  const context = isZone ? '' : wordsAround(span);
  return {context, ...pickBy({hijri, term, inZone: isZone}, Boolean)};
}

/** As many legible words as fit, those before the span first. */
function wordsAround(span) {
  const {label, line, lastLine, start, end, text} = span;
  const own = line.words.filter(word => word.start < start);
  const [neighbour] = own.length === 0 ? leadingLines(span) : [];
  const lead = label && label.line !== line ? label.line : neighbour;
  const isWorthShowing = word =>
    isLegible(word) || (word.start < label?.end && word.end > label.start);
  const before = [
    ...(lead?.words ?? []),
    ...own.map(word => ({
      ...word,
      text: word.text.slice(0, start - word.start),
    })),
  ];
  const after = lastLine.words.filter(word => word.start >= end);

  let room = MAX_CONTEXT_LENGTH - text.length;
  const fits = word => (room -= word.text.length + 1) >= 0;
  return [
    ...takeRightWhile(before.filter(isWorthShowing), fits),
    span,
    ...takeWhile(after.filter(isWorthShowing), fits),
  ]
    .map(word => word.text)
    .join(' ');
}
