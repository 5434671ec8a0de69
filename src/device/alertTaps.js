import notifee, {EventType} from '@notifee/react-native';
import {createHeldEvents} from './heldEvents';

// A tap that starts the app is reported twice, moments apart: as an event and
// as the initial notification.
const SAME_TAP_MS = 10_000;

const taps = createHeldEvents();
let lastTap = null;

function handleTap({id, data = {}}) {
  if (lastTap?.id === id && Date.now() - lastTap.at < SAME_TAP_MS) {
    return;
  }
  lastTap = {id, at: Date.now()};
  taps.emit(data);
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) {
    handleTap(detail.notification);
  }
}

export async function listenForAlertTaps() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  const initial = await notifee.getInitialNotification();
  if (initial) {
    handleTap(initial.notification);
  }
}

export const onAlertTap = taps.subscribe;
