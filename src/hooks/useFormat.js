import {daysBetween, timeIn, todayIn, yearOf} from '@foredue/domain/dates';
import {formatDay, formatMoney} from '@foredue/domain/format';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from './useWorkspace';

const NEAR_DAYS = 30;

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** Words for the workspace's dates, amounts, places and people. */
export function useFormat() {
  const {t, i18n} = useTranslation();
  const {workspace, me, today, nameOf, shortPlaceOf} = useWorkspace();
  const day = (value, style) => formatDay(value, i18n.language, style);
  const shortDay = value =>
    day(value, yearOf(value) === yearOf(today) ? 'shortest' : 'short');
  const dayOf = instant => day(todayIn(workspace.timeZone, instant));
  const time = instant => timeIn(workspace.timeZone, instant);
  const money = (amount, currency) =>
    amount ? formatMoney(amount, currency, i18n.language) : null;
  const sumOf = totals =>
    totals.map(({amount, currency}) => money(amount, currency)).join(' + ');

  /** "In 13 days", or null when the day is not near. */
  function distance(value) {
    const days = daysBetween(today, value);
    const tense = ['past', 'today', 'coming'][Math.sign(days) + 1];
    const count = Math.abs(days);
    return count > NEAR_DAYS ? null : t(`common.distance.${tense}`, {count});
  }

  return {
    day,
    /** Spanish writes its months and weekdays in lower case, except here. */
    heading: (value, style) =>
      day(value, style).replace(/^./, first => first.toUpperCase()),
    dayOf,
    time,
    instant: instant => `${dayOf(instant)}, ${time(instant)}`,
    distance,
    money,
    /** A total with its other currencies: "$4,320.00 + €89.00". */
    total: ({others, ...own}) =>
      sumOf(
        own.amount === '0.00' && others.length > 0 ? others : [own, ...others],
      ),
    others: ({others}) => (others.length > 0 ? `+ ${sumOf(others)}` : null),
    place: ({companyId, branchId}) =>
      joined(nameOf(companyId), nameOf(branchId)),
    /** As much of the place as tells it from the others. */
    shortPlace: shortPlaceOf,

    /** Its distance if it is near, and no year if it is in this one. */
    when: value => distance(value) ?? shortDay(value),
    shortDay,

    responsible({responsibleUid}) {
      return responsibleUid ? this.person(responsibleUid) : t('common.leads');
    },

    person(uid) {
      if (!uid) {
        return t('common.nobody');
      }
      return uid === me.uid
        ? t('common.you')
        : (nameOf(uid) ?? t('common.formerMember'));
    },
  };
}
