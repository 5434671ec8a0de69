import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {acceptInvitation, declineInvitation} from '../../api/members';
import Button from '../../components/Button';
import Card from '../../components/Card';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWrite} from '../../hooks/useWrite';
import {space} from '../../styles/theme';
import {useInvitations} from './useInvitations';
import {useSwitchWorkspace} from './useUnsent';

export default function InvitationsScreen() {
  const {t} = useTranslation();
  const {client, person, sync} = useServices();
  const switchTo = useSwitchWorkspace();
  const sheets = useSheets();
  const write = useWrite();
  const decline = useAction(async ({id, workspaceName: name}) => {
    const isSure = await sheets.confirm({
      title: t('account.declineNamed', {name}),
      confirm: t('account.decline'),
    });
    return isSure && write(declineInvitation, id);
  });
  const join = useAction(async ({id, workspaceId}) => {
    await acceptInvitation(client, id);
    await switchTo(workspaceId);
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
              action={
                <Button
                  look="text"
                  color="muted"
                  title={t('account.decline')}
                  style={styles.decline}
                  onPress={() => decline.run(item)}
                />
              }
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

const styles = StyleSheet.create({decline: {paddingHorizontal: space.s}});
