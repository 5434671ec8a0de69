import {
  MAX_PAST_INSTANCES,
  instancesBefore,
  isPastEnd,
  seriesFrom,
} from '@foredue/domain/recurrence';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../api/client';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';

/** How many payments before today these values would add, or make part of a series. */
function countPastAdded(before, values, today) {
  if (values.recurrence === 'none') {
    return 0;
  }
  const past = instancesBefore({...seriesFrom(values), nextIndex: 0}, today);
  if (!before || before.recurrence === 'none') {
    return values.status === 'paid' ? past.slice(1).length : past.length;
  }
  return past.filter(({dueDate}) => isPastEnd(before, dueDate)).length;
}

/** Each question resolves to its answer, or to undefined if it is dismissed. */
export function useSeriesQuestions() {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  const sheets = useSheets();
  return {
    /** 'one' or 'future'. */
    askScope: (title, {status}) =>
      sheets.choose({
        title,
        options: [
          {
            value: 'one',
            icon: 'calendar-outline',
            title: t('expenses.thisOne'),
          },
          {
            value: 'future',
            icon: 'calendar-arrow-right',
            title: t(
              status === 'paid' ? 'expenses.onlyFuture' : 'expenses.allFuture',
            ),
            detail: t(
              status === 'paid'
                ? 'expenses.onlyFutureText'
                : 'expenses.allFutureText',
            ),
          },
        ],
      }),
    /** The part of an edit that says whether they were paid. */
    async askAboutPast(before, values) {
      const count = countPastAdded(before, values, today);
      if (count > MAX_PAST_INSTANCES) {
        throw new ApiError('unknown', {
          fields: {dueDate: t('problems.tooManyPast')},
        });
      }
      return count === 0
        ? {}
        : sheets.choose({
            title: t('expenses.past.title', {count}),
            options: [
              {
                value: {pastPaid: true},
                icon: 'check-circle-outline',
                title: t('expenses.past.paid'),
              },
              {
                value: {},
                icon: 'clock-alert-outline',
                title: t('expenses.past.owed'),
              },
            ],
          });
    },
  };
}
