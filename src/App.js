import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import ScreenBoundary from './components/ScreenBoundary';
import {useOnReturn} from './hooks/useOnReturn';
import {ServicesContext} from './hooks/useServices';
import {startLanguage} from './locales';
import Routes from './navigation/Routes';
import {createLinking} from './navigation/linking';
import {useNavigationTheme, usePaperTheme} from './styles/libraryThemes';
import {themed} from './styles/theme';
import {startServices} from './sync/startServices';

function Session({store, navigationProps}) {
  const services = useStore(store);
  const theme = useNavigationTheme();
  const [linking] = useState(createLinking);
  useOnReturn(services.sync);

  return (
    // The key starts every screen afresh for another person or workspace.
    <ServicesContext key={services.person?.scope} value={services}>
      <QueryClientProvider client={services.queries}>
        <NavigationContainer
          theme={theme}

          initialState={
            services.opensOn && {routes: [{name: 'Tabs'}, services.opensOn]}
          }
          linking={services.person?.workspaceId ? linking : undefined}
          {...navigationProps?.container}>
          <ScreenBoundary>
            <Routes stackProps={navigationProps?.stack} />
          </ScreenBoundary>
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/**
 * `device` is the phone's services. `navigationProps` can add props to the
 * navigation `container` and its `stack`.
 */
export default function App({device, navigationProps}) {
  const styles = useStyles();
  const [store, setStore] = useState(null);

  useEffect(() => {
    const starting = startLanguage(device).then(() => startServices(device));
    starting.then(started => setStore(started.store));
    return () => {
      starting.then(started => started.stop());
    };
  }, [device]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={usePaperTheme()}>
          <StatusBar barStyle="light-content" />
          {store && <Session store={store} navigationProps={navigationProps} />}
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themed(colors =>
  // The launch screen's colour, which shows until the first screen is ready.
  StyleSheet.create({root: {flex: 1, backgroundColor: colors.headerFrom}}),
);
