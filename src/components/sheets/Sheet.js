import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space, themed} from '../../styles/theme';
import IconButton from '../IconButton';
import Text from '../Text';
import {ToastSlot} from '../toasts';

const FULL_HEIGHT = ['100%'];

const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
  />
);

// The library's own two are stops for screen readers, and speak only English.
const Background = ({style}) => (
  <View style={[style, useStyles().background]} />
);
const Handle = () => <View style={useStyles().handle} />;

/** As tall as its content, or with `isTall`, steady while a search narrows it. */
export default function Sheet({title, text, isTall, onClose, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? FULL_HEIGHT : undefined}
      topInset={top + space.l}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={() => onClose()}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, {paddingBottom: bottom + space.m}]}>
          <View style={styles.top}>
            <Text
              variant="amount"
              role="heading"
              numberOfLines={3}
              style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={() => onClose()}
            />
          </View>
          {Boolean(text) && (
            <Text variant="small" color="muted">
              {text}
            </Text>
          )}
          {children}
          <ToastSlot />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    background: {borderRadius: radius.sheet, backgroundColor: colors.page},
    handle: {
      width: 32,
      height: 4,
      margin: 10,
      alignSelf: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.outline,
    },
    content: {gap: space.gap, paddingHorizontal: space.m},
    top: {
      flexDirection: 'row',
      alignItems: 'center',
      marginEnd: -space.s,
      marginBottom: -space.xs,
    },
    title: {flex: 1},
  }),
);
