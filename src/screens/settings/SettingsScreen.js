import {useTranslation} from 'react-i18next';
import {changeMember} from '../../api/members';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import {useAction} from '../../hooks/useAction';
import {joined} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {LANGUAGE_NAMES} from '../../locales';
import LegalLinks from '../account/LegalLinks';
import {timeZoneOption} from '../account/WorkspaceFields';
import {
  useDeleteAccount,
  useSignOut,
  useSignOutEverywhere,
} from '../account/useLeaving';
import {useRemoval} from '../team/useRemoval';
import ChannelSettings from './ChannelSettings';
import ExportRow from './ExportRow';
import RoomForFilesRow from './RoomForFilesRow';

function LanguageRow() {
  const {t, i18n} = useTranslation();
  const {me} = useWorkspace();
  const write = useWrite();
  const sheets = useSheets();
  const choose = useAction(async () => {
    const language = await sheets.choose({
      title: t('settings.language'),
      options: Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({
        value,
        title,
      })),
      chosen: i18n.language,
    });
    return language && write(changeMember, me.uid, {language});
  });
  return (
    <Row
      icon="translate"
      title={t('settings.language')}
      detail={LANGUAGE_NAMES[i18n.language]}
      onPress={choose.run}
    />
  );
}

function LeaveRow() {
  const {t} = useTranslation();
  const {me, workspace} = useWorkspace();
  const remove = useRemoval();
  const leave = useAction(() =>
    remove(me, {
      title: t('settings.leaveNamed', {name: workspace.name}),
      text: t('settings.leaveText'),
      confirm: t('settings.leave'),
    }),
  );
  return (
    <Row
      icon="exit-run"
      color="danger"
      title={t('settings.leave')}
      onPress={leave.run}
    />
  );
}

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {me, workspace, can} = useWorkspace();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const deleteAccount = useDeleteAccount();
  const opens = (screen, isAllowed = true) =>
    isAllowed && {onPress: () => navigation.navigate(screen)};
  const days = workspace.defaultReminderDays.map(count =>
    t('common.days', {count}),
  );

  return (
    <Screen title={t('common.screens.Settings')}>
      <Scroll>
        <Card>
          <Row
            icon="account-outline"
            title={me.displayName}
            detail={me.email}
            {...opens('Name')}
          />
          <LanguageRow />
          <RoomForFilesRow />
        </Card>
        <ChannelSettings />
        <Section title={t('settings.workspace')}>
          <Card>
            <Row
              icon="briefcase-outline"
              title={workspace.name}
              detail={joined(
                workspace.currency,
                timeZoneOption(workspace.timeZone).title,
              )}
              {...opens('WorkspaceForm', can('manageWorkspace'))}
            />
            <Row
              icon="calendar-clock-outline"
              title={t('settings.defaultDays')}
              detail={joined(...days) || t('common.none')}
              {...opens('ReminderDays', can('manageDefaults'))}
            />
            {can('manageWorkspace') && (
              <ExportRow title={t('settings.export')} />
            )}
          </Card>
        </Section>
        <Section title={t('settings.account')}>
          <Card>
            <Row
              icon="logout"
              title={t('account.signOut')}
              onPress={signOut.run}
            />
            <Row
              icon="cellphone-remove"
              title={t('account.signOutEverywhere')}
              onPress={signOutEverywhere.run}
            />
            <LeaveRow />
            {can('manageWorkspace') && (
              <Row
                icon="briefcase-remove-outline"
                color="danger"
                title={t('settings.deleteWorkspace')}
                {...opens('DeleteWorkspace')}
              />
            )}
            <Row
              icon="account-remove-outline"
              color="danger"
              title={t('account.delete')}
              onPress={deleteAccount.run}
            />
          </Card>
        </Section>
        <LegalLinks />
      </Scroll>
    </Screen>
  );
}
