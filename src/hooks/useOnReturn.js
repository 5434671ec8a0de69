import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Calls the listener each time that the app comes back to the front. */
export function useOnReturn(listener) {
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && listener(),
    );
    return () => subscription.remove();
  }, [listener]);
}
