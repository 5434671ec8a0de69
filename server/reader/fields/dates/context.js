import {linesAbove, rowOf} from '../../layout/page.js';
import {sentenceBefore} from '../../layout/spans.js';
import {
  ACCOUNTING_PERIOD,
  CLEAR_VALIDITY,
  OTHER_PERIOD,
  VALIDITY,
} from '../../wording/terms.js';

/** What introduces a span: its sentence, or in a form the headings beside and over it. */
export function contextOf(span) {
  const {page, box} = span;
  const row = rowOf(page, box)
    .filter(line => line !== span.line && line.box.left < box.left)
    .slice(-2);
  const beside = [...row.map(line => line.folded), sentenceBefore(span)].join(
    ' ',
  );
  if (VALIDITY.test(beside) || isOtherPeriod(beside)) {
    return beside;
  }
  const left = (row.at(-1) ?? span.line).box.left;
  return linesAbove(page, {...box, left}, 2.5)
    .filter(line => !line.isProse)
    .map(line => line.folded)
    .join('\n');
}

export function isAboutValidity(context) {
  return VALIDITY.test(context) && !isOtherPeriod(context);
}

export function isOtherPeriod(context) {
  return (
    OTHER_PERIOD.test(context) ||
    (ACCOUNTING_PERIOD.test(context) && !CLEAR_VALIDITY.test(context))
  );
}
