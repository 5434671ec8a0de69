import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** While there is a handler, Android's back button runs it and nothing else. */
export function useBackButton(handler) {
  useEffect(() => {
    if (!handler) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  }, [handler]);
}
