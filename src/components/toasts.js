import i18next from 'i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ApiError} from '../api/client';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {radius, space, themed} from '../styles/theme';
import Button from './Button';
import Text from './Text';

// Clear of the tab bar or a screen's main action, and of the banner above them.
const ABOVE_FOOT = 132;

/** Only an ApiError's own message is meant for people. */
export const messageOf = error =>
  error instanceof ApiError
    ? error.message
    : i18next.t('common.errors.unknown');

/** `action` is {title, onPress}, such as Undo. */
export function showToast(message, action) {
  showMessage({message, action, duration: action ? 7000 : 4000});
  AccessibilityInfo.announceForAccessibility(message);
}

export const showError = error =>
  showToast(Object.values(error.fields ?? {})[0] ?? messageOf(error));

function Toast({message: {message, action}}) {
  const styles = useStyles();
  function act() {
    hideMessage();
    action.onPress();
  }
  return (
    <View role="status" style={styles.toast}>
      <Text
        variant="small"
        color="card"
        style={styles.message}
        onPress={() => hideMessage()}>
        {message}
      </Text>
      {action && (
        <Button look="text" color="card" title={action.title} onPress={act} />
      )}
    </View>
  );
}

export function Toasts() {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const clearance = Math.max(ABOVE_FOOT, useKeyboardHeight() + ABOVE_FOOT / 2);
  return (
    <View style={[styles.area, {bottom: bottom + clearance}]}>
      {/* Animated, it drops a message that comes while the last one fades. */}
      <FlashMessage
        animated={false}
        position="bottom"
        MessageComponent={Toast}
      />
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    area: {
      position: 'absolute',
      top: 0,
      start: space.m,
      end: space.m,
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.m,
      paddingHorizontal: space.m,
      borderRadius: radius.card,
      backgroundColor: colors.text,
    },
    message: {flex: 1, paddingVertical: space.gap},
  }),
);
