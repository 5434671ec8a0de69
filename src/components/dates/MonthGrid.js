import {addDays, monthOf} from '@foredue/domain/dates';
import {range} from 'es-toolkit';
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

/** A count of {count, tone}. Payments are square, so that colour is not the only difference. */
function Mark({count, tone, isSquare}) {
  const styles = useStyles();
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <View style={[styles.mark, !isSquare && styles.round, {backgroundColor}]}>
      <Text
        variant="tag"
        color={tone}
        allowFontScaling={false}
        style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

function Day({date: {dateString: day}}) {
  const styles = useStyles();
  const format = useFormat();
  const {today} = useWorkspace();
  const {chosenDay, onChoose, markOf} = useContext(GridContext);
  const {label = format.day(day, 'long'), marks = []} = markOf?.(day) ?? {};
  const isChosen = day === chosenDay;
  const isToday = day === today;
  return (
    <Touchable
      label={label}
      aria-selected={isChosen}
      style={[styles.day, !markOf && styles.plain, isChosen && styles.chosen]}
      onPress={() => onChoose(day)}>
      <Text
        variant={isChosen || isToday ? 'label' : 'small'}
        color={isToday ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={isToday && styles.today}>
        {Number(day.slice(-2))}
      </Text>
      <View style={styles.marks}>
        {marks.map(({kind, ...mark}) => (
          <Mark key={kind} {...mark} />
        ))}
      </View>
    </Touchable>
  );
}

function Week({day, firstDay}) {
  const styles = useStyles();
  const first = addDays(day, -((new Date(day).getUTCDay() - firstDay + 7) % 7));
  return (
    <View style={styles.week}>
      <Weekdays firstDay={firstDay} />
      <View style={styles.days}>
        {range(7).map(place => (
          <View key={place} style={styles.cell}>
            <Day date={{dateString: addDays(first, place)}} />
          </View>
        ))}
      </View>
    </View>
  );
}

/**
 * The month that holds `day`, or with `isFolded` its week. `markOf(day)` gives a day's {label, marks}. With
 * `isSteady` it keeps room for six weeks, so that a sheet does not jump.
 */
export default function MonthGrid({day, isSteady, isFolded, ...grid}) {
  const styles = useStyles();
  const {locale} = useDevice();
  return (
    <GridContext value={grid}>
      {isFolded ? (
        <Week day={day} firstDay={locale.firstDayOfWeek} />
      ) : (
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
      )}
    </GridContext>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    sixWeeks: {minHeight: 6 * TOUCH_SIZE + space.l},
    weekdays: {flexDirection: 'row', paddingBottom: space.xs},
    weekday: {flex: 1, textAlign: 'center'},
    week: {paddingHorizontal: 5},
    days: {flexDirection: 'row'},
    cell: {flex: 1},
    day: {
      minHeight: TOUCH_SIZE,
      alignSelf: 'stretch',
      alignItems: 'center',
      paddingTop: 2,
      borderRadius: radius.card,
    },
    plain: {justifyContent: 'center', paddingTop: 0},
    chosen: {boxShadow: `inset 0 0 0 2px ${colors.primary}`},
    today: {textDecorationLine: 'underline'},
    marks: {flexDirection: 'row', gap: 1},
    mark: {
      minWidth: 16,
      alignItems: 'center',
      paddingHorizontal: 2,
      borderRadius: 3,
    },
    count: {fontSize: 11},
    round: {borderRadius: radius.round},
  }),
);
