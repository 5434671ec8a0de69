import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import AuthLayout from './AuthLayout';

/** Says why a workspace or a sign-in has gone, and what became of unsent changes. */
export default function Farewell({reason, workspaceName, unsent, onClose}) {
  const {t} = useTranslation();
  return (
    <AuthLayout
      title={t(`account.farewell.${reason}.title`, {
        name: workspaceName ?? t('account.thatWorkspace'),
      })}
      text={t(`account.farewell.${reason}.text`)}>
      {unsent.length > 0 && (
        <Banner
          text={t(`account.farewell.${reason}.unsent`, {
            count: unsent.length,
            titles: uniq(unsent.map(({title}) => title)).join(', '),
          })}
        />
      )}
      <Button title={t('account.continue')} onPress={onClose} />
    </AuthLayout>
  );
}
