import {StyleSheet, View} from 'react-native';
import {useWorkspace} from '../hooks/useWorkspace';
import {radius, space, themed} from '../styles/theme';
import Text from './Text';

/** A member's initials. */
export default function Avatar({uid}) {
  const styles = useStyles();
  const name = useWorkspace().nameOf(uid);
  const initials = name
    ?.split(' ', 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
  return (
    <View aria-label={name} style={[styles.place, name && styles.disc]}>
      <Text
        variant="tag"
        color="neutral"
        allowFontScaling={false}
        style={styles.initials}>
        {initials}
      </Text>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    place: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      marginStart: -space.xs,
    },
    disc: {borderRadius: radius.round, backgroundColor: colors.neutralFill},
    initials: {fontSize: 10},
  }),
);
