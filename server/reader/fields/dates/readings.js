import {LOW} from '../choose.js';

const NO_DAY_SHARE = 0.7;

/** A date as candidates: one for each value that the possible orders give it. */
export function readings(date, score, orders) {
  const values = [...new Set(orders.map(order => date[order]))];
  const isOpen = values.length > 1 || date.lacksDay;
  return values.map(value => ({
    value,
    score: date.lacksDay ? NO_DAY_SHARE * score : score,
    span: date,
    ceiling: isOpen ? LOW : 1,
  }));
}
