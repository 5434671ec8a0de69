import {codeRequest} from '@foredue/domain/schemas/auth';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../components/form/FormScreen';
import TextField, {AS_EMAIL} from '../../components/form/TextField';
import {FormControlContext} from '../../components/form/useField';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useServices} from '../../hooks/useServices';
import AuthLayout from './AuthLayout';
import LegalLinks from './LegalLinks';

export default function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const {session} = useServices();
  const form = useScreenForm({
    schema: codeRequest,
    defaultValues: {email: ''},
    async onSubmit({email}) {
      await session.requestCode(email);
      navigation.navigate('Code', {email});
    },
  });

  return (
    <AuthLayout title={t('account.signIn')} text={t('account.signInText')}>
      <FormControlContext value={form.control}>
        <TextField
          name="email"
          {...AS_EMAIL}
          autoComplete="email"
          onSubmitEditing={form.submit}
        />
      </FormControlContext>
      <SubmitButton form={form} title={t('account.sendCode')} />
      <LegalLinks />
    </AuthLayout>
  );
}
