import {addDays} from '@foredue/domain/dates';
import {outcomeOf} from '@foredue/domain/deadlines';
import {deadlinesIn, documentsIn, expensesIn} from '@foredue/domain/lists';
import {REPORTS, formatPeriod} from '@foredue/domain/reports';
import {withUnpaidAsOwed} from '@foredue/domain/status';
import {takeWhile} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import {renderRecordRow} from '../../components/RecordRow';
import Screen from '../../components/Screen';
import {joined, useFormat} from '../../hooks/useFormat';
import {useList} from '../../hooks/useRecords';
import {lastDayOf} from './periods';

const ROWS_BY_TYPE = {
  documents: documentsIn,
  expiring: (records, filters) =>
    takeWhile(
      deadlinesIn(records, {...filters, expiresFrom: records.today}),
      ({date}) => date <= addDays(records.today, filters.days),
    ),
  'renewal-costs': (records, filters) =>
    documentsIn(records, filters).filter(
      document => document.renewalCost && outcomeOf(document) !== 'ends',
    ),
  expenses: (records, filters) =>
    expensesIn(records, withUnpaidAsOwed(filters)),
};

function rowsOfGroupIn(records, {type, params, group}) {
  const to = group.period && lastDayOf(group);
  return ROWS_BY_TYPE[type](records, params).filter(({status, date}) =>
    to ? date >= group.from && date <= to : status === group.status,
  );
}

/** The rows behind one bar of a report's chart. */
export default function ReportRowsScreen({route}) {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const {type, group} = route.params;
  return (
    <Screen
      title={
        group.period
          ? formatPeriod(group, i18n.language)
          : t(`common.status.${group.status}`)
      }
      subtitle={joined(
        REPORTS[type].measure === 'money' && format.total(group.total),
        t(`reports.titles.${type}`),
      )}>
      <GroupedList
        list={useList(rowsOfGroupIn, route.params)}
        renderRow={renderRecordRow}
        empty={{icon: 'chart-bar', title: t('reports.nothing')}}
      />
    </Screen>
  );
}
