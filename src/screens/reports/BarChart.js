import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {TOUCH_SIZE, space, useColors} from '../../styles/theme';

const THICKNESS = 12;
const SHAPE = {height: THICKNESS, rx: 3};

// A small value beside a huge one must not look like nothing.
const MIN_PERCENT = 1;

function Bar({label, text, note, size, color = 'primary', largest, onPress}) {
  const colors = useColors();
  const Whole = onPress ? Touchable : View;
  return (
    <Whole
      {...(onPress ? {onPress} : {accessible: true, role: 'img'})}
      aria-label={[`${label}:`, text, note].filter(Boolean).join(' ')}
      style={styles.bar}>
      <View style={styles.words}>
        <Text variant="small">{label}</Text>
        <Text variant="label">
          {text}
          {note && <Text variant="caption" color="muted">{` ${note}`}</Text>}
        </Text>
      </View>
      <Svg width="100%" height={THICKNESS}>
        <Rect {...SHAPE} width="100%" fill={colors.hairline} opacity={0.5} />
        {size > 0 && (
          <Rect
            {...SHAPE}
            width={`${Math.max(MIN_PERCENT, (size / largest) * 100)}%`}
            fill={colors[color]}
          />
        )}
      </Svg>
    </Whole>
  );
}

/**
 * Bars of {label, size, text, note?, color?, onPress?} from zero. They lie on their side,
 * so that each has room for its label and value at any text size.
 */
export default function BarChart({bars}) {
  const largest = Math.max(...bars.map(({size}) => size));
  return (
    <View style={styles.chart}>
      {bars.map((bar, place) => (
        <Bar key={place} largest={largest} {...bar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: space.xs, marginTop: space.s},
  bar: {minHeight: TOUCH_SIZE, gap: space.xs},
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
