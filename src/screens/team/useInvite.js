import {useTranslation} from 'react-i18next';
import {invite} from '../../api/members';
import {showToast} from '../../components/toasts';
import {useWrite} from '../../hooks/useWrite';

export function useInvite() {
  const {t} = useTranslation();
  const write = useWrite();
  return async values => {
    const {email, emailSent} = await write(invite, values);
    showToast(
      t(emailSent ? 'team.invited' : 'team.invitedWithoutEmail', {email}),
    );
  };
}
