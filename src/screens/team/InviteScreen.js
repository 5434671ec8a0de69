import {rolesManagedBy} from '@foredue/domain/permissions';
import {invitation} from '@foredue/domain/schemas/members';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/form/FormScreen';
import {SelectField} from '../../components/form/Pickers';
import TextField, {AS_EMAIL} from '../../components/form/TextField';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useWorkspace} from '../../hooks/useWorkspace';
import {roleOptions} from './roleOptions';
import {useInvite} from './useInvite';

export default function InviteScreen({navigation}) {
  const {t} = useTranslation();
  const {me} = useWorkspace();
  const invite = useInvite();
  const form = useScreenForm({
    schema: invitation,
    defaultValues: {email: '', displayName: '', role: 'member'},
    onSubmit: invite,
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen
      form={form}
      title={t('team.invite')}
      submit={{title: t('team.sendInvitation')}}>
      <TextField name="email" {...AS_EMAIL} hint={t('team.emailHint')} />
      <TextField name="displayName" label={t('team.theirName')} />
      <SelectField name="role" options={roleOptions(t, rolesManagedBy(me))} />
    </FormScreen>
  );
}
