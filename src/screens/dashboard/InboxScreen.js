import {useTranslation} from 'react-i18next';
import {markAllRead, markRead} from '../../api/reminders';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {useAction} from '../../hooks/useAction';
import {useInbox} from '../../hooks/useAlerts';
import {joined, useFormat} from '../../hooks/useFormat';
import {useIsOnline} from '../../hooks/useServices';
import {useWrite} from '../../hooks/useWrite';
import {openTarget} from '../../navigation/targets';

const ICONS = {
  reminder: 'bell-outline',
  test: 'bell-check-outline',
  summary: 'calendar-week-outline',
  mention: 'at',
  payment: 'cash-clock',
  renewed: 'autorenew',
  assigned: 'account-arrow-left-outline',
  handedOver: 'account-arrow-left-outline',
};

export default function InboxScreen({navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const write = useWrite();
  const inbox = useInbox();
  const readOne = useAction(id => write(markRead, id));
  const readAll = useAction(() => write(markAllRead));

  function open(entry) {
    if (!entry.read && isOnline) {
      readOne.run(entry.id);
    }
    openTarget(navigation, entry);
  }

  return (
    <Screen
      title={t('dashboard.inbox')}
      actions={[
        inbox.data?.some(entry => !entry.read) && {
          icon: 'check-all',
          label: t('dashboard.markAllRead'),
          onPress: readAll.run,
        },
      ]}>
      <List
        list={inbox}
        renderItem={({item}) => (
          <Card>
            <Row
              icon={ICONS[item.kind] ?? 'alert-outline'}
              title={item.text}
              titleLines={0}
              detail={joined(
                !item.read && t('dashboard.new'),
                format.instant(item.createdAt),
              )}
              color={item.read ? 'muted' : undefined}
              end={!item.read && <Icon name="circle" size={10} />}
              onPress={() => open(item)}
            />
          </Card>
        )}
        empty={{
          icon: 'bell-outline',
          title: t('dashboard.inboxEmpty'),
          text: t('dashboard.inboxEmptyText'),
          action: {
            title: t('dashboard.reminderSettings'),
            onPress: () => navigation.navigate('Settings'),
          },
        }}
      />
    </Screen>
  );
}
