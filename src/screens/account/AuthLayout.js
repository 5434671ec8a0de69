import {useTranslation} from 'react-i18next';
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import icon from '../../../assets/icon.png';
import HeaderBackdrop from '../../components/HeaderBackdrop';
import Text from '../../components/Text';
import {ToastSlot} from '../../components/toasts';
import {radius, space, themed} from '../../styles/theme';

/** The frame of the screens that come before a workspace. */
export default function AuthLayout({title, text, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {paddingTop: top}]}>
      <HeaderBackdrop />
      <View style={styles.brand}>
        <Image source={icon} style={styles.icon} />
        <Text variant="figure" color="onHeader">
          {t('common.appName')}
        </Text>
        <Text color="onHeader" style={styles.promise}>
          {t('account.promise')}
        </Text>
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottom + space.l},
        ]}
        keyboardShouldPersistTaps="handled">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="small" color="muted">
          {text}
        </Text>
        {children}
        <ToastSlot />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    page: {flex: 1},
    // It gives way to the panel when the keyboard opens.
    brand: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.s,
      overflow: 'hidden',
    },
    icon: {width: 88, height: 88},
    promise: {paddingHorizontal: space.xl, textAlign: 'center'},
    panel: {
      flexGrow: 0,
      borderTopStartRadius: radius.sheet,
      borderTopEndRadius: radius.sheet,
      backgroundColor: colors.page,
    },
    content: {gap: space.gap, padding: space.l},
  }),
);
