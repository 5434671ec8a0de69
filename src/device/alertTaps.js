import notifee, {EventType} from '@notifee/react-native';

// A tap that starts the app is reported twice, moments apart: as an event and
// as the initial notification.
const SAME_TAP_MS = 10_000;

const listeners = new Set();
const waitingTaps = [];
let lastTap = null;

function handleTap({id, data = {}}) {
  if (lastTap?.id === id && Date.now() - lastTap.at < SAME_TAP_MS) {
    return;
  }
  lastTap = {id, at: Date.now()};
  if (listeners.size === 0) {
    waitingTaps.push(data);
  }
  listeners.forEach(listener => listener(data));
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

export function onAlertTap(listener) {
  listeners.add(listener);
  waitingTaps.splice(0).forEach(data => listener(data));
  return () => {
    listeners.delete(listener);
  };
}
