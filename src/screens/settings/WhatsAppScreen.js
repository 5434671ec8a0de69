import {ownSettings, withNumberForOptIn} from '@foredue/domain/schemas/members';
import {useTranslation} from 'react-i18next';
import {changeMember} from '../../api/members';
import Card from '../../components/Card';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {useField} from '../../components/form/useField';
import SwitchRow from '../../components/SwitchRow';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';

const schema = withNumberForOptIn(ownSettings);

function OptInField() {
  const {t} = useTranslation();
  const {label, value, onChange} = useField('whatsappOptIn');
  return (
    <Card>
      <SwitchRow
        title={label}
        detail={t('settings.optInText')}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

export default function WhatsAppScreen() {
  const {t} = useTranslation();
  const {uid, whatsapp, whatsappOptIn} = useWorkspace().me;
  const form = useWriteForm(
    schema,
    {whatsapp, whatsappOptIn},
    (client, changes) =>
      changeMember(client, uid, {
        ...changes,
        channels: {whatsapp: changes.whatsappOptIn},
      }),
  );
  return (
    <FormScreen form={form} title={t('reminders.channels.whatsapp')}>
      <TextField
        name="whatsapp"
        hint={t('settings.numberHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <OptInField />
    </FormScreen>
  );
}
