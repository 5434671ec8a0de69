// How a deadline is said, on the phone and in every message. `t` is either's translator.
import {daysBetween} from './dates.js';

/** Says the true days left, however late the reminder is. */
export function deadlineText(t, today, form, {title, expiryDate}) {
  const daysLeft = daysBetween(today, expiryDate);
  const tense = ['past', 'today', 'coming'][Math.sign(daysLeft) + 1];
  return t(`deadlines.${form}.${tense}`, {
    title,
    expiryDate,
    count: Math.abs(daysLeft),
  });
}

export const headlineOf = (t, today, document) =>
  deadlineText(t, today, 'headline', document);
