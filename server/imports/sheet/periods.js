// Reads reminder days, notice periods and renewal terms. Each gives {values} or {code}.
import {findKey, uniq} from 'es-toolkit';
import {inPlainDigits, textOf} from './cells.js';
import {UNITS} from './vocabulary/values.js';
import {keyOf} from './words.js';

const MAX_REMINDERS = 12;
const MAX_COUNTS = {
  reminderDays: 365,
  noticeDays: 730,
  noticeMonths: 24,
  autoRenewMonths: 120,
};

// For each unit that a cell may name, the field that it fills and how many of that it is.
const NOTICE_UNITS = {
  days: ['noticeDays', 1],
  weeks: ['noticeDays', 7],
  months: ['noticeMonths', 1],
};
const TERM_UNITS = {months: ['autoRenewMonths', 1]};

const BAD_VALUE = {code: 'bad_value'};

export function readReminderDays(cell) {
  const words = inPlainDigits(textOf(cell)).split(/[\s,;/|]+/);
  const days = uniq(
    words.filter(word => !UNITS.days.is(keyOf(word))).map(Number),
  );
  const isAllowed = day =>
    Number.isInteger(day) && day >= 1 && day <= MAX_COUNTS.reminderDays;
  return days.length <= MAX_REMINDERS && days.every(isAllowed)
    ? {values: {reminderDays: days.sort((a, b) => b - a)}}
    : BAD_VALUE;
}

/** A unit in the cell, as in "3 months", counts for more than the column's. */
export function readPeriod(cell, columnField) {
  const [, digits, words] =
    /^(\d+)(?:[.,]0+)?(\D*)$/.exec(inPlainDigits(textOf(cell))) ?? [];
  const units = columnField === 'autoRenewMonths' ? TERM_UNITS : NOTICE_UNITS;
  const unit = words
    ? units[findKey(UNITS, names => names.isIn(keyOf(words)))]
    : [columnField, 1];
  if (!digits || !unit) {
    return BAD_VALUE;
  }
  const [field, size] = unit;
  const count = digits * size;
  return count > MAX_COUNTS[field]
    ? BAD_VALUE
    : {values: count > 0 ? {[field]: count} : {}};
}
