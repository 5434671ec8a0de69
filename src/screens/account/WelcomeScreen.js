import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SideBySide from '../../components/SideBySide';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import AuthLayout from './AuthLayout';
import WaysIn from './WaysIn';
import {useDeleteAccount, useSignOut} from './useLeaving';

export default function WelcomeScreen() {
  const {t} = useTranslation();
  const {email} = useServices().person;
  const sheets = useSheets();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <AuthLayout
      title={t('account.welcome')}
      text={t('account.signedInAs', {email})}>
      <WaysIn />
      <SideBySide>
        <Button
          look="text"
          title={t('account.signOut')}
          onPress={signOut.run}
        />
        <Button
          look="text"
          color="muted"
          title={t('settings.account')}
          onPress={() =>
            sheets.menu({title: email}, [
              {
                icon: 'account-remove-outline',
                color: 'danger',
                title: t('account.delete'),
                onPress: deleteAccount.run,
              },
            ])
          }
        />
      </SideBySide>
    </AuthLayout>
  );
}
