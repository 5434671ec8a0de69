import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TOUCH_SIZE} from '../styles/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

/** A title between two arrows. `unit` names what they step through. */
export default function Stepper({title, unit, onStep, onPress}) {
  const {t} = useTranslation();
  const Middle = onPress ? Touchable : View;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t(`common.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Middle style={styles.middle} {...(onPress && {onPress})}>
        <Text
          variant="heading"
          style={styles.title}
          maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        {onPress && <Icon name="menu-down" color="muted" />}
      </Middle>
      <IconButton
        icon="chevron-right"
        label={t(`common.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center'},
  middle: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {flexShrink: 1, textAlign: 'center'},
});
