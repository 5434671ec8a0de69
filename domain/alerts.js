import {compact} from 'es-toolkit';
import {LAST_DAY, addDays} from './dates.js';
import {documentsIn} from './lists.js';
import {
  MAX_REMINDER_DAYS,
  channelsOf,
  plannedSteps,
  recipientsOf,
} from './reminders.js';

// Android keeps no more than this many scheduled alerts for an app.
export const MAX_ALERTS = 50;

/** The documents whose steps up to a day reach the member, by the step's day. */
function remindedBy(lastDay, records, member) {
  const {today, byId} = records;
  const byDay = {};
  for (const document of documentsIn(records, {
    expiresFrom: addDays(today, -1),
    expiresTo: addDays(lastDay, MAX_REMINDER_DAYS),
  })) {
    const team = compact([member, byId.get(document.responsibleUid)]);
    for (const {kind, fireDate} of plannedSteps(document, today)) {
      if (
        fireDate <= lastDay &&
        recipientsOf(kind, document, team).includes(member)
      ) {
        (byDay[fireDate] ??= new Set()).add(document);
      }
    }
  }
  return byDay;
}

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
      mostUrgent: [...byDay[date]][0],
    }));
}
