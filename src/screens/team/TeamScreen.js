import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import GroupedList from '../../components/GroupedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import {joined} from '../../hooks/useFormat';
import {useIsCramped} from '../../hooks/useIsCramped';
import {useIsOnline} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import {useOpenCounts} from './itemCounts';
import {useMemberMenu} from './useMemberMenu';

function MemberTags({member: {role, status, readOnly, invitationExpiresAt}}) {
  const {t} = useTranslation();
  const hasLapsed = new Date(invitationExpiresAt) < new Date();
  return (
    <View style={styles.tags}>
      <Tag tone="primary" title={t(`team.roles.${role}`)} />
      {status === 'invited' && (
        <Tag
          tone="warning"
          title={t(hasLapsed ? 'team.lapsed' : 'team.notJoined')}
        />
      )}
      {readOnly && <Tag title={t('plan.readOnly')} />}
    </View>
  );
}

export default function TeamScreen({navigation}) {
  const {t} = useTranslation();
  const {members, me, can} = useWorkspace();
  const isOnline = useIsOnline();
  const isCramped = useIsCramped();
  const menu = useMemberMenu();
  const countsOf = useOpenCounts({by: 'responsibleUid'});
  return (
    <Screen
      title={t('common.screens.Team')}
      footer={
        can('invite') && (
          <Button
            icon="account-plus-outline"
            title={t(isOnline ? 'team.invite' : 'team.inviteOffline')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('Invite')}
          />
        )
      }>
      <GroupedList
        list={{data: members.filter(({role}) => role)}}
        renderRow={item => (
          <Row
            icon={!isCramped && 'account-outline'}
            title={joined(
              item.displayName,
              item.uid === me.uid && t('common.you'),
            )}
            detail={compact([item.email, countsOf(item.uid)]).join('\n')}
            end={<MemberTags member={item} />}
            onPress={() => menu.run(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tags: {alignItems: 'flex-end', gap: space.xs},
});
