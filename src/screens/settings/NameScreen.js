import {ownSettings} from '@foredue/domain/schemas/members';
import {useTranslation} from 'react-i18next';
import {changeMember} from '../../api/members';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';

export default function NameScreen() {
  const {t} = useTranslation();
  const {uid, displayName} = useWorkspace().me;
  const form = useWriteForm(ownSettings, {displayName}, (client, values) =>
    changeMember(client, uid, values),
  );
  return (
    <FormScreen form={form} title={t('settings.profile')}>
      <TextField
        name="displayName"
        hint={t('settings.nameHint')}
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
