import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../styles/theme';
import Button from './Button';
import HeaderBackdrop from './HeaderBackdrop';
import IconButton from './IconButton';
import Text from './Text';

const OVERLAP = 32;

/**
 * An action is {icon, label, onPress}, or {title, onPress} for a word.
 * `overlap` sits across the header's lower edge.
 */
export default function Header({
  title,
  subtitle,
  onBack,
  actions = [],
  overlap,
}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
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
          <View style={styles.words}>
            <Text
              variant="title"
              color="onHeader"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant="small"
                color="onHeader"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions
            .filter(Boolean)
            .map(action =>
              action.icon ? (
                <IconButton key={action.icon} color="onHeader" {...action} />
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
  words: {flex: 1},
  word: {paddingHorizontal: space.s},
  underOverlap: {paddingBottom: OVERLAP},
  overlap: {
    marginTop: -OVERLAP,
    paddingHorizontal: space.m,
    paddingBottom: space.xs,
  },
});
