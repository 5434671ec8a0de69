// The preview's entry: hands browser stand-ins to the phone's app.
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

const navigationProps = {
  // A phone has no address bar, so a reload starts the app from the top.
  container: {linking: undefined, documentTitle: {enabled: false}},
  // In a browser a card scrolls only with a height, and a list stalls if it is detached.
  stack: {screenOptions: {cardStyle: {flex: 1}}, detachInactiveScreens: false},
};

createRoot(document.getElementById('phone')).render(
  <App device={device} navigationProps={navigationProps} />,
);
