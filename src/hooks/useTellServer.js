import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {changeMember} from '../api/members';
import {sendPurchase} from '../api/workspaces';
import {useIsOnline, useServices} from './useServices';
import {useWorkspace} from './useWorkspace';

/** Runs once for its key, or again on reconnecting if it failed. */
function useOnce(key, isNeeded, tell) {
  const isOnline = useIsOnline();
  useQuery({
    queryKey: ['told', ...key],
    queryFn: () => tell().then(() => true),
    enabled: isNeeded && isOnline,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Passes on what only the phone knows: its push token, language and purchases. */
export function useTellServer() {
  const {language} = useTranslation().i18n;
  const {device, client, sync} = useServices();
  const {me, can} = useWorkspace();

  useOnce(['pushToken'], true, async () => {
    const pushToken = await device.push.getToken();
    return pushToken && changeMember(client, me.uid, {pushToken});
  });
  useOnce(['language', language], me.language !== language, () =>
    changeMember(client, me.uid, {language}).then(sync),
  );
  useOnce(['entitlement'], can('manageWorkspace'), async () => {
    const entitlement = await device.billing.currentEntitlement();
    return entitlement && sendPurchase(client, entitlement).then(sync);
  });
}
