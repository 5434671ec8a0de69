import {RefreshControl} from 'react-native';
import {useColors} from '../styles/theme';
import {useAction} from './useAction';
import {useServices} from './useServices';

/** The `refreshControl` for a list or scroll view. */
export function usePullToRefresh() {
  const colors = useColors();
  const {run, isRunning} = useAction(useServices().sync);
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={colors.primary}
      colors={[colors.headerFrom]}
    />
  );
}
