import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useContext} from 'react';
import {useWorkspace} from '../hooks/useWorkspace';
import Page from './Page';
import SyncBanner from './SyncBanner';

/** A Page that is a route: it has a way back, and tells of the connection. */
export default function Screen(props) {
  const navigation = useNavigation();
  const route = useRoute();
  const isInWorkspace = Boolean(useWorkspace());
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirst = useNavigationState(({routes}) => routes[0].key === route.key);

  return (
    <Page
      onBack={isAboveTabs || isFirst ? undefined : () => navigation.goBack()}
      banner={isInWorkspace && <SyncBanner />}
      isAboveTabs={isAboveTabs}
      {...props}
    />
  );
}
