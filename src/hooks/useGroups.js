// Each gives a GroupedList's `groupsOf`, for items that are in the order of their dates.
import {monthOf, yearOf} from '@foredue/domain/dates';
import {formatDay} from '@foredue/domain/format';
import {formatPeriod} from '@foredue/domain/reports';
import {groupBy, upperFirst} from 'es-toolkit';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from './useWorkspace';

const groupsBy = (items, keyOf, describe) =>
  Object.values(groupBy(items, keyOf)).map(group => ({
    items: group,
    ...describe(group),
  }));

export function useMonthGroups() {
  const {t, i18n} = useTranslation();
  return useCallback(
    documents =>
      groupsBy(
        documents,
        ({status, date}) =>
          status === 'expired' ? status : date && monthOf(date),
        ({0: {status, date}, length}) => ({
          note: length,
          title: date
            ? formatPeriod({period: 'month', from: date}, i18n.language)
            : t('documents.noExpiry'),
          ...(status === 'expired' && {
            title: t('common.status.expired'),
            color: 'danger',
          }),
        }),
      ),
    [t, i18n.language],
  );
}

export function useDayGroups() {
  const {language} = useTranslation().i18n;
  const {today} = useWorkspace();
  return useCallback(
    items =>
      groupsBy(
        items,
        ({date}) => date,
        ([{date}]) => ({
          title: upperFirst(
            formatDay(
              date,
              language,
              yearOf(date) === yearOf(today) ? 'weekday' : 'long',
            ),
          ),
          color: date < today ? 'danger' : undefined,
        }),
      ),
    [language, today],
  );
}
