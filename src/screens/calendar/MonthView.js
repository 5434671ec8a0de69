import {addDays, monthOf, periodOf} from '@foredue/domain/dates';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import List from '../../components/List';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import {messageOf} from '../../components/toasts';
import {useAdding} from '../../hooks/useAdding';
import {joined, useFormat} from '../../hooks/useFormat';
import {useRecordList} from '../../hooks/useRecords';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import {calendarList, dateOf} from '../../sync/lists';
import {renderActionableRow} from './ActionableRow';
import MonthCard from './MonthCard';
import OverdueBanner from './OverdueBanner';
import {useCalendar, useNeighbouringMonths} from './useCalendar';

const useItems = (filters, {from, to}, options) =>
  useRecordList(
    useMemo(() => calendarList({...filters, from, to}), [filters, from, to]),
    options,
  );

function MonthSums({calendar: {data, error}, month}) {
  const {t} = useTranslation();
  const format = useFormat();
  const sums = data?.sumsOf(month);
  const pending = error ? messageOf(error) : t('common.loading');
  return (
    <Text variant="small" color="muted" style={styles.sums}>
      {sums
        ? joined(
            t('calendar.expiries', {count: sums.expiries}),
            t('calendar.toRenew', {total: format.total(sums.renewalCost)}),
            t('calendar.unpaid', {total: format.total(sums.unpaid)}),
          )
        : pending}
    </Text>
  );
}

function EmptyDay({day, filters, onChoose}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: [next] = []} = useItems(
    filters,
    {from: addDays(day, 1)},
    {limit: 1},
  );
  const pointer = next && {
    detail: t('calendar.nextIs', {
      title: next.title,
      date: format.day(dateOf(next)),
    }),
    onPress: () => onChoose(dateOf(next)),
  };
  return (
    <Card>
      <Row
        icon="calendar-blank-outline"
        title={t('calendar.emptyDay')}
        {...pointer}
      />
    </Card>
  );
}

export default function MonthView({day, filters, onChoose}) {
  const {t} = useTranslation();
  const format = useFormat();
  const sheets = useSheets();
  const {today} = useWorkspace();
  const month = periodOf(day, 'month');
  const calendar = useCalendar(day, 'month', filters);
  const items = useItems(filters, {from: day, to: day});
  const addDocument = useAdding('document', {expiryDate: day});
  const addExpense = useAdding('expense', {dueDate: day});
  const title = format.heading(day, 'weekday');
  // The month's first page makes most days open at once, and without a signal.
  useItems(filters, month);
  useNeighbouringMonths(day, filters);
  const isKnownEmpty = calendar.data && !calendar.data.days[day];

  return (
    <List
      list={items}
      renderItem={renderActionableRow}
      ListHeaderComponent={
        <View style={styles.top}>
          <MonthCard
            day={day}
            days={calendar.data?.days}
            onChoose={onChoose}
            onChangeMonth={first =>
              onChoose(monthOf(first) === monthOf(today) ? today : first)
            }
          />
          <MonthSums calendar={calendar} month={monthOf(day)} />
          <OverdueBanner before={month.from} filters={filters} />
          <Section
            title={title}
            action={
              addDocument && {
                title: t('common.add'),
                onPress: () => sheets.menu({title}, [addDocument, addExpense]),
              }
            }
          />
        </View>
      }
      ListEmptyComponent={
        <Loaded query={isKnownEmpty ? {data: []} : items} rows={1}>
          {() => <EmptyDay day={day} filters={filters} onChoose={onChoose} />}
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  top: {gap: space.s, marginBottom: space.s},
  sums: {textAlign: 'center'},
});
