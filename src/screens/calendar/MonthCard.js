import {addDays, monthOf, periodOf, stepMonth} from '@foredue/domain/dates';
import {calendarIn} from '@foredue/domain/figures';
import {isZero} from '@foredue/domain/money';
import {keyBy, sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import MonthGrid from '../../components/dates/MonthGrid';
import MonthStepper from '../../components/dates/MonthStepper';
import {joined, useFormat} from '../../hooks/useFormat';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {STATUS_TONES, space} from '../../styles/theme';

const SWIPE_POINTS = 50;

// Each kind's statuses, the most pressing first. That one colours a day's mark.
const STATUSES_BY_KIND = {
  expiries: ['expired', 'expiring', 'active'],
  payments: ['overdue', 'unpaid', 'planned', 'paid'],
};

const marksOf = counts =>
  Object.entries(STATUSES_BY_KIND)
    .map(([kind, statuses]) => ({
      kind,
      count: sumBy(statuses, status => counts?.[status] ?? 0),
      tone: STATUS_TONES[statuses.find(status => counts?.[status])],
      isSquare: kind === 'payments',
    }))
    .filter(({count}) => count > 0);

/** The month that holds `day`, or while it `isFolded` the week. */
export default function MonthCard({
  day,
  filters,
  isFolded,
  onFold,
  onChoose,
  onMove,
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = useWorkspace();
  const {from, to} = periodOf(day, 'month');
  // A week can reach into the months on either side.
  const calendar = useFigures(calendarIn, {
    ...filters,
    from: addDays(from, -6),
    to: addDays(to, 6),
  });
  const days = keyBy(calendar?.days ?? [], ({date}) => date);
  const sums = calendar?.months.find(({month}) => month === monthOf(day));
  const showMonth = first =>
    onMove(monthOf(first) === monthOf(today) ? today : first);
  const step = by =>
    isFolded ? onMove(addDays(day, 7 * by)) : showMonth(stepMonth(day, by));

  const swipe = usePanGesture({
    runOnJS: true,
    minDistance: 20,
    onDeactivate: ({translationX, translationY}) => {
      if (
        Math.abs(translationX) > Math.max(SWIPE_POINTS, Math.abs(translationY))
      ) {
        step(-Math.sign(translationX));
      } else if (Math.abs(translationY) > SWIPE_POINTS) {
        onFold(translationY < 0);
      }
    },
  });

  function markOf(date) {
    const marks = marksOf(days[date]);
    return {
      marks,
      label: [
        format.day(date, 'dayAndMonth'),
        ...marks.map(({kind, count}) => t(`calendar.${kind}`, {count})),
      ].join(', '),
    };
  }

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <MonthStepper
            day={day}
            unit={isFolded ? 'week' : 'month'}
            onStep={step}
            onChange={showMonth}
          />
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.2}
            style={styles.sums}>
            {sums &&
              joined(
                sums.expiries > 0 &&
                  t('calendar.expiries', {count: sums.expiries}),
                !isZero(sums.renewalCost) &&
                  t('calendar.toRenew', {
                    total: format.total(sums.renewalCost),
                  }),
                !isZero(sums.unpaid) &&
                  t('calendar.unpaid', {total: format.total(sums.unpaid)}),
              )}
          </Text>
          <MonthGrid
            day={day}
            chosenDay={day}
            isFolded={isFolded}
            markOf={markOf}
            onChoose={onChoose}
          />
          <Touchable
            label={t(isFolded ? 'calendar.showMonth' : 'calendar.showWeek')}
            hitSlop={{bottom: space.l}}
            style={styles.handle}
            onPress={() => onFold(!isFolded)}>
            <Icon
              name={isFolded ? 'chevron-down' : 'chevron-up'}
              color="muted"
              size={20}
            />
          </Touchable>
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: space.m},
  sums: {
    minHeight: space.m,
    marginTop: -space.xs,
    marginBottom: space.xs,
    paddingHorizontal: space.s,
    textAlign: 'center',
  },
  handle: {alignItems: 'center', paddingVertical: 2},
});
