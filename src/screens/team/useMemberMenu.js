import {
  ROLES,
  canBeResponsible,
  rolesManagedBy,
} from '@foredue/domain/permissions';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {changeMember, fetchResponsibilities} from '../../api/members';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {showDocuments} from '../../navigation/targets';
import {itemCounts} from './itemCounts';
import {roleOptions} from './roleOptions';
import {useInvite} from './useInvite';
import {useRemoval} from './useRemoval';

function useRoleChange() {
  const {t} = useTranslation();
  const {client, person} = useServices();
  const sheets = useSheets();
  const write = useWrite();

  async function confirmGivingUpItems({uid, displayName: name}) {
    const items = itemCounts(t, await fetchResponsibilities(client, uid));
    return (
      !items ||
      sheets.confirm({
        title: t('team.responsibleFor', {name, items}),
        text: t('team.viewerText'),
        confirm: t('team.changeRole'),
        color: 'primary',
      })
    );
  }

  /** The changes that their author cannot take back alone. */
  function confirmHandingOverControl(member, role) {
    const values = {name: member.displayName, role: t(`team.roles.${role}`)};
    const question =
      (member.uid === person.uid && 'stepDown') ||
      (role === 'owner' && 'makeOwner');
    return (
      !question ||
      sheets.confirm({
        title: t(`team.${question}.title`, values),
        text: t(`team.${question}.text`, values),
        confirm: t('team.changeRole'),
      })
    );
  }

  return async member => {
    const role = await sheets.choose({
      title: t('team.changeRole'),
      options: roleOptions(t, ROLES),
      chosen: member.role,
    });
    if (
      role &&
      role !== member.role &&
      (await confirmHandingOverControl(member, role)) &&
      (canBeResponsible({...member, role}) ||
        (await confirmGivingUpItems(member)))
    ) {
      await write(changeMember, member.uid, {role});
    }
  };
}

/** `run(member)` opens their menu. */
export function useMemberMenu() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {me, can} = useWorkspace();
  const sheets = useSheets();
  const invite = useInvite();
  const remove = useRemoval();
  const changeRole = useRoleChange();

  function actionsFor(member) {
    const {email, role, displayName} = member;
    const isManaged =
      can('invite') &&
      rolesManagedBy(me).includes(role) &&
      member.uid !== me.uid;
    const isInvited = member.status === 'invited';
    const removal = {
      title: t('team.removeNamed', {name: displayName}),
      text: t('team.removeText'),
      confirm: t(isInvited ? 'team.withdraw' : 'team.remove'),
    };
    return [
      {
        icon: 'file-document-outline',
        title: t('team.theirDocuments'),
        onPress: () => showDocuments(navigation, {responsibleUid: member.uid}),
      },
      can('manageWorkspace') && {
        icon: 'account-switch-outline',
        title: t('team.changeRole'),
        onPress: () => changeRole(member),
      },
      isManaged &&
        isInvited && {
          icon: 'email-sync-outline',
          title: t('team.inviteAgain'),
          onPress: () => invite({email, role, displayName}),
        },
      isManaged && {
        icon: 'account-remove-outline',
        color: 'danger',
        title: removal.confirm,
        onPress: () => remove(member, removal),
      },
    ];
  }

  return useAction(member =>
    sheets.menu({title: member.displayName}, actionsFor(member)),
  );
}
