import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {countUnsent} from '../../stores/editQueue';

/** How many of the person's edits are unsent on this phone, by workspace id. */
export function useUnsentCounts() {
  const services = useServices();
  return (
    useQuery({
      queryKey: ['unsent'],
      queryFn: () => countUnsent(services),
      gcTime: 0,
    }).data ?? {}
  );
}

/** Gives `switchTo(workspaceId)`, which asks first if that leaves unsent edits behind. */
export function useSwitchWorkspace() {
  const {t} = useTranslation();
  const {session, person, outbox} = useServices();
  const sheets = useSheets();
  return async workspaceId => {
    const count =
      workspaceId === person.workspaceId ? 0 : outbox?.unsent().length;
    const isSure =
      !count ||
      (await sheets.confirm({
        title: t('account.unsentTitle', {count}),
        text: t('account.unsentSwitchText'),
        confirm: t('account.switchAnyway'),
        color: 'primary',
      }));
    return isSure && session.switchWorkspace(workspaceId);
  };
}
