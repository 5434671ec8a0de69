import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../styles/theme';

/** Its children in equal columns. */
export default function SideBySide({children}) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.gap},
  column: {flex: 1},
});
