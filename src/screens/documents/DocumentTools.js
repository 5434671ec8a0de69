import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {UnreadTag} from '../chat';
import HistoryRow from '../history/HistoryRow';

export default function DocumentTools({document}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {downloads} = useServices();
  const {id, title, lastingId} = document;
  const isPinned = useStore(downloads.store, state =>
    state.pinnedIds.includes(lastingId),
  );
  const setPinned = useAction(pin =>
    pin ? downloads.pin(document) : downloads.unpin(document),
  );

  return (
    <Card>
      <Row
        icon="bell-outline"
        title={t('reminders.title')}
        detail={t('reminders.invitation')}
        onPress={() => navigation.navigate('Reminders', {id, title})}
      />
      <Row
        icon="message-outline"
        title={t('documents.thread')}
        detail={t('documents.threadText')}
        badge={<UnreadTag threadId={lastingId} />}
        onPress={() => navigation.navigate('Thread', {threadId: lastingId})}
      />
      <HistoryRow record={document} />
      <SwitchRow
        icon="cellphone-arrow-down"
        title={t('files.pin')}
        detail={t(setPinned.isRunning ? 'files.pinning' : 'files.pinText')}
        value={isPinned}
        disabled={setPinned.isRunning}
        onChange={setPinned.run}
      />
    </Card>
  );
}
