import {addMonths, monthOf, periodOf, yearOf} from '@foredue/domain/dates';
import {monthsIn} from '@foredue/domain/figures';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Meter from '../../components/Meter';
import Scroll from '../../components/Scroll';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import Tiles from '../../components/Tiles';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space, themed} from '../../styles/theme';

/** Its bar is full for the year's most crowded month. */
function MonthTile({first, expiries, renewalCost, most, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const {today} = useWorkspace();
  const count = t('calendar.expiries', {count: expiries});
  const hasCost =
    renewalCost.amount !== '0.00' || renewalCost.others.length > 0;
  const cost = hasCost ? format.total(renewalCost) : '';
  return (
    <Card
      style={[
        styles.card,
        monthOf(first) === monthOf(today) && styles.thisMonth,
      ]}>
      <Touchable
        label={[format.day(first, 'month'), count, cost]
          .filter(Boolean)
          .join(', ')}
        style={styles.tile}
        onPress={() => onPress(first)}>
        <Text variant="heading">{format.heading(first, 'monthName')}</Text>
        <Text
          variant={expiries > 0 ? 'tag' : 'caption'}
          color={expiries > 0 ? 'text' : 'muted'}>
          {count}
        </Text>
        <Text variant="caption" color="muted" style={styles.cost}>
          {cost}
        </Text>
        <Meter share={expiries / most} />
      </Touchable>
    </Card>
  );
}

export default function YearView({day, filters, onChoose, onOpenMonth}) {
  const data = useFigures(monthsIn, {
    ...filters,
    first: periodOf(day, 'year').from,
  });
  return (
    <Scroll>
      <Card>
        <Stepper
          unit="year"
          title={yearOf(day)}
          onStep={step => onChoose(addMonths(day, step * 12))}
        />
      </Card>
      <Loaded query={{data}}>
        {months => {
          const most = Math.max(1, ...months.map(month => month.expiries));
          return (
            <Tiles>
              {months.map(month => (
                <MonthTile
                  key={month.first}
                  {...month}
                  most={most}
                  onPress={onOpenMonth}
                />
              ))}
            </Tiles>
          );
        }}
      </Loaded>
    </Scroll>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {flexGrow: 1},
    thisMonth: {borderColor: colors.primary},
    tile: {flexGrow: 1, minHeight: 108, gap: space.xs, padding: space.s},
    cost: {flexGrow: 1},
  }),
);
