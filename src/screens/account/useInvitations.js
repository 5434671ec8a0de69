import {fetchInvitations} from '../../api/members';
import {useServerQuery} from '../../hooks/useServerQuery';

export const useInvitations = () =>
  useServerQuery(['invitations'], fetchInvitations);
