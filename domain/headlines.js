// How a deadline is said, on the phone and in every message. `t` is either's translator.
import {addDays, daysBetween} from './dates.js';
import {deadlinesOf, outcomeOf} from './deadlines.js';
import {expiringFrom} from './status.js';

/** [what, date]. A day for notice that has passed is spoken of until the expiry is near. */
function spokenDeadline(item, today) {
  if (item.dueDate) {
    return ['payment', item.dueDate];
  }
  const {notice, expiry} = deadlinesOf(item);
  const isNearExpiry =
    outcomeOf(item) === 'expires' && expiringFrom(expiry, item) <= today;
  return notice && (notice >= addDays(today, -1) || !isNearExpiry)
    ? ['notice', notice]
    : [outcomeOf(item), expiry];
}

/** Says the true days left, however late the reminder is. */
export function deadlineText(t, today, form, item) {
  const [what, date] = spokenDeadline(item, today);
  const daysLeft = daysBetween(today, date);
  const tense = ['past', 'today', 'coming'][Math.sign(daysLeft) + 1];
  const key = `deadlines.${form}.${what}`;
  return t([`${key}.${tense}`, key], {
    title: item.name ?? item.title,
    date,
    count: Math.abs(daysLeft),
  });
}

export const headlineOf = (t, today, item) =>
  deadlineText(t, today, 'headline', item);

/** What happens if no notice is given, or null where that is not the question. */
export function otherwiseText(t, today, item) {
  const [what, date] = spokenDeadline(item, today);
  return what === 'notice'
    ? t(
        `deadlines.${date < today ? 'since' : 'otherwise'}.${outcomeOf(item)}`,
        {date: item.expiryDate, count: item.autoRenewMonths ?? 0},
      )
    : null;
}

/** The headline, and what happens otherwise. */
export const sentencesOf = (t, today, item) =>
  `${headlineOf(t, today, item)}. ${otherwiseText(t, today, item) ?? ''}`.trim();
