import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import {inBoundary} from '../components/ScreenBoundary';
import Text from '../components/Text';
import {useAlerts} from '../hooks/useAlerts';
import {useSavedLanguage} from '../hooks/useSavedLanguage';
import {useTellServer} from '../hooks/useTellServer';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import {useUnreadTotal} from '../screens/chat/UnreadTag';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import DocumentsScreen from '../screens/documents/DocumentsScreen';
import ExpensesScreen from '../screens/expenses/ExpensesScreen';
import MoreScreen from '../screens/more/MoreScreen';
import {useIncomingFiles} from '../screens/tray/useAddPapers';
import {usePaperCount} from '../screens/tray/useTray';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 56;

const TABS = {
  Dashboard: {screen: DashboardScreen, icon: 'view-dashboard-outline'},
  Documents: {screen: DocumentsScreen, icon: 'file-document-outline'},
  Calendar: {screen: CalendarScreen, icon: 'calendar-month-outline'},
  Expenses: {screen: ExpensesScreen, icon: 'wallet-outline'},
  More: {screen: MoreScreen, icon: 'dots-grid', Badge: MoreBadge},
};

function MoreBadge() {
  const whicheverTab = {subscribed: true};
  return (
    <CountBadge
      count={useUnreadTotal(whicheverTab) + usePaperCount(whicheverTab)}
    />
  );
}

const optionsFor = (title, {icon, Badge}) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({focused}) => (
    <View>
      <Icon
        name={focused ? icon.replace('-outline', '') : icon}
        color={focused ? 'primary' : 'muted'}
        size={24}
      />
      {Badge && <Badge />}
    </View>
  ),
  tabBarLabel: ({focused}) => (
    <Text
      variant={focused ? 'tag' : 'caption'}
      color={focused ? 'primary' : 'muted'}
      allowFontScaling={false}
      style={styles.label}>
      {title}
    </Text>
  ),
});

/** Work that goes on whichever screen is showing. */
function Background() {
  useAlerts();
  useIncomingFiles();
  useTellServer();
  useSavedLanguage();
  return null;
}

export default function Tabs() {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <>
      <Background />
      <Tab.Navigator
        screenLayout={inBoundary}
        screenOptions={{
          headerShown: false,
          tabBarStyle: {height: BAR_HEIGHT + bottom},
        }}>
        {Object.entries(TABS).map(([name, tab]) => (
          <Tab.Screen
            key={name}
            name={name}
            component={tab.screen}
            options={optionsFor(t(`common.screens.${name}`), tab)}
          />
        ))}
      </Tab.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  // Five labels must fit across the narrowest phone.
  label: {fontSize: 11, letterSpacing: -0.3, marginHorizontal: -8},
});
