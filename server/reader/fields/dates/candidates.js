import {fold} from '../../wording/phrases.js';
import {laterPagePenalty, MEDIUM} from '../choose.js';
import {expiryCandidates} from './expiry.js';
import {issueScore} from './issue.js';
import {findMeaningfulDates} from './meanings.js';
import {possibleOrders} from './order.js';
import {readings} from './readings.js';
import {isWholeYears} from './termLength.js';

const VAGUE_LABEL_SCORE = 0.72;
const IMPLIED_START_SCORE = 0.66;

/** The candidates for `issueDate` and `expiryDate`. */
export function dateCandidates(pages, {kind, title, monthFirst}) {
  const heading = fold(title?.value ?? '');
  const dates = pages.flatMap(page => findMeaningfulDates(page, heading));
  const orders = possibleOrders({pages, dates, monthFirst});

  const columnLabels = new Set(
    dates.filter(({side}) => side === 'column').map(({label}) => label),
  );
  const issueDates = dates.flatMap(date => {
    const score = issueScore(date, {kind, columnLabels});
    return score ? readings(date, score - laterPagePenalty(date), orders) : [];
  });
  const expiries = expiryCandidates({
    pages,
    dates,
    kind,
    heading,
    orders,
    issueDates,
  });

  const printed = expiries.filter(({span}) => dates.includes(span));
  const opensTerm = ({value}) =>
    printed.some(expiry => isWholeYears({start: value, end: expiry.value}));
  const impliedStarts = dates
    .filter(date => [undefined, 'from'].includes(date.meaning))
    .flatMap(date => readings(date, IMPLIED_START_SCORE, orders))
    .filter(opensTerm);

  // A contract gives its own date first, and then those of the papers behind it.
  const mayBeCited = ({value}) =>
    kind === 'contract' && value !== dates[0][orders[0]];

  return {
    issueDate: [...issueDates, ...impliedStarts]
      .filter(({span}) => !printed.some(expiry => expiry.span === span))
      .map(candidate => ({
        ...candidate,
        ceiling: Math.min(
          candidate.ceiling,
          mayBeCited(candidate) ? MEDIUM : 1,
        ),
        // A vague label is enough on a bill, or where the expiry is whole years later.
        isConfirmed:
          candidate.score >= VAGUE_LABEL_SCORE &&
          (kind === 'bill' || opensTerm(candidate)),
      })),
    expiryDate: expiries,
  };
}
