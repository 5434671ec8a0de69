import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {fetchWorkspaces} from '../../api/workspaces';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import {useAction} from '../../hooks/useAction';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useServices} from '../../hooks/useServices';
import {useInvitations} from './useInvitations';

/** The person's workspaces, and the two ways into another. */
export default function WaysIn() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {session, person} = useServices();
  const workspaces = useServerQuery(['workspaces'], fetchWorkspaces);
  const {data: invitations = []} = useInvitations();
  const enter = useAction(id => session.switchWorkspace(id));

  return (
    <>
      <Loaded query={workspaces} rows={1}>
        {all => (
          <Card>
            {all.map(({id, name, role}) => (
              <Row
                key={id}
                icon="briefcase-outline"
                title={name}
                detail={t(`team.roles.${role}`)}
                end={id === person.workspaceId && <Icon name="check" />}
                aria-selected={id === person.workspaceId}
                onPress={() => enter.run(id)}
              />
            ))}
          </Card>
        )}
      </Loaded>
      <Card>
        <Row
          icon="plus"
          title={t('account.create')}
          detail={t('account.createText')}
          onPress={() => navigation.navigate('NewWorkspace')}
        />
        <Row
          icon="email-outline"
          title={t('account.join')}
          detail={
            invitations.length > 0
              ? t('account.invitations', {count: invitations.length})
              : t('account.joinText')
          }
          onPress={() => navigation.navigate('Invitations')}
        />
      </Card>
    </>
  );
}
