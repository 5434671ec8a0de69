import {expensesIn} from '@foredue/domain/lists';
import {isOwed} from '@foredue/domain/status';
import {useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {useFormat} from '../../hooks/useFormat';
import {useList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {UnreadTag} from '../chat';
import HistoryRow from '../history/HistoryRow';
import {useLinks} from '../links/useLinks';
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
  const {isAlone} = useWorkspace();
  const {id, title, lastingId} = document;
  const {data: links = []} = useLinks(id);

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
        detail={t(
          isAlone ? 'documents.threadTextAlone' : 'documents.threadText',
        )}
        badge={<UnreadTag threadId={lastingId} />}
        onPress={() => navigation.navigate('Thread', {threadId: lastingId})}
      />
      <HistoryRow record={document} />
      {links.length > 0 && (
        <Row
          icon="link-variant"
          title={t('common.screens.Links')}
          detail={t('files.liveLinks', {count: links.length})}
          onPress={() => navigation.navigate('Links', {id, title})}
        />
      )}
    </Card>
  );
}
