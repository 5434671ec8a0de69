import {StyleSheet, View} from 'react-native';
import {TOUCH_SIZE, radius, space, useColors} from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = {
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
  primary: 'information-outline',
  neutral: 'information-outline',
};

export default function Banner({text, tone = 'warning', icon, onPress}) {
  const colors = useColors();
  const Body = onPress ? Touchable : View;
  const behaviour = onPress ? {onPress} : {role: 'alert', accessible: true};
  return (
    <Body
      style={[styles.banner, {backgroundColor: colors[`${tone}Fill`]}]}
      {...behaviour}>
      <Icon name={icon ?? ICONS[tone]} color={tone} size={20} />
      <Text variant="label" color={tone} style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-right" color={tone} size={20} />}
    </Body>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.gap,
    borderRadius: radius.card,
  },
  text: {flex: 1},
});
