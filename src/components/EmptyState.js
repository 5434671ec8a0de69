import {StyleSheet, View} from 'react-native';
import {radius, space, themed} from '../styles/theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** Why there is nothing to show. `action` is {title, onPress}: what to do next. */
export default function EmptyState({icon, title, text, action}) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {Boolean(text) && (
        <Text variant="small" color="muted" style={styles.centred}>
          {text}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    state: {alignItems: 'center', gap: space.s, padding: space.l},
    disc: {
      padding: space.m,
      marginBottom: space.xs,
      borderRadius: radius.round,
      backgroundColor: colors.primaryFill,
    },
    centred: {textAlign: 'center'},
    action: {marginTop: space.s, paddingHorizontal: space.l},
  }),
);
