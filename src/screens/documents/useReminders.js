import {fetchReminders} from '../../api/reminders';
import {useServerQuery} from '../../hooks/useServerQuery';

export const useReminders = id =>
  useServerQuery(['reminders', id], client => fetchReminders(client, id));

export const isComing = ({state, failureReason}) =>
  state === 'scheduled' && !failureReason;
