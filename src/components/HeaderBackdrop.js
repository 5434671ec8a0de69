import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../styles/theme';

const RINGS = [70, 115, 160];

/** The navy gradient with its faint rings. It fills its parent. */
export default function HeaderBackdrop() {
  const colors = useColors();
  const id = useId();
  return (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.headerTo}]}
      aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.headerFrom} />
            <Stop offset="1" stopColor={colors.headerTo} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
        {RINGS.map(r => (
          <Circle
            key={r}
            cx="96%"
            cy="0"
            r={r}
            fill={colors.onHeader}
            opacity={0.04}
          />
        ))}
      </Svg>
    </View>
  );
}
