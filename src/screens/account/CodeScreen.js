import {codeAnswer} from '@foredue/domain/schemas/auth';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {SubmitButton} from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {FormControlContext} from '../../components/form/useField';
import SideBySide from '../../components/SideBySide';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useServices} from '../../hooks/useServices';
import AuthLayout from './AuthLayout';

export default function CodeScreen({navigation, route}) {
  const {t} = useTranslation();
  const {session} = useServices();
  const {email} = route.params;
  const form = useScreenForm({
    schema: codeAnswer,
    defaultValues: {email, code: ''},
    onSubmit: session.signIn,
  });
  const resend = useAction(async () => {
    await session.requestCode(email);
    showToast(t('account.codeSentAgain'));
  });

  return (
    <AuthLayout
      title={t('account.checkEmail')}
      text={t('account.codeText', {email})}>
      <FormControlContext value={form.control}>
        <TextField
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={form.submit}
        />
      </FormControlContext>
      <SubmitButton form={form} title={t('account.continue')} />
      <SideBySide>
        <Button
          look="text"
          title={t('account.otherEmail')}
          onPress={() => navigation.goBack()}
        />
        <Button
          look="text"
          title={t('account.resend')}
          isBusy={resend.isRunning}
          onPress={resend.run}
        />
      </SideBySide>
    </AuthLayout>
  );
}
