import {ScrollView, StyleSheet, View} from 'react-native';
import {TOUCH_SIZE, radius, space, themed} from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** With `isChosen` it is one of several choices; without, a small button. */
export default function Chip({title, icon, isChosen, ...touch}) {
  const styles = useStyles();
  const ink = isChosen ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      style={styles.target}
      {...touch}>
      <View style={[styles.chip, isChosen && styles.chosen]}>
        <Text
          variant={isChosen ? 'label' : 'small'}
          color={ink}
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {title}
        </Text>
        {icon && <Icon name={icon} color={ink} size={16} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({children}) {
  return <View style={useStyles().group}>{children}</View>;
}

/** Chips on one line that scrolls from edge to edge of the screen. */
export function ChipBar({children}) {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    target: {minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center'},
    chip: {
      minWidth: TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      paddingHorizontal: space.gap,
      paddingVertical: 6,
      borderWidth: 1,
      borderRadius: radius.sheet,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    chosen: {borderColor: colors.primary, backgroundColor: colors.primary},
    title: {flexShrink: 1},
    group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s},
    bar: {gap: space.s, paddingHorizontal: space.m, paddingTop: space.xs},
  }),
);
