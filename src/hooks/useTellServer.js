import {useQuery} from '@tanstack/react-query';
import {changeMember} from '../api/members';
import {confirmPurchase, unconfirmedPurchaseFor} from '../stores/purchases';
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

/** Passes on what only the phone knows: its push token, and an unconfirmed purchase. */
export function useTellServer() {
  const {device, client, sync} = useServices();
  const {me, can, workspace} = useWorkspace();

  useOnce(['pushToken'], true, async () => {
    const pushToken = await device.push.getToken();
    return pushToken && changeMember(client, me.uid, {pushToken});
  });

  useOnce(['entitlement'], can('manageWorkspace'), async () => {
    const entitlement = await unconfirmedPurchaseFor(device, workspace.id);
    return (
      entitlement && confirmPurchase(client, device, entitlement).then(sync)
    );
  });
}
