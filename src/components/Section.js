import {StyleSheet, View} from 'react-native';
import {space} from '../styles/theme';
import Button from './Button';
import Text from './Text';

/** A titled part of a screen. `action` is {title, onPress}. */
export default function Section({title, action, children}) {
  return (
    <View style={styles.section}>
      <View style={[styles.top, action && styles.topWithAction]}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button look="text" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.s},
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginTop: space.s,
  },
  topWithAction: {marginTop: 0, marginBottom: -space.s},
  title: {flex: 1},
  action: {maxWidth: '45%'},
});
