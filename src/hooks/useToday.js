import {todayIn} from '@foredue/domain/dates';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange) {
  const timer = setInterval(onChange, 30_000);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today in the workspace's time zone, which moves on at its midnight. */
export const useToday = timeZone =>
  useSyncExternalStore(subscribe, () => todayIn(timeZone, new Date()));
