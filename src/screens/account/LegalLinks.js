import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import Button from '../../components/Button';
import SideBySide from '../../components/SideBySide';
import {showToast} from '../../components/toasts';
import {useDevice} from '../../hooks/useServices';

export default function LegalLinks() {
  const {t} = useTranslation();
  const {serverUrl} = useDevice();
  const linkTo = (path, title) => (
    <Button
      look="text"
      color="muted"
      role="link"
      title={title}
      onPress={() =>
        Linking.openURL(serverUrl + path).catch(() =>
          showToast(t('files.noApp')),
        )
      }
    />
  );

  return (
    <SideBySide>
      {linkTo('/privacy', t('account.privacy'))}
      {linkTo('/delete-account', t('account.deletionPage'))}
    </SideBySide>
  );
}
