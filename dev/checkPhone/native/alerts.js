import {EVENT_SOURCE} from './ignoring.js';
import {ANDROID_API_LEVEL} from './system.js';

const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;
const PRESS = 1;

/** Notifee's module, on a phone whose owner allows alerts when asked. */
export function createAlerts({platform, emit}) {
  const scheduled = new Map();
  const channelIds = new Set();
  // Android says "denied" until it has asked.
  let authorizationStatus = platform === 'ios' ? NOT_DETERMINED : DENIED;

  return {
    channelIds,
    /** Each is a {notification, trigger}. */
    scheduled: () => [...scheduled.values()],
    tap: notification =>
      emit('app.notifee.notification-event', {
        type: PRESS,
        detail: {notification, pressAction: {id: 'default'}},
      }),
    modules: {
      NotifeeApiModule: {
        ...EVENT_SOURCE,
        ...(platform === 'android' && {ANDROID_API_LEVEL}),
        getInitialNotification: async () => null,
        getNotificationSettings: async () => ({authorizationStatus}),
        async requestPermission() {
          authorizationStatus = AUTHORIZED;
          return {authorizationStatus};
        },
        async createChannel({id}) {
          channelIds.add(id);
        },
        getTriggerNotificationIds: async () => [...scheduled.keys()],
        async createTriggerNotification(notification, trigger) {
          scheduled.set(notification.id, {notification, trigger});
        },
        cancelAllNotifications: async () => scheduled.clear(),
        cancelAllNotificationsWithIds: async ids =>
          ids.forEach(id => scheduled.delete(id)),
        cancelTriggerNotificationsWithIds: async ids =>
          ids.forEach(id => scheduled.delete(id)),
      },
    },
  };
}
