import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {useInvitations} from '../account/useInvitations';

export default function InvitationBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: [first] = []} = useInvitations();
  return (
    first && (
      <Banner
        tone="primary"
        icon="email-outline"
        text={t('account.invitedTo', {name: first.workspaceName})}
        onPress={() => navigation.navigate('Invitations')}
      />
    )
  );
}
