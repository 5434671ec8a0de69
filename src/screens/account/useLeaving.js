import {sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {
  changeMember,
  deleteAccount,
  signOutEverywhere,
} from '../../api/members';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {countUnsent} from '../../stores/editQueue';
import {eraseWorkspaces} from '../../sync/erasing';

export function useSignOut() {
  const {t} = useTranslation();
  const {device, session, client, person} = useServices();
  const sheets = useSheets();

  return useAction(async () => {
    const count = sum(
      Object.values(await countUnsent({device, person}).catch(() => ({}))),
    );
    const isSure =
      count === 0 ||
      (await sheets.confirm({
        title: t('account.unsentTitle', {count}),
        text: t('account.unsentText'),
        confirm: t('account.signOutAnyway'),
      }));
    if (!isSure) {
      return;
    }
    if (person.workspaceId && (await device.push.getToken())) {
      // Having no signal must not keep anyone signed in.
      await changeMember(client, person.uid, {pushToken: null}).catch(() => {});
    }
    await session.signOut();
  });
}

export function useSignOutEverywhere() {
  const {t} = useTranslation();
  const {session, client, outbox} = useServices();
  const sheets = useSheets();

  return useAction(async () => {
    const isSure = await sheets.confirm({
      title: t('account.signOutEverywhereTitle'),
      text: [
        t('account.signOutEverywhereText'),
        outbox.unsent().length > 0 && t('account.unsentText'),
      ]
        .filter(Boolean)
        .join(' '),
      confirm: t('account.signOutEverywhere'),
    });
    if (isSure) {
      await signOutEverywhere(client);
      await session.signOut();
    }
  });
}

export function useDeleteAccount() {
  const {t} = useTranslation();
  const services = useServices();
  const sheets = useSheets();

  return useAction(async () => {
    const isSure = await sheets.confirm({
      title: t('account.deleteTitle'),
      text: t('account.deleteText'),
      confirm: t('account.delete'),
    });
    if (isSure) {
      await deleteAccount(services.client);
      await eraseWorkspaces(services).finally(services.session.signOut);
    }
  });
}
