import {dashboardFiguresIn, nextDueIn} from '@foredue/domain/figures';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {fetchAttention} from '../../api/reminders';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Figure from '../../components/Figure';
import Loaded from '../../components/Loaded';
import {ReadOnlyBanner} from '../../components/RecordBanners';
import RecordRow from '../../components/RecordRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import SideBySide from '../../components/SideBySide';
import {useAdding} from '../../hooks/useAdding';
import {useInbox} from '../../hooks/useAlerts';
import {useFormat} from '../../hooks/useFormat';
import {useFigures, useList} from '../../hooks/useRecords';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useNoCompanies} from '../companies/useNoCompanies';
import TrayBanner from '../tray/TrayBanner';
import AlertsOffBanner from './AlertsOffBanner';
import InvitationBanner from './InvitationBanner';
import Overview from './Overview';
import Starred from './Starred';
import UnsentElsewhereBanner from './UnsentElsewhereBanner';
import YearAhead from './YearAhead';
import {useAddMenu} from './useAddMenu';

function AttentionBanner({onPress}) {
  const {t} = useTranslation();
  const {data} = useServerQuery(['attentionCount'], client =>
    fetchAttention(client, {limit: 1}),
  );
  return (
    data?.total > 0 && (
      <Banner
        text={t('dashboard.attention', {count: data.total})}
        onPress={onPress}
      />
    )
  );
}

function NothingDue() {
  const {t} = useTranslation();
  const {companies} = useWorkspace();
  const noCompanies = useNoCompanies();
  const add = useAdding('document');
  const navigation = useNavigation();

  return (
    <View>
      {companies.length === 0 ? (
        <EmptyState {...noCompanies} />
      ) : (
        <EmptyState
          icon="calendar-check-outline"
          title={t('dashboard.nothingDue')}
          text={t('dashboard.nothingDueText')}
          action={add}
        />
      )}
      {add && (
        <Card>
          <Row
            icon="table-arrow-left"
            title={t('common.screens.Imports')}
            detail={t('imports.invitation')}
            onPress={() => navigation.navigate('Imports')}
          />
        </Card>
      )}
    </View>
  );
}

export default function DashboardScreen({navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {workspace, today, can} = useWorkspace();
  const figures = useFigures(dashboardFiguresIn);
  const due = useList(nextDueIn);
  const unread = useInbox().data?.filter(entry => !entry.read).length;

  return (
    <Screen
      title={workspace.name}
      subtitle={format.heading(today, 'weekday')}
      actions={[
        {
          icon: 'magnify',
          label: t('common.search'),
          onPress: () =>
            navigation.navigate('Documents', {
              filters: {},
              openedAt: Date.now(),
              isForSearch: true,
            }),
        },
        {
          icon: 'bell-outline',
          count: unread,
          label: unread
            ? t('dashboard.inboxUnread', {count: unread})
            : t('dashboard.inbox'),
          onPress: () => navigation.navigate('Inbox'),
        },
        useAddMenu(),
      ]}
      overlap={<Overview counts={figures?.counts} />}>
      <Scroll>
        <Loaded query={due}>
          {nextDue => (
            <>
              <TrayBanner />
              <InvitationBanner />
              <UnsentElsewhereBanner />
              <AlertsOffBanner />
              <ReadOnlyBanner />
              {can('seeTeam') && (
                <AttentionBanner
                  onPress={() => navigation.navigate('Attention')}
                />
              )}
              <Starred />
              {nextDue.length === 0 ? (
                <NothingDue />
              ) : (
                <Section
                  title={t('dashboard.nextDue')}
                  action={{
                    title: t('common.seeAll'),
                    onPress: () =>
                      navigation.navigate('Calendar', {view: 'agenda'}),
                  }}>
                  <Card>
                    {nextDue.map(record => (
                      <RecordRow key={record.id} record={record} />
                    ))}
                  </Card>
                </Section>
              )}
              <SideBySide>
                <Figure
                  label={t('dashboard.unpaid')}
                  total={figures?.unpaidThisMonth}
                  onPress={() =>
                    navigation.navigate('Expenses', {
                      day: today,
                      filters: {status: 'unpaid'},
                    })
                  }
                />
                <Figure
                  label={t('dashboard.renewals')}
                  total={figures?.renewalCost90Days}
                  onPress={() => navigation.navigate('Forecast')}
                />
              </SideBySide>
              <YearAhead />
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
