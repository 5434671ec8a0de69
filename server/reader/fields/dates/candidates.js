import {uniq} from 'es-toolkit';
import {WORDS} from '../../wording/index.js';
import {CEILING, isCredible, rank} from '../choose.js';
import {detailsOf} from './choices.js';
import {expiryCandidates} from './expiry.js';
import {issueCandidates} from './issue.js';
import {findMeaningfulDates} from './meanings.js';
import {possibleOrders} from './order.js';

/** The candidates for `issueDate`, `expiryDate` and a bill's `dueDate`. */
export function dateCandidates(paper) {
  const dates = findMeaningfulDates(paper);
  const orders = possibleOrders(dates, paper);
  const readings = dates.flatMap(date => readingsOf(date, orders));
  // Terms are counted from the issue, and an expiry in turn points to the day that its term began.
  const starts = issueCandidates(readings, paper, []);
  const expiryDate = expiryCandidates(readings, paper, starts);
  const printedEnds = expiryDate.filter(
    end => isCredible(end) && !end.span.term,
  );
  const issueDate = issueCandidates(readings, paper, printedEnds);
  return {
    issueDate,
    expiryDate,
    dueDate: paper.kind === 'bill' ? dueCandidates(issueDate) : [],
  };
}

/** A date as candidates that still lack their signs: one for each value that it may have. */
function readingsOf(date, orders) {
  const values = uniq(orders.map(order => date[order]));
  const isOpen = values.length > 1 || date.clarity === 'dayless';
  const asSpelt = date.clarity === 'plain' ? CEILING.high : CEILING.medium;
  const ceiling = isOpen ? CEILING.low : asSpelt;
  const details = detailsOf(date);
  return values.map(value => ({
    value,
    usual: values[0],
    span: date,
    ceiling,
    details,
  }));
}

function dueCandidates(issueDates) {
  const own = issueDates.find(isCredible);
  const candidates = issueDates.map(reading => {
    const {meaning, label} = reading.span;
    const dueLabel =
      meaning === 'due' || WORDS.paymentDay.test(label?.folded ?? '');
    return {
      ...reading,
      signs: {dueLabel, billsDate: reading.span === own?.span},
    };
  });
  return rank('dueDate', candidates);
}
