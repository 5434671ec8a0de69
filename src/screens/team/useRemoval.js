import {useTranslation} from 'react-i18next';
import {fetchResponsibilities, removeMember} from '../../api/members';
import {useOptions} from '../../hooks/useOptions';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {itemCounts} from './itemCounts';

/** Gives `remove(member, confirmation)`, for removing someone and for leaving. */
export function useRemoval() {
  const {t} = useTranslation();
  const {client} = useServices();
  const {can} = useWorkspace();
  const {responsibles} = useOptions();
  const sheets = useSheets();
  const write = useWrite();

  /** Resolves to a uid, to null for nobody, or to nothing if it is dismissed. */
  async function askWhoTakesOver({uid, displayName: name}) {
    const items =
      can('manageItems') &&
      itemCounts(t, await fetchResponsibilities(client, uid));
    if (!items) {
      return null;
    }
    return sheets.choose({
      title: t('team.whoTakesOver'),
      text: t('team.responsibleFor', {name, items}),
      options: [
        ...responsibles.filter(({value}) => value !== uid),
        {value: null, title: t('common.nobody'), detail: t('team.nobodyText')},
      ],
    });
  }

  return async (member, confirmation) => {
    const successorUid = await askWhoTakesOver(member);
    if (successorUid !== undefined && (await sheets.confirm(confirmation))) {
      await write(removeMember, member.uid, successorUid);
    }
  };
}
