import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import FormScreen from '../../components/form/FormScreen';
import ReminderDaysField from '../../components/form/ReminderDaysField';
import {useWorkspaceForm} from './useWorkspaceForm';

export default function ReminderDaysScreen() {
  const {t} = useTranslation();
  return (
    <FormScreen
      form={useWorkspaceForm(['defaultReminderDays'])}
      title={t('settings.defaultDays')}>
      <ReminderDaysField
        name="defaultReminderDays"
        label={t('common.fields.reminderDays')}
      />
      <Banner tone="primary" text={t('settings.defaultDaysText')} />
    </FormScreen>
  );
}
