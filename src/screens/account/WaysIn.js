import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {fetchWorkspaces} from '../../api/workspaces';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import {useAction} from '../../hooks/useAction';
import {joined} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useServices} from '../../hooks/useServices';
import {useInvitations} from './useInvitations';
import {useSwitchWorkspace, useUnsentCounts} from './useUnsent';

/** The person's workspaces, and the two ways into another. */
export default function WaysIn() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {person} = useServices();
  const unsent = useUnsentCounts();
  const workspaces = useServerQuery(['workspaces'], fetchWorkspaces);
  const {data: invitations = []} = useInvitations();
  const enter = useAction(useSwitchWorkspace());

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
                detail={joined(
                  t(`team.roles.${role}`),
                  unsent[id] > 0 && t('changes.waiting', {count: unsent[id]}),
                )}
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
