import {addDays, monthOf, periodOf} from '@foredue/domain/dates';
import {calendarIn} from '@foredue/domain/figures';
import {calendarItemsIn} from '@foredue/domain/lists';
import {keyBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import List from '../../components/List';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import {useAdding} from '../../hooks/useAdding';
import {joined, useFormat} from '../../hooks/useFormat';
import {useFigures, useList} from '../../hooks/useRecords';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import {renderActionableRow} from './ActionableRow';
import MonthCard from './MonthCard';
import OverdueBanner from './OverdueBanner';

function MonthSums({sums}) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <Text variant="small" color="muted" style={styles.sums}>
      {sums
        ? joined(
            t('calendar.expiries', {count: sums.expiries}),
            t('calendar.toRenew', {total: format.total(sums.renewalCost)}),
            t('calendar.unpaid', {total: format.total(sums.unpaid)}),
          )
        : ''}
    </Text>
  );
}

function EmptyDay({day, filters, onChoose}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: [next] = []} = useList(calendarItemsIn, {
    ...filters,
    from: addDays(day, 1),
  });
  const pointer = next && {
    detail: t('calendar.nextIs', {
      title: next.title,
      date: format.day(next.date),
    }),
    onPress: () => onChoose(next.date),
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
  const calendar = useFigures(calendarIn, {...filters, ...month});
  const items = useList(calendarItemsIn, {...filters, from: day, to: day});
  const addDocument = useAdding('document', {expiryDate: day});
  const addExpense = useAdding('expense', {dueDate: day});
  const title = format.heading(day, 'weekday');

  return (
    <List
      list={items}
      renderItem={renderActionableRow}
      ListHeaderComponent={
        <View style={styles.top}>
          <MonthCard
            day={day}
            days={keyBy(calendar?.days ?? [], ({date}) => date)}
            onChoose={onChoose}
            onChangeMonth={first =>
              onChoose(monthOf(first) === monthOf(today) ? today : first)
            }
          />
          <MonthSums sums={calendar?.months[0]} />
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
        <Loaded query={items} rows={1}>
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
