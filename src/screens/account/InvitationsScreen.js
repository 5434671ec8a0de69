import {useTranslation} from 'react-i18next';
import {acceptInvitation} from '../../api/members';
import Card from '../../components/Card';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {useInvitations} from './useInvitations';

export default function InvitationsScreen() {
  const {t} = useTranslation();
  const {client, session, person, sync} = useServices();
  const join = useAction(async ({id, workspaceId}) => {
    await acceptInvitation(client, id);
    await session.switchWorkspace(workspaceId);
  });

  return (
    <Screen title={t('account.join')}>
      <List
        list={useInvitations()}
        renderItem={({item}) => (
          <Card>
            <Row
              icon="briefcase-outline"
              title={t('account.joinNamed', {name: item.workspaceName})}
              detail={t(`team.roles.${item.role}`)}
              disabled={join.isRunning}
              onPress={() => join.run(item)}
            />
          </Card>
        )}
        empty={{
          icon: 'email-outline',
          title: t('account.noInvitations'),
          text: t('account.noInvitationsText', {email: person.email}),
          action: {title: t('account.checkAgain'), onPress: sync},
        }}
      />
    </Screen>
  );
}
