import {useNavigation} from '@react-navigation/native';
import i18next from 'i18next';
import {useEffect, useRef} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import FlashMessage from 'react-native-flash-message';
import {createStore, useStore} from 'zustand';
import {ApiError} from '../api/client';
import {radius, space, themed} from '../styles/theme';
import Button from './Button';
import Text from './Text';

const IN_THE_PAGE = {position: 'relative'};

const current = createStore(() => ({toast: null}));

const hideToast = () => current.setState({toast: null});

/** Only an ApiError's own message is meant for people. */
export const messageOf = error =>
  error instanceof ApiError
    ? error.message
    : i18next.t('common.errors.unknown');

/** `action` is {title, onPress}, such as Undo. */
export function showToast(message, action) {
  const toast = {message, action};
  current.setState({toast});
  setTimeout(
    () => current.getState().toast === toast && hideToast(),
    action ? 7000 : 4000,
  );
  AccessibilityInfo.announceForAccessibility(message);
}

export const showError = error =>
  showToast(Object.values(error.fields ?? {})[0] ?? messageOf(error));

export function useToastOnItsOwnScreen() {
  const navigation = useNavigation();
  const toast = useStore(current, state => state.toast);

  useEffect(() => {
    let itsKey;
    // A moment later, since a form says "Saved" just before it closes.
    const timer = setTimeout(
      () => (itsKey = toast && navigation.getCurrentRoute()?.key),
    );
    const unsubscribe = navigation.addListener(
      'state',
      () =>
        itsKey && itsKey !== navigation.getCurrentRoute()?.key && hideToast(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [navigation, toast]);

  // Its Undo would act in a workspace that has been left.
  useEffect(() => hideToast, []);
}

function Toast({message: {message, action}}) {
  const styles = useStyles();

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View role="status" style={styles.toast}>
      <Text
        variant="small"
        color="card"
        style={styles.message}
        onPress={hideToast}>
        {message}
      </Text>
      {action && (
        <Button look="text" color="card" title={action.title} onPress={act} />
      )}
    </View>
  );
}

/** A page makes room for the toast here, so that it covers nothing. */
export function ToastSlot() {
  const toast = useStore(current, state => state.toast);
  const flash = useRef(null);
  useEffect(() => {
    flash.current?.showMessage(toast);
  }, [toast]);

  return (
    toast && (
      <FlashMessage
        ref={flash}
        canRegisterAsDefault={false}
        animated={false}
        autoHide={false}
        position={IN_THE_PAGE}
        MessageComponent={Toast}
      />
    )
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.m,
      margin: space.s,
      paddingHorizontal: space.m,
      borderRadius: radius.card,
      backgroundColor: colors.text,
    },
    message: {flex: 1, paddingVertical: space.gap},
  }),
);
