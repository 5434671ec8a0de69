import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import Button from '../../components/Button';
import Text from '../../components/Text';
import {space, useColors} from '../../styles/theme';

const BARS_AT_FIRST = 12;
const THICKNESS = 12;
const SHAPE = {height: THICKNESS, rx: 3};

// A small value beside a huge one must not look like nothing.
const MIN_PERCENT = 1;

function Bar({label, text, note, size, color = 'primary', largest}) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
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
    </View>
  );
}

/**
 * Bars of {label, size, text, note?, color?} from zero. They lie on their side,
 * so that each has room for its label and value at any text size.
 */
export default function BarChart({bars}) {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? bars : bars.slice(0, BARS_AT_FIRST);
  const largest = Math.max(...bars.map(({size}) => size));
  return (
    <View style={styles.chart}>
      {shown.map((bar, place) => (
        <Bar key={place} largest={largest} {...bar} />
      ))}
      {shown.length < bars.length && (
        <Button
          look="text"
          title={t('reports.showAllPeriods', {periods: bars.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: space.gap, marginTop: space.s},
  bar: {gap: space.xs},
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
