// The preview's entry: hands browser stand-ins to the phone's app.
import {createNavigationContainerRef} from '@react-navigation/native';
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import App from '../../src/App.js';
import {createFakeBilling} from '../billing.fake.js';
import {createBrowserDevice} from './device/index.js';
import './page.css';

const billing = createFakeBilling();
const device = createBrowserDevice({
  serverUrl: `${location.origin}/api`,
  billing,
});
window.standIns.billing = billing;
billing.outcome =
  new URLSearchParams(location.search).get('purchase') ?? 'granted';

// The bottom sheet asks for this by a name that react-native-web lacks.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const navigation = createNavigationContainerRef();
const navigationProps = {
  // A phone has no address bar, so a reload starts the app from the top.
  container: {
    ref: navigation,
    linking: undefined,
    documentTitle: {enabled: false},
  },
  // In a browser a card scrolls only with a height, and a list stalls if it is detached.
  stack: {screenOptions: {cardStyle: {flex: 1}}, detachInactiveScreens: false},
};

const root = createRoot(document.getElementById('phone'));
const open = () =>
  root.render(<App device={device} navigationProps={navigationProps} />);

// The walk restarts the app often, and this is much faster than a reload.
window.standIns.app = {navigation, open, close: () => root.render(null)};
open();
