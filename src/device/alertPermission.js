import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

const ANDROID_13 = 33;

// Android says "denied" before it has ever asked, so we note when it has.
const prompts = createAsyncStorage('prompts');

const isAndroidYetToAsk = async () =>
  Platform.OS === 'android' &&
  Platform.Version >= ANDROID_13 &&
  (await prompts.getItem('notifications')) === null;

const allowsAlerts = status =>
  status === AuthorizationStatus.AUTHORIZED ||
  status === AuthorizationStatus.PROVISIONAL;

export async function readAlertPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (allowsAlerts(authorizationStatus)) {
    return 'granted';
  }
  const isUndetermined =
    authorizationStatus === AuthorizationStatus.NOT_DETERMINED ||
    (await isAndroidYetToAsk());
  return isUndetermined ? 'undetermined' : 'denied';
}

export async function requestAlertPermission() {
  const {authorizationStatus} = await notifee.requestPermission();
  await prompts.setItem('notifications', 'asked');
  return allowsAlerts(authorizationStatus);
}
