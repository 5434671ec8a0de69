import {addMonths, monthOf, periodOf, yearOf} from '@foredue/domain/dates';
import {monthsIn} from '@foredue/domain/figures';
import {isZero} from '@foredue/domain/money';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Meter from '../../components/Meter';
import Scroll from '../../components/Scroll';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {TOUCH_SIZE, space} from '../../styles/theme';

// What a month shows of each kind: its count, its total, and its bar's colour.
const PARTS = [
  {count: 'expiries', total: 'renewalCost', color: 'warningMark'},
  {count: 'payments', total: 'spending', color: 'primary'},
];

/** A bar is full for the year's most crowded month. */
function Month({month, year, onPress}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = useWorkspace();
  const parts = PARTS.filter(({count}) => month[count] > 0).map(
    ({count, total, color}) => ({
      color,
      words: t(`calendar.${count}`, {count: month[count]}),
      amount: isZero(month[total]) ? '' : format.total(month[total]),
      share: month[count] / Math.max(...year.map(each => each[count])),
    }),
  );

  return (
    <Touchable
      label={compact([
        format.day(month.first, 'month'),
        ...parts.flatMap(({words, amount}) => [words, amount]),
      ]).join(', ')}
      style={styles.month}
      onPress={() => onPress(month.first)}>
      <Text
        variant="heading"
        color={monthOf(month.first) === monthOf(today) ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.1}
        style={styles.name}>
        {format.heading(month.first, 'monthName')}
      </Text>
      <View style={styles.parts}>
        {parts.map(({words, amount, ...meter}) => (
          <View key={meter.color} style={styles.part}>
            <View style={styles.words}>
              <Text variant="caption" color="muted">
                {words}
              </Text>
              <Text variant="tag">{amount}</Text>
            </View>
            <Meter {...meter} />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

export default function YearView({day, filters, onChoose, onOpenMonth}) {
  const data = useFigures(monthsIn, {
    ...filters,
    first: periodOf(day, 'year').from,
  });
  return (
    <Scroll>
      <Loaded query={{data}}>
        {year => (
          <Card>
            <Stepper
              unit="year"
              title={yearOf(day)}
              onStep={step => onChoose(addMonths(day, step * 12))}
            />
            {year.map(month => (
              <Month
                key={month.first}
                month={month}
                year={year}
                onPress={onOpenMonth}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Scroll>
  );
}

const styles = StyleSheet.create({
  month: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gap,
    paddingVertical: space.s,
  },
  name: {width: 56},
  parts: {flex: 1, gap: 6},
  part: {gap: 2},
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
