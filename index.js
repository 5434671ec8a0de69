import 'react-native-get-random-values';
import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {createDevice, listenForAlertTaps} from './src/device';

// MainActivity.kt and AppDelegate.swift pass the build's FOREDUE_SERVER_URL.
function Root({serverUrl}) {
  const [device] = useState(() => createDevice(serverUrl));
  return <App device={device} />;
}

// Outside React, because Android can report a tap before any screen exists.
listenForAlertTaps();

AppRegistry.registerComponent(appName, () => Root);
