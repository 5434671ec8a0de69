import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {changeMember} from '../../api/members';
import {sendTestReminder} from '../../api/reminders';
import {fetchSelf} from '../../api/workspaces';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import Tag from '../../components/Tag';
import Sheet from '../../components/sheets/Sheet';
import {useAction} from '../../hooks/useAction';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import AlertsOffBanner from '../dashboard/AlertsOffBanner';
import {CHANNEL_ICONS, DELIVERY_TONES} from './channels';

function OutcomesSheet({outcomes, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('settings.testTitle')} onClose={onClose}>
      <Card>
        {outcomes.map(({channel, state, failureReason}) => (
          <Row
            key={channel}
            icon={CHANNEL_ICONS[channel]}
            title={t(`reminders.channels.${channel}`)}
            detail={failureReason && t(`reminders.failures.${failureReason}`)}
            end={
              <Tag
                tone={DELIVERY_TONES[state]}
                title={t(`reminders.states.${state}`)}
              />
            }
          />
        ))}
      </Card>
    </Sheet>
  );
}

const useServerHasWhatsApp = () =>
  useServerQuery(['self'], fetchSelf).data?.hasWhatsApp ?? true;

export default function ChannelSettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const write = useWrite();
  const {me} = useWorkspace();
  const hasWhatsApp = useServerHasWhatsApp();
  const change = useAction(channels => write(changeMember, me.uid, {channels}));
  const set = useAction(settings => write(changeMember, me.uid, settings));
  const switchFor = (name, icon) => (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}`)}
      detail={t(`settings.${name}Text`)}
      value={set.runningWith?.[name] ?? me[name]}
      onChange={isOn => set.run({[name]: isOn})}
    />
  );
  const test = useAction(async () => {
    const {items} = await write(sendTestReminder);
    sheets.open(OutcomesSheet, {outcomes: items});
  });
  const rowFor = channel => ({
    icon: CHANNEL_ICONS[channel],
    title: t(`reminders.channels.${channel}`),
  });
  const switched = [
    'inApp',
    'email',
    ...(hasWhatsApp && me.whatsappOptIn ? ['whatsapp'] : []),
  ];

  return (
    <Section title={t('settings.channels')}>
      <AlertsOffBanner />
      <Card>
        {switched.map(channel => (
          <SwitchRow
            key={channel}
            {...rowFor(channel)}
            value={change.runningWith?.[channel] ?? me.channels[channel]}
            onChange={isOn => change.run({[channel]: isOn})}
          />
        ))}
        {hasWhatsApp ? (
          <Row
            icon="phone-outline"
            title={t('common.fields.whatsapp')}
            detail={me.whatsapp ?? t('settings.noNumber')}
            onPress={() => navigation.navigate('WhatsApp')}
          />
        ) : (
          <Row {...rowFor('whatsapp')} detail={t('settings.noWhatsApp')} />
        )}
      </Card>
      <Card>
        {switchFor('paymentReminders', 'cash-clock')}
        {switchFor('summaryEmails', 'calendar-week-outline')}
      </Card>
      <Button
        look="outlined"
        icon="bell-ring-outline"
        title={t('settings.test')}
        isBusy={test.isRunning}
        onPress={test.run}
      />
    </Section>
  );
}
