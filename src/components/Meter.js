import {StyleSheet, View} from 'react-native';
import {radius, useColors} from '../styles/theme';

/** A bar that is filled to a share from 0 to 1. */
export default function Meter({share, color = 'primary'}) {
  const colors = useColors();
  const filled = {
    width: `${Math.min(share, 1) * 100}%`,
    backgroundColor: colors[color],
  };
  return (
    <View style={[styles.bar, {backgroundColor: colors.hairline}]}>
      <View style={[styles.bar, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radius.round},
});
