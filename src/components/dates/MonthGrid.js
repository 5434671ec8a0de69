import {addDays, monthOf} from '@foredue/domain/dates';
import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {useFormat} from '../../hooks/useFormat';
import {useDevice} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import {TOUCH_SIZE, radius, space, themed, useColors} from '../../styles/theme';
import Text from '../Text';
import Touchable from '../Touchable';

const A_SUNDAY = '2023-01-01';
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

// The library renders a day again only when its own props change.
const GridContext = createContext(null);

function Weekdays({firstDay}) {
  const styles = useStyles();
  const format = useFormat();
  const days = Array.from({length: 7}, (_, index) =>
    addDays(A_SUNDAY, firstDay + index),
  );
  return (
    <View aria-hidden style={styles.weekdays}>
      {days.map(day => (
        <Text
          key={day}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}>
          {format.day(day, 'weekdayName')}
        </Text>
      ))}
    </View>
  );
}

export function Dot({color, isSquare}) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={[styles.dot, !isSquare && styles.round, {backgroundColor}]} />
  );
}

function Day({date: {dateString: day, day: number}}) {
  const styles = useStyles();
  const format = useFormat();
  const {today} = useWorkspace();
  const {chosenDay, onChoose, markOf} = useContext(GridContext);
  const {label = format.day(day, 'long'), dots = []} = markOf?.(day) ?? {};
  const isChosen = day === chosenDay;
  const isToday = day === today;
  return (
    <Touchable
      label={label}
      aria-selected={isChosen}
      style={styles.day}
      onPress={() => onChoose(day)}>
      <View
        style={[
          styles.disc,
          isToday && styles.today,
          isChosen && styles.chosen,
        ]}>
        <Text
          variant={isChosen || isToday ? 'label' : 'small'}
          color={(isChosen && 'onPrimary') || (isToday ? 'primary' : 'text')}
          maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      </View>
      <View style={styles.dots}>
        {dots.map(dot => (
          <Dot key={dot.name} {...dot} />
        ))}
      </View>
    </Touchable>
  );
}

/**
 * The month that holds `day`. `markOf(day)` gives a day's {label, dots}. With
 * `isSteady` it keeps room for six weeks, so that a sheet does not jump.
 */
export default function MonthGrid({day, isSteady, ...grid}) {
  const styles = useStyles();
  const {locale} = useDevice();
  return (
    <GridContext value={grid}>
      <Calendar
        key={monthOf(day)}
        current={day}
        firstDay={locale.firstDayOfWeek}
        customHeader={Weekdays}
        dayComponent={Day}
        theme={THEME}
        style={isSteady && styles.sixWeeks}
        hideExtraDays
      />
    </GridContext>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    sixWeeks: {minHeight: 6 * TOUCH_SIZE + space.l},
    weekdays: {flexDirection: 'row', paddingBottom: space.s},
    weekday: {flex: 1, textAlign: 'center'},
    day: {
      minHeight: TOUCH_SIZE,
      alignSelf: 'stretch',
      alignItems: 'center',
      gap: 2,
    },
    disc: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 16,
    },
    today: {backgroundColor: colors.primaryFill},
    chosen: {backgroundColor: colors.primary},
    dots: {flexDirection: 'row', gap: 2},
    dot: {width: 6, height: 6, borderRadius: 1},
    round: {borderRadius: radius.round},
  }),
);
