import {expensesIn} from '@foredue/domain/lists';
import {isOwed} from '@foredue/domain/status';
import {useNavigation} from '@react-navigation/native';
import {uniq, xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import {useFormat} from '../../hooks/useFormat';
import {useList} from '../../hooks/useRecords';
import {useKept, useServices} from '../../hooks/useServices';
import {PINNED} from '../../sync/fileKeeper';
import {UnreadTag} from '../chat';
import HistoryRow from '../history/HistoryRow';
import {isComing, useReminders} from './useReminders';

function useNextReminderText({id, isWaiting}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data} = useReminders(id);
  if (!data || isWaiting) {
    return t('reminders.invitation');
  }
  const coming = data.items.filter(isComing);
  if (coming.length === 0) {
    return t('reminders.noneComing');
  }
  const [{fireDate}] = coming;
  const channels = uniq(
    coming
      .filter(each => each.fireDate === fireDate)
      .map(each => t(`reminders.by.${each.channel}`)),
  );
  return t('reminders.next', {
    date: format.day(fireDate),
    channels: channels.join(t('common.and')),
  });
}

function PaymentsRow({document: {id, title}}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {data: payments = []} = useList(expensesIn, {documentId: id});
  const next = payments.find(isOwed);
  return (
    <Row
      icon="cash-multiple"
      title={t('documents.payments')}
      detail={
        next
          ? t('documents.nextPayment', {
              amount: format.money(next.amount, next.currency),
              date: format.day(next.dueDate),
            })
          : t(
              payments.length > 0
                ? 'documents.nothingToPay'
                : 'documents.noPayments',
            )
      }
      onPress={() => navigation.navigate('Payments', {id, title})}
    />
  );
}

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
        detail={useNextReminderText(document)}
        onPress={() => navigation.navigate('Reminders', {id, title})}
      />
      <PaymentsRow document={document} />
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
