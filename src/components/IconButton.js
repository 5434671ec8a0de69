import {StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({icon, color, style, ...props}) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={24} />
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
