import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import {Platform} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {readAlertPermission} from './alertPermission';
import {onAlertTap} from './alertTaps';

// Notifee's limit on Android; iOS holds 64.
const MAX_SCHEDULED = 50;
const CHANNEL_ID = 'reminders';
// Shown in Android's settings, so it follows the phone's language.
const CHANNEL_NAMES = {en: 'Reminders', es: 'Recordatorios'};
const ICON_COLOR = '#1A508C';
const ANDROID_12 = 31;

function createChannel() {
  const language = findBestLanguageTag(Object.keys(CHANNEL_NAMES));
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: CHANNEL_NAMES[language?.languageTag ?? 'en'],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

// On Android, Notifee reads an alert's text as HTML.
function asPlainText(text) {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

// Notifee refuses a whole alert over one null in its data.
const toStringValues = data =>
  Object.fromEntries(
    Object.entries(data)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([key, value]) => [key, String(value)]),
  );

function toNotification({id, title, body, data}) {
  const text = asPlainText(body ?? '');
  return {
    id,
    title: asPlainText(title),
    body: text,
    data: toStringValues(data ?? {}),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      pressAction: {id: 'default'},
      ...(text && {style: {type: AndroidStyle.BIGTEXT, text}}),
    },
    ios: {sound: 'default'},
  };
}

// Both wake a dozing phone. From Android 12 an exact alarm needs a permission,
// and an inexact one comes within the hour; before it, that can be days late.
const alarmType = () =>
  Platform.OS === 'android' && Platform.Version < ANDROID_12
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

const isAhead = alert => alert.at > Date.now();

async function replaceScheduled(coming) {
  await createChannel();
  const previousIds = await notifee.getTriggerNotificationIds();
  const soonest = coming
    .filter(isAhead)
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_SCHEDULED);
  await Promise.all(
    soonest.map(alert =>
      notifee.createTriggerNotification(toNotification(alert), {
        type: TriggerType.TIMESTAMP,
        timestamp: alert.at,
        alarmManager: {type: alarmType()},
      }),
    ),
  );
  // An id that comes again was just replaced in place. Cancelling them all
  // first would be unsafe: on Android, Notifee answers before it has finished
  // deleting, and can then delete the new alerts too.
  await notifee.cancelTriggerNotifications(
    previousIds.filter(id => !soonest.some(alert => alert.id === id)),
  );
}

// Changes take turns, or a sync still under way at sign-out would schedule its
// alerts after they were cleared.
const serially = pLimit(1);

export const alerts = {
  permission: readAlertPermission,

  async show(alert) {
    // iOS rejects an alert that it may not show.
    if ((await readAlertPermission()) === 'granted') {
      await createChannel();
      await notifee.displayNotification(toNotification(alert));
    }
  },

  replaceScheduled: coming => serially(() => replaceScheduled(coming)),
  clear: () => serially(() => notifee.cancelAllNotifications()),
  onOpen: onAlertTap,
};
