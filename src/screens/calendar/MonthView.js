import {addDays} from '@foredue/domain/dates';
import {calendarItemsIn} from '@foredue/domain/lists';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {clamp} from 'react-native-reanimated';
import Card from '../../components/Card';
import GroupedList from '../../components/GroupedList';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {useAdding} from '../../hooks/useAdding';
import {useFormat} from '../../hooks/useFormat';
import {useList, useRecords} from '../../hooks/useRecords';
import {useSheets} from '../../hooks/useSheets';
import {space} from '../../styles/theme';
import {renderActionableRow} from './ActionableRow';
import MonthCard from './MonthCard';

// About what a day's heading and each of its rows take.
const HEADING_POINTS = 52;
const ROW_POINTS = 58;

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
  const records = useRecords();
  const {fontScale} = useWindowDimensions();
  const [isFolded, setIsFolded] = useState(false);
  const room = useRef(Infinity);
  const items = useList(calendarItemsIn, {...filters, from: day, to: day});
  const addDocument = useAdding('document', {expiryDate: day});
  const addExpense = useAdding('expense', {dueDate: day});
  const title = format.heading(day, 'weekday');

  function choose(chosen) {
    const rows = clamp(
      calendarItemsIn(records, {...filters, from: chosen, to: chosen}).length,
      1,
      4,
    );
    setIsFolded(
      isFolded ||
        room.current < (HEADING_POINTS + rows * ROW_POINTS) * fontScale,
    );
    onChoose(chosen);
  }

  return (
    <>
      <MonthCard
        day={day}
        filters={filters}
        isFolded={isFolded}
        onFold={setIsFolded}
        onChoose={choose}
        onMove={onChoose}
      />
      <View
        style={styles.items}
        onLayout={({nativeEvent}) =>
          (room.current = nativeEvent.layout.height)
        }>
        <GroupedList
          list={items}
          renderRow={renderActionableRow}
          startsOverWith={day}
          onScroll={({nativeEvent}) =>
            nativeEvent.contentOffset.y > space.m && setIsFolded(true)
          }
          ListHeaderComponent={
            <View style={styles.top}>
              <Section
                title={title}
                action={
                  addDocument && {
                    title: t('common.add'),
                    onPress: () =>
                      sheets.menu({title}, [addDocument, addExpense]),
                  }
                }
              />
            </View>
          }
          ListEmptyComponent={
            <Loaded query={items} rows={1}>
              {() => (
                <EmptyDay day={day} filters={filters} onChoose={onChoose} />
              )}
            </Loaded>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  items: {flex: 1},
  top: {marginBottom: space.s},
});
