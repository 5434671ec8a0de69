import {daysBetween} from '@foredue/domain/dates';
import {sortBy} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Meter from '../../components/Meter';
import Text from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {radius, space, themed, useColors} from '../../styles/theme';

const DOT = 12;

/** A term from its start to its end, filled up to today. Each mark is {day, label, color}. */
export default function Timeline({marks, color}) {
  const styles = useStyles();
  const colors = useColors();
  const {today} = useWorkspace();
  const ordered = sortBy(marks, ['day']);
  const [first, last] = [ordered[0].day, ordered.at(-1).day];
  const shareOf = day =>
    daysBetween(first, day) / (daysBetween(first, last) || 1);

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.track}>
        <Meter share={shareOf(today)} color={color} />
        {ordered
          .filter(mark => mark.color)
          .map(mark => (
            <View
              key={mark.label}
              style={[
                styles.dot,
                {
                  start: `${shareOf(mark.day) * 100}%`,
                  backgroundColor: colors[mark.color],
                },
              ]}
            />
          ))}
      </View>
      <View style={styles.labels}>
        {ordered.map(mark => (
          <View key={mark.label} style={styles.label}>
            {mark.color && <Icon name="circle" size={8} color={mark.color} />}
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {mark.label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    timeline: {gap: space.s, marginTop: space.s},
    track: {justifyContent: 'center', marginHorizontal: DOT / 2},
    dot: {
      position: 'absolute',
      width: DOT,
      height: DOT,
      marginStart: -DOT / 2,
      borderRadius: radius.round,
      boxShadow: `0 0 0 2px ${colors.card}`,
    },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: space.s,
    },
    label: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  }),
);
