import {alertDaysIn} from '@foredue/domain/alerts';
import {morningOf} from '@foredue/domain/dates';
import {headlineOf, otherwiseText} from '@foredue/domain/headlines';
import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {compact, identity, pick} from 'es-toolkit';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fetchNotifications} from '../api/reminders';
import {openTarget} from '../navigation/targets';
import {useOnReturn} from './useOnReturn';
import {useFigures} from './useRecords';
import {useServerList, useServerQuery} from './useServerQuery';
import {useDevice, useServices} from './useServices';
import {useSettled} from './useSettled';
import {useWorkspace} from './useWorkspace';

const INBOX_POLL_MS = 20_000;

export const useInbox = options =>
  useServerList(['inbox'], fetchNotifications, options);

/** Asks the first time, and looks again on each return from the system's settings. */
export function useAlertPermission() {
  const {alerts, push} = useDevice();
  const {data, refetch} = useQuery({
    queryKey: ['alertPermission'],
    async queryFn() {
      const permission = await alerts.permission();
      return permission === 'undetermined'
        ? push.requestPermission()
        : permission === 'granted';
    },
  });
  useOnReturn(refetch);
  return {isGranted: data === true, isDenied: data === false};
}

/** Nothing can wake a closed app, so the phone holds the coming reminders itself. */
function useScheduledAlerts() {
  const {t} = useTranslation();
  const {alerts} = useDevice();
  const {uid} = useWorkspace().me;
  const {isGranted} = useAlertPermission();
  // Settled, so that a saved edit is on the screen before this work begins.
  const records = useSettled(useFigures(identity));

  const schedule = useCallback(() => {
    if (records && isGranted) {
      const [{name, timeZone}] = records.workspace;
      alerts.replaceScheduled(
        alertDaysIn(records, uid).map(({date, count, mostUrgent}) => ({
          id: `reminders-${date}`,
          at: morningOf(date, timeZone).getTime(),
          title: headlineOf(t, date, mostUrgent),
          body: compact([
            otherwiseText(t, date, mostUrgent),
            count > 1
              ? t('reminders.alertMore', {more: count - 1, workspace: name})
              : name,
          ]).join('\n'),
          data: {
            kind: 'reminder',
            targetId: mostUrgent.id,
            expenseId: mostUrgent.dueDate && mostUrgent.id,
          },
        })),
      );
    }
  }, [alerts, isGranted, records, t, uid]);

  useEffect(schedule, [schedule]);
  // The system can drop alerts while the app is away.
  useOnReturn(schedule);
}

/** Shows what reaches the inbox while the app is open. */
function useInboxAlerts() {
  const {device, sync} = useServices();
  const {name} = useWorkspace().workspace;
  // Not kept, or each launch would repeat the alerts that fired since the last.
  const {data: page} = useServerQuery(['newestInInbox'], fetchNotifications, {
    meta: {},
    subscribed: true,
    refetchInterval: INBOX_POLL_MS,
  });
  const newestSeen = useRef(null);

  useEffect(() => {
    if (!page) {
      return;
    }
    const newest = page.items[0]?.position ?? 0;
    const seen = newestSeen.current ?? newest;
    newestSeen.current = Math.max(seen, newest);
    const fresh = page.items.filter(
      ({position, read}) => !read && position > seen,
    );
    for (const {id, text, ...entry} of fresh) {
      device.alerts.show({
        id,
        title: name,
        body: text,
        data: pick(entry, ['kind', 'targetId', 'expenseId', 'messagePosition']),
      });
    }
    if (fresh.length > 0) {
      sync();
    }
  }, [device, sync, page, name]);
}

function useAlertTaps() {
  const navigation = useNavigation();
  const {alerts} = useDevice();
  const [tap, setTap] = useState(null);

  // The tap that started the app comes before the navigator has set up its first
  // screen, which would undo the move. So a tap is followed one render later.
  useEffect(() => alerts.onOpen(setTap), [alerts]);
  useEffect(() => {
    if (tap) {
      setTap(null);
      openTarget(navigation, tap);
    }
  }, [navigation, tap]);
}

export function useAlerts() {
  const {device, sync} = useServices();
  useScheduledAlerts();
  useInboxAlerts();
  useAlertTaps();

  useEffect(
    () =>
      device.push.onMessage(message => {
        device.alerts.show(message);
        sync();
      }),
    [device, sync],
  );
}
