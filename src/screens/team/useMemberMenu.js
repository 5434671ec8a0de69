import {ROLES, rolesManagedBy} from '@foredue/domain/permissions';
import {useTranslation} from 'react-i18next';
import {
  changeMember,
  fetchResponsibilities,
  invite,
  removeMember,
} from '../../api/members';
import {showToast} from '../../components/toasts';
import {useAction, useWrite} from '../../hooks/useAction';
import {useOptions} from '../../hooks/useOptions';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';

export function useRoleOptions(roles) {
  const {t} = useTranslation();
  return roles.map(value => ({
    value,
    title: t(`team.roles.${value}`),
    detail: t(`team.roleTexts.${value}`),
  }));
}

/** Gives words for {documents, expenses}: "2 documents and 1 expense". */
export function useItemCounts() {
  const {t} = useTranslation();
  return counts =>
    ['documents', 'expenses']
      .filter(kind => counts[kind] > 0)
      .map(kind => t(`${kind}.count`, {count: counts[kind]}))
      .join(t('common.and'));
}

export function useInvite() {
  const {t} = useTranslation();
  const write = useWrite();
  return async values => {
    const {email, emailSent} = await write(invite, values);
    showToast(
      t(emailSent ? 'team.invited' : 'team.invitedWithoutEmail', {email}),
    );
  };
}

/** Gives `remove(member, title)`, which first asks who takes their items over. */
function useRemoval() {
  const {t} = useTranslation();
  const {client} = useServices();
  const {responsibles} = useOptions();
  const sheets = useSheets();
  const write = useWrite();
  const countsOf = useItemCounts();

  return async ({uid, displayName: name}, confirm) => {
    const items = countsOf(await fetchResponsibilities(client, uid));
    const successorUid =
      items &&
      (await sheets.choose({
        title: t('team.whoTakesOver'),
        text: t('team.responsibleFor', {name, items}),
        options: [
          ...responsibles.filter(({value}) => value !== uid),
          {
            value: null,
            title: t('common.nobody'),
            detail: t('team.nobodyText'),
          },
        ],
      }));
    const isSure =
      successorUid !== undefined &&
      (await sheets.confirm({
        title: t('team.removeNamed', {name}),
        text: t('team.removeText'),
        confirm,
      }));
    if (isSure) {
      await write(removeMember, uid, successorUid || undefined);
    }
  };
}

/** Gives, for a member, what opens their menu, or nothing if it would be empty. */
export function useMemberMenu() {
  const {t} = useTranslation();
  const {me, can} = useWorkspace();
  const sheets = useSheets();
  const write = useWrite();
  const sendInvitation = useInvite();
  const remove = useRemoval();
  const roleOptions = useRoleOptions(ROLES);

  async function changeRole({uid, role: chosen}) {
    const role = await sheets.choose({
      title: t('team.changeRole'),
      options: roleOptions,
      chosen,
    });
    return role && write(changeMember, uid, {role});
  }

  function actionsFor(member) {
    const {email, role, displayName} = member;
    const isManaged =
      rolesManagedBy(me).includes(role) && member.uid !== me.uid;
    const isInvited = member.status === 'invited';
    const removal = t(isInvited ? 'team.withdraw' : 'team.remove');
    return [
      can('manageWorkspace') && {
        icon: 'account-switch-outline',
        title: t('team.changeRole'),
        onPress: () => changeRole(member),
      },
      isManaged &&
        isInvited && {
          icon: 'email-sync-outline',
          title: t('team.inviteAgain'),
          onPress: () => sendInvitation({email, role, displayName}),
        },
      isManaged && {
        icon: 'account-remove-outline',
        color: 'danger',
        title: removal,
        onPress: () => remove(member, removal),
      },
    ].filter(Boolean);
  }

  const menu = useAction(member =>
    sheets.menu({title: member.displayName}, actionsFor(member)),
  );
  return member =>
    actionsFor(member).length > 0 && {onPress: () => menu.run(member)};
}
