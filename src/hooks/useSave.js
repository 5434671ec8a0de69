import {useTranslation} from 'react-i18next';
import {showToast} from '../components/toasts';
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
