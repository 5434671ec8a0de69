import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import {StatusTag} from '../../components/Tag';
import {useAction} from '../../hooks/useAction';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing} from '../../sync/edits';
import {isComing, useReminders} from './useReminders';

function useExpiryText({expiryDate}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = useWorkspace();
  if (!expiryDate) {
    return t('documents.doesNotExpire');
  }
  const date = [
    format.day(expiryDate),
    format.distance(expiryDate)?.toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
  return t(expiryDate < today ? 'documents.expired' : 'documents.expires', {
    date,
  });
}

function useNextReminderText({id, expiryDate, notRenewing, isWaiting}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data} = useReminders(id);
  if (notRenewing) {
    return t('documents.notRenewingText');
  }
  if (!data || !expiryDate || isWaiting) {
    return null;
  }
  const coming = data.items.filter(isComing);
  if (coming.length === 0) {
    return t('reminders.noneComing');
  }
  const [{fireDate}] = coming;
  const channels = new Set(
    coming
      .filter(each => each.fireDate === fireDate)
      .map(each => t(`reminders.by.${each.channel}`)),
  );
  return t('reminders.next', {
    date: format.day(fireDate),
    channels: [...channels].join(t('common.and')),
  });
}

export default function ExpiryCard({document}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {outbox} = useServices();
  const {canEdit} = useWorkspace();
  const setStarted = useAction(renewalStarted =>
    outbox.save(changing(document, {renewalStarted})),
  );
  const {id, title, status, renewalStartedAt, renewalStartedBy} = document;
  const started = {
    title: t('documents.renewalStarted'),
    detail: renewalStartedAt
      ? `${format.person(renewalStartedBy)}, ${format.instant(renewalStartedAt)}`
      : t('documents.renewalStartedHint'),
  };
  const isOpen = Boolean(document.expiryDate) && status !== 'archived';

  return (
    <Card>
      <Row
        title={useExpiryText(document)}
        detail={useNextReminderText(document)}
        end={<StatusTag status={status} />}
        onPress={() => navigation.navigate('Reminders', {id, title})}
      />
      {isOpen && canEdit(document) && (
        <SwitchRow
          {...started}
          value={Boolean(renewalStartedAt)}
          onChange={setStarted.run}
        />
      )}
      {isOpen && !canEdit(document) && Boolean(renewalStartedAt) && (
        <Row {...started} />
      )}
    </Card>
  );
}
