import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../styles/theme';
import Button from './Button';
import HeaderBackdrop from './HeaderBackdrop';
import IconButton from './IconButton';
import Text from './Text';

const OVERLAP = 32;
const LONG_TITLE = 44;

/**
 * An action is {icon, label, onPress}, or {title, onPress} for a word.
 * `overlap` sits across the header's lower edge. With `isTall` the title has lines of its own.
 */
export default function Header({
  title,
  subtitle,
  onBack,
  actions = [],
  overlap,
  isTall,
}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const words = (
    <>
      <Text
        variant={isTall && title.length > LONG_TITLE ? 'heading' : 'title'}
        color="onHeader"
        role="heading"
        adjustsFontSizeToFit={!isTall}
        minimumFontScale={0.75}
        numberOfLines={isTall ? undefined : 1}
        maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text
          variant="small"
          color="onHeader"
          numberOfLines={isTall ? 2 : 1}
          maxFontSizeMultiplier={1.2}>
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <View>
      <View style={[{paddingTop: top}, overlap && styles.underOverlap]}>
        <HeaderBackdrop />
        <View style={[styles.bar, onBack && styles.barWithBack]}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              color="onHeader"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <View style={styles.words}>{!isTall && words}</View>
          {actions
            .filter(Boolean)
            .map(action =>
              action.icon ? (
                <IconButton key={action.label} color="onHeader" {...action} />
              ) : (
                <Button
                  key={action.title}
                  look="text"
                  color="onHeader"
                  style={styles.word}
                  {...action}
                />
              ),
            )}
        </View>
        {isTall && <View style={styles.ownLines}>{words}</View>}
      </View>
      {overlap && <View style={styles.overlap}>{overlap}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.s,
    paddingStart: space.m,
    paddingEnd: space.xs,
  },
  barWithBack: {paddingStart: space.xs},
  words: {flex: 1, marginEnd: space.xs},
  ownLines: {
    marginTop: -space.s,
    paddingHorizontal: space.m,
    paddingBottom: space.m,
  },
  word: {paddingHorizontal: space.s},
  underOverlap: {paddingBottom: OVERLAP},
  overlap: {
    marginTop: -OVERLAP,
    paddingHorizontal: space.m,
    paddingBottom: space.xs,
  },
});
