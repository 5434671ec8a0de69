import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Tag from '../../components/Tag';
import {joined} from '../../hooks/useFormat';
import {useRecords} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {UnreadTag} from '../chat';
import {usePaperCount} from '../tray/useTray';

export default function MoreScreen({navigation}) {
  const {t} = useTranslation();
  const {workspace, me, can} = useWorkspace();
  const hasHolders = useRecords(({document}) =>
    document.some(({holder}) => holder),
  );
  const papers = usePaperCount();
  const rowFor = (screen, icon) => ({
    icon,
    title: t(`common.screens.${screen}`),
    onPress: () => navigation.navigate(screen),
  });

  return (
    <Screen
      title={t('common.screens.More')}
      overlap={
        <Card>
          <Row
            {...rowFor('Workspaces', 'briefcase-outline')}
            title={workspace.name}
            titleLines={1}
            detail={joined(t(`team.roles.${me.role}`), t('account.switch'))}
          />
        </Card>
      }>
      <Scroll>
        <Card>
          <Row {...rowFor('Companies', 'domain')} />
          {hasHolders && (
            <Row {...rowFor('Holders', 'card-account-details-outline')} />
          )}
          {can('manageDefaults') && (
            <Row {...rowFor('Categories', 'shape-outline')} />
          )}
          {can('seeTeam') && (
            <Row {...rowFor('Team', 'account-group-outline')} />
          )}
          <Row {...rowFor('Chat', 'message-outline')} badge={<UnreadTag />} />
          {can('seeReports') && <Row {...rowFor('Reports', 'chart-bar')} />}
          <Row {...rowFor('Links', 'link-variant')} />
        </Card>
        {can('seeTeam') && (
          <Card>
            <Row
              {...rowFor('Tray', 'tray-full')}
              badge={papers > 0 && <Tag tone="primary" title={papers} />}
            />
            <Row {...rowFor('Imports', 'table-arrow-left')} />
            <Row {...rowFor('Activity', 'history')} />
            <Row {...rowFor('Bin', 'trash-can-outline')} />
          </Card>
        )}
        <Card>
          <Row {...rowFor('Settings', 'cog-outline')} />
          <Row
            {...rowFor('Plan', 'crown-outline')}
            detail={t(`plan.names.${workspace.planId}`)}
          />
        </Card>
      </Scroll>
    </Screen>
  );
}
