import {useTranslation} from 'react-i18next';
import {showError, showToast} from '../components/toasts';
import {about, deleting} from '../sync/edits';
import {useServices} from './useServices';

/** Gives `save(edit, message, action)`: saves through the outbox, and says so. */
export function useSave() {
  const {t} = useTranslation();
  const {outbox} = useServices();
  return async (edit, message = t('common.saved'), action) => {
    const {id, isWaiting} = await outbox.save(edit);
    showToast(isWaiting ? t('changes.savedHere') : message, action);
    return id;
  };
}

/** Gives `moveToBin(record, scope)`, whose toast offers Undo. */
export function useMoveToBin() {
  const {t} = useTranslation();
  const save = useSave();
  return (record, scope) =>
    save(deleting(record, scope), t('history.binned'), {
      title: t('common.undo'),
      onPress: () =>
        save(about(record, 'restore'), t('history.restored')).catch(showError),
    });
}
