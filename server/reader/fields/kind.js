import {
  BILL_ENTRY,
  CERTIFYING,
  CONTRACTING,
  DEMAND,
  INSURANCE_CONTRACT,
  KINDS,
} from '../wording/documents.js';
import {fold} from '../wording/phrases.js';

const SURE_TITLE = 0.65;
const TILL_LINES = ['total', 'net', 'tax', 'paid', 'change'];

/** The kind of document that a heading names, if any. */
export function kindOf(heading) {
  const folded = fold(heading);
  return INSURANCE_CONTRACT.test(folded)
    ? 'policy'
    : KINDS.find(({pattern}) => pattern.test(folded))?.kind;
}

/** A clear title gives the kind. Without one, the wording of the front page does. */
export function kindOfDocument({title, front, sums}) {
  const named = title && kindOf(title.value);
  if (named && title.score >= SURE_TITLE && title.span.page === front) {
    return named;
  }
  const tillLines = TILL_LINES.filter(meaning =>
    sums.some(sum => sum.meaning === meaning),
  );
  if (BILL_ENTRY.test(front.folded) && tillLines.length > 0) {
    return 'bill';
  }
  if (CONTRACTING.test(front.folded)) {
    return 'contract';
  }
  if (CERTIFYING.test(front.folded) && (!named || named === 'bill')) {
    return 'certificate';
  }
  // A policy may have its first receipt bound in behind it.
  if (
    named === 'bill' &&
    title.span.page !== front &&
    !DEMAND.test(front.folded)
  ) {
    return undefined;
  }
  const asksForMoney = tillLines.length >= 2 || DEMAND.test(front.folded);
  return !title && asksForMoney ? 'bill' : named;
}
