import {stepMonth} from '@foredue/domain/dates';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Card from '../../components/Card';
import MonthGrid, {Dot} from '../../components/dates/MonthGrid';
import MonthStepper from '../../components/dates/MonthStepper';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {space} from '../../styles/theme';

const SWIPE_POINTS = 50;

// Expiries are round and payments square, so colour is not the only difference.
const MARKS = [
  {name: 'expired', color: 'danger', statuses: ['expired']},
  {name: 'expiring', color: 'warningMark', statuses: ['expiring']},
  {name: 'active', color: 'successMark', statuses: ['active']},
  {name: 'overdue', color: 'danger', statuses: ['overdue'], isSquare: true},
  {
    name: 'toPay',
    color: 'primary',
    statuses: ['unpaid', 'planned'],
    isSquare: true,
  },
  {name: 'paid', color: 'outline', statuses: ['paid'], isSquare: true},
];

const countOf = (counts, marks) =>
  marks
    .flatMap(mark => mark.statuses)
    .reduce((all, status) => all + (counts[status] ?? 0), 0);

function Legend() {
  const {t} = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {MARKS.map(mark => (
        <View key={mark.name} style={styles.entry}>
          <Dot {...mark} />
          <Text variant="caption" color="muted">
            {t(`common.status.${mark.name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The grid of the month that holds `day`. `days` has the counts by date. */
export default function MonthCard({day, days, onChoose, onChangeMonth}) {
  const {t} = useTranslation();
  const format = useFormat();
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-20, 20],
    failOffsetY: [-20, 20],
    onDeactivate: ({translationX}) => {
      if (Math.abs(translationX) > SWIPE_POINTS) {
        onChangeMonth(stepMonth(day, -Math.sign(translationX)));
      }
    },
  });

  function markOf(date) {
    const counts = days?.[date] ?? {};
    const expiries = countOf(
      counts,
      MARKS.filter(mark => !mark.isSquare),
    );
    const payments = countOf(
      counts,
      MARKS.filter(mark => mark.isSquare),
    );
    const spoken = [
      format.day(date, 'dayAndMonth'),
      expiries > 0 && t('calendar.expiries', {count: expiries}),
      payments > 0 && t('calendar.payments', {count: payments}),
    ];
    return {
      label: spoken.filter(Boolean).join(', '),
      dots: MARKS.filter(mark => countOf(counts, [mark]) > 0),
    };
  }

  return (
    <Card>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <MonthStepper day={day} onChange={onChangeMonth} />
          <MonthGrid
            day={day}
            chosenDay={day}
            markOf={markOf}
            onChoose={onChoose}
          />
        </View>
      </GestureDetector>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xs,
    paddingVertical: space.s,
    paddingStart: space.l,
  },
  entry: {minWidth: '33%', flexDirection: 'row', alignItems: 'center', gap: 6},
});
