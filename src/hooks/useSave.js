import {useTranslation} from 'react-i18next';
import {showError, showToast} from '../components/toasts';
import {deleting, restoring} from '../sync/edits';
import {unpaidAfter} from '../sync/seriesEffects';
import {useRecords} from './useRecords';
import {useServices} from './useServices';

/**
 * Gives `save(edit, message, action)`: saves through the outbox, and says so.
 * It can take the place of a refused edit, which it is `redoing`.
 */
export function useSave(redoing) {
  const {t} = useTranslation();
  const {outbox} = useServices();
  return async (edit, message = t('common.saved'), action) => {
    const {id, isWaiting, filesLeft: count} = await outbox.save(edit, redoing);
    const sent = count > 0 ? t('changes.savedButUploading', {count}) : message;
    showToast(isWaiting ? t('changes.savedHere') : sent, action);
    return id;
  };
}

/** Gives `moveToBin(record, scope)`, whose toast offers Undo. */
export function useMoveToBin() {
  const {t} = useTranslation();
  const expenses = useRecords(records => records.expense);
  const save = useSave();
  return (record, scope) => {
    const firstGoing =
      scope === 'future' && record.status === 'paid'
        ? unpaidAfter(record, expenses)[0]
        : record;
    const deletion = deleting(record, scope, firstGoing?.id);
    return save(
      deletion,
      t('history.binned'),
      firstGoing && {
        title: t('common.undo'),
        onPress: () =>
          save(restoring(deletion), t('history.restored')).catch(showError),
      },
    );
  };
}
