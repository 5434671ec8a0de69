import {StyleSheet, View} from 'react-native';
import {radius, space, themed} from '../styles/theme';
import Text from './Text';

const MAX_SHOWN = 49;

/** A count on the corner of an icon. */
export default function CountBadge({count}) {
  const styles = useStyles();
  return (
    count > 0 && (
      <View aria-hidden style={styles.badge}>
        <Text variant="tag" color="onHeader" allowFontScaling={false}>
          {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
        </Text>
      </View>
    )
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -5,
      end: -9,
      minWidth: 17,
      alignItems: 'center',
      paddingHorizontal: space.xs,
      borderRadius: radius.round,
      backgroundColor: colors.badge,
    },
  }),
);
