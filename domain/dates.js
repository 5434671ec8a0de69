// A "day" is a calendar day written YYYY-MM-DD. Days compare as strings, and
// the arithmetic runs in UTC so that no time zone can move one.
import moment from 'moment-timezone';

const DAY = 'YYYY-MM-DD';
const DAY_MS = 24 * 60 * 60 * 1000;
const MORNING_HOUR = 6;

export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2999-12-31';

export const isTimeZone = name => moment.tz.zone(name)?.name === name;

export const timeZoneNames = () => moment.tz.names();

export const todayIn = (timeZone, now) => moment.tz(now, timeZone).format(DAY);

export const timeIn = (timeZone, instant) =>
  moment.tz(instant, timeZone).format('HH:mm');

/** The latest day whose 06:00 has come. Work planned up to that day is due. */
export function latestMorningIn(timeZone, now) {
  const local = moment.tz(now, timeZone);
  return addDays(local.format(DAY), local.hour() < MORNING_HOUR ? -1 : 0);
}

export const startOfDay = (day, timeZone) => moment.tz(day, timeZone).toDate();

export const morningOf = (day, timeZone) =>
  moment.tz(day, timeZone).hour(MORNING_HOUR).toDate();

const utc = day => moment.utc(Date.parse(day));

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, DAY.length);

export const addMonths = (day, count) =>
  utc(day).add(count, 'months').format(DAY);

export const daysBetween = (from, to) => utc(to).diff(utc(from), 'days');

/** By the calendar, whatever the days of the month. */
export const monthsBetween = (from, to) =>
  utc(to).startOf('month').diff(utc(from).startOf('month'), 'months');

export const mondayOf = day => utc(day).startOf('isoWeek').format(DAY);

export const monthOf = day => day.slice(0, 7);

/** The first and last day of the month, quarter or year that holds the day. */
export const periodOf = (day, unit) => ({
  from: utc(day).startOf(unit).format(DAY),
  to: utc(day).endOf(unit).format(DAY),
});

export const addTime = (instant, count, unit) =>
  moment.utc(instant).add(count, unit).toDate();

export const yearOf = day => Number(day.slice(0, 4));

/** The first day of the month that is `step` months from the day's own. */
export const stepMonth = (day, step) => addMonths(`${monthOf(day)}-01`, step);

export const firstDaysOf = year =>
  Array.from({length: 12}, (_, step) => stepMonth(`${year}-01-01`, step));
