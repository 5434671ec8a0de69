import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useColors} from '../styles/theme';
import {useServices} from './useServices';

/** The `refreshControl` for a list or scroll view. */
export function usePullToRefresh() {
  const colors = useColors();
  const {sync} = useServices();
  // Set in the gesture's own render, or the native spinner snaps shut first.
  const [isRunning, setIsRunning] = useState(false);
  function run() {
    setIsRunning(true);
    sync().finally(() => setIsRunning(false));
  }

  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={colors.primary}
      colors={[colors.headerFrom]}
    />
  );
}
