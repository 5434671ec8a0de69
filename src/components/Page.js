import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, themed} from '../styles/theme';
import Header from './Header';
import {useLayerBack} from './sheets/Layers';
import {ToastSlot} from './toasts';

/**
 * A header, content, and a `footer` that stays above the keyboard and the home
 * bar. Routes use it through Screen; the other props are Header's.
 */
export default function Page({
  children,
  banner,
  footer,
  isAboveTabs,
  ...header
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = isAboveTabs ? 0 : insets.bottom;
  useLayerBack(header.onBack);
  return (
    // The app is edge-to-edge on Android too, where the window does not resize.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}>
      <Header {...header} />
      <View style={styles.content}>{children}</View>
      <ToastSlot />
      {banner}
      <View style={[{paddingBottom: bottom}, footer && styles.foot]}>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: colors.page},
    content: {flex: 1},
    foot: {
      borderTopWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    footer: {
      gap: space.s,
      paddingHorizontal: space.m,
      paddingVertical: space.gap,
    },
  }),
);
