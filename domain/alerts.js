import {compact, takeWhile} from 'es-toolkit';
import {LAST_DAY, addDays} from './dates.js';
import {distinctNameOf} from './filing.js';
import {deadlinesIn, expensesIn} from './lists.js';
import {merged} from './records.js';
import {
  MAX_REMINDER_DAYS,
  PAYMENT_REMINDER_DAYS,
  channelsOf,
  plannedSteps,
  recipientsOf,
} from './reminders.js';

// Android keeps no more than this many scheduled alerts for an app.
export const MAX_ALERTS = 50;

/** The items whose steps up to a day reach the member, by the step's day. */
function remindedBy(lastDay, records, member) {
  const {today, byId} = records;
  const lastDeadline = addDays(lastDay, MAX_REMINDER_DAYS);
  const items = merged(
    takeWhile(
      deadlinesIn(records, {expiresFrom: addDays(today, -1)}),
      ({date}) => date <= lastDeadline,
    ),
    expensesIn(records, {
      owed: true,
      from: today,
      to: addDays(lastDay, PAYMENT_REMINDER_DAYS[0]),
    }),
  );
  const byDay = {};
  for (const item of items) {
    const team = compact([member, byId.get(item.responsibleUid)]);
    for (const {kind, fireDate} of plannedSteps(item, today)) {
      if (
        fireDate <= lastDay &&
        recipientsOf(kind, item, team).includes(member)
      ) {
        (byDay[fireDate] ??= new Set()).add(item);
      }
    }
  }
  return byDay;
}

const named = (records, item) => ({
  ...item,
  name: distinctNameOf(
    item,
    records[item.kind].filter(
      ({title, status}) => title === item.title && status !== 'archived',
    ),
    id => records.byId.get(id)?.name,
  ),
});

/** The next days on which a member will be reminded, as {date, count, mostUrgent}. */
export function alertDaysIn(records, uid) {
  const member = records.byId.get(uid);
  if (!channelsOf(member, {hasWhatsApp: true}).includes('inApp')) {
    return [];
  }
  // A large workspace fills every alert from the nearest days, and need look no further.
  const nearest = remindedBy(
    addDays(records.today, MAX_ALERTS),
    records,
    member,
  );
  const byDay =
    Object.keys(nearest).length >= MAX_ALERTS
      ? nearest
      : remindedBy(LAST_DAY, records, member);
  return Object.keys(byDay)
    .sort()
    .slice(0, MAX_ALERTS)
    .map(date => ({
      date,
      count: byDay[date].size,
      mostUrgent: named(records, [...byDay[date]][0]),
    }));
}
