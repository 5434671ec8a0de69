import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useIsCramped} from '../hooks/useIsCramped';
import {TOUCH_SIZE, radius, space, useColors} from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * `look` is 'filled', 'outlined' or 'text'. Paper's own button cuts its label
 * to one line, which large text and Spanish both outgrow.
 */
export default function Button({
  title,
  icon,
  look = 'filled',
  color = 'primary',
  isBusy,
  disabled,
  style,
  ...props
}) {
  const colors = useColors();
  const isCramped = useIsCramped();
  const ink = look === 'filled' ? 'onPrimary' : color;
  const paint = {
    borderColor: colors[color],
    backgroundColor: look === 'filled' ? colors[color] : colors.card,
  };
  return (
    <Touchable
      label={title}
      disabled={disabled || isBusy}
      style={[styles.button, look !== 'text' && [styles.boxed, paint], style]}
      {...props}>
      {isBusy && <ActivityIndicator size={18} color={colors[ink]} />}
      {icon && !isBusy && !isCramped && (
        <Icon name={icon} color={ink} size={20} />
      )}
      <Text
        variant={look === 'text' ? 'label' : 'strong'}
        color={ink}
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  boxed: {
    minHeight: 48,
    paddingHorizontal: space.gap,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  title: {flexShrink: 1, textAlign: 'center'},
});
