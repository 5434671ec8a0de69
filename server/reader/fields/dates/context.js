import {linesAbove, rowOf} from '../../text/layout/page.js';
import {sentenceBefore} from '../../text/layout/spans.js';
import {WORDS} from '../../wording/index.js';

/** What introduces a span: its sentence, or in a form the headings beside and over it. */
export function contextOf(span) {
  const {page, box} = span;
  const row = rowOf(page, box)
    .filter(line => line !== span.line && line.box.left < box.left)
    .slice(-2);
  const beside = [...row.map(line => line.folded), sentenceBefore(span)].join(
    ' ',
  );
  if (WORDS.validity.test(beside) || isOtherPeriod(beside)) {
    return beside;
  }
  const left = (row.at(-1) ?? span.line).box.left;
  return linesAbove(page, {...box, left}, 2.5)
    .filter(line => !line.isProse)
    .map(line => line.folded)
    .join('\n');
}

export function isAboutValidity(context) {
  return WORDS.validity.test(context) && !isOtherPeriod(context);
}

export function isOtherPeriod(context) {
  return (
    WORDS.otherPeriod.test(context) ||
    (WORDS.accountingPeriod.test(context) && !WORDS.clearValidity.test(context))
  );
}

/** A date whose meaning comes from its context, whatever its label and wherever that is. */
export function withMeaning(date, meaning, cue) {
  return {...date, meaning, cue, side: undefined, isLoose: false};
}
