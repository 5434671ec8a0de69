import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import {joined, useFormat} from '../../hooks/useFormat';
import {CHANNEL_ICONS, DELIVERY_TONES} from '../settings/channels';
import {isComing, useReminders} from './useReminders';

const distinct = values => [...new Set(values)];

function ComingDay({reminders}) {
  const {t} = useTranslation();
  const format = useFormat();
  const lines = distinct(reminders.map(({kind}) => kind)).map(kind => {
    const ofKind = reminders.filter(each => each.kind === kind);
    return t(`reminders.coming.${kind}`, {
      names: distinct(ofKind.map(each => each.recipientName)).join(', '),
      channels: distinct(
        ofKind.map(each => t(`reminders.by.${each.channel}`)),
      ).join(t('common.and')),
    });
  });
  return (
    <Row
      icon="clock-outline"
      title={format.day(reminders[0].fireDate, 'long')}
      detail={lines.join('\n')}
    />
  );
}

function Delivery({reminder}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {kind, channel, recipientName, fireDate, sentAt, failureReason} =
    reminder;
  const state = reminder.state === 'scheduled' ? 'retrying' : reminder.state;
  return (
    <Row
      icon={CHANNEL_ICONS[channel]}
      title={joined(
        recipientName || t('common.formerMember'),
        t(`reminders.channels.${channel}`),
      )}
      detail={joined(
        t(`reminders.kinds.${kind}`),
        sentAt ? format.instant(sentAt) : format.day(fireDate),
        state === 'sent' && channel === 'email' && t('reminders.accepted'),
        failureReason && t(`reminders.failures.${failureReason}`),
      )}
      end={
        <Tag
          tone={DELIVERY_TONES[state]}
          title={t(`reminders.states.${state}`)}
        />
      }
    />
  );
}

function ReminderLists({reminders}) {
  const {t} = useTranslation();
  const coming = reminders.filter(isComing);
  const past = reminders
    .filter(each => !isComing(each) && each.state !== 'cancelled')
    .reverse();
  if (coming.length + past.length === 0) {
    return (
      <EmptyState
        icon="bell-off-outline"
        title={t('reminders.none')}
        text={t(
          reminders.length > 0
            ? 'reminders.cancelledText'
            : 'reminders.noneText',
        )}
      />
    );
  }
  return (
    <>
      {past.length > 0 && (
        <Section title={t('reminders.past')}>
          <Card>
            {past.map(reminder => (
              <Delivery key={reminder.id} reminder={reminder} />
            ))}
          </Card>
        </Section>
      )}
      {coming.length > 0 && (
        <Section title={t('reminders.comingTitle')}>
          <Card>
            {distinct(coming.map(({fireDate}) => fireDate)).map(day => (
              <ComingDay
                key={day}
                reminders={coming.filter(({fireDate}) => fireDate === day)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export default function RemindersScreen({route: {params}}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('reminders.title')} subtitle={params.title}>
      <Scroll>
        <Loaded query={useReminders(params.id)}>
          {({items, escalations}) => (
            <ReminderLists
              reminders={[...items, ...escalations].sort((one, other) =>
                one.fireDate.localeCompare(other.fireDate),
              )}
            />
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
