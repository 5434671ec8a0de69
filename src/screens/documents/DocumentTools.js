import {useNavigation} from '@react-navigation/native';
import {xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import {useKept, useServices} from '../../hooks/useServices';
import {PINNED} from '../../sync/fileKeeper';
import {UnreadTag} from '../chat';
import HistoryRow from '../history/HistoryRow';

export default function DocumentTools({document}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {keepFiles} = useServices();
  const {id, title, lastingId} = document;
  const [pinned = [], setPinned] = useKept(PINNED);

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
        detail={t('files.pinText')}
        value={pinned.includes(lastingId)}
        onChange={() => setPinned(xor(pinned, [lastingId])).then(keepFiles)}
      />
    </Card>
  );
}
