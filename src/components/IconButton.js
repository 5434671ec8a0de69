import {StyleSheet, View} from 'react-native';
import {TOUCH_SIZE} from '../styles/theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({icon, color, count, style, ...props}) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <View>
        <Icon name={icon} color={color} size={24} />
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
