import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {space, useColors} from '../styles/theme';
import Text from './Text';
import Touchable from './Touchable';

// A small value beside a huge one must not look like nothing.
const SHORTEST = 3;

/** Columns of {size, caption, label, color?, onPress?} from zero. `label` says it all to a screen reader. */
export default function ColumnChart({columns, height}) {
  const colors = useColors();
  const largest = Math.max(1, ...columns.map(({size}) => size));

  return (
    <View style={styles.chart}>
      {columns.map(
        ({size, caption, label, color = 'primaryMark', onPress}, place) => {
          const tall =
            size > 0 ? Math.max(SHORTEST, (size / largest) * height) : 1;
          const Column = onPress ? Touchable : View;
          return (
            <Column
              key={place}
              aria-label={label}
              style={styles.column}
              {...(onPress && {onPress})}>
              <Svg width="100%" height={height}>
                <Rect
                  x="12%"
                  y={height - tall}
                  width="76%"
                  height={tall}
                  rx={3}
                  fill={colors[size > 0 ? color : 'hairline']}
                />
              </Svg>
              <Text
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={1.1}
                style={styles.caption}>
                {caption}
              </Text>
            </Column>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {width: '100%', flexDirection: 'row', justifyContent: 'center'},
  column: {flex: 1, maxWidth: 72, gap: space.xs},
  caption: {textAlign: 'center'},
});
