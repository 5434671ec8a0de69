import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../styles/theme';

/** Its children in three columns. */
export default function Tiles({children}) {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {width: '33.3%', padding: space.xs},
});
