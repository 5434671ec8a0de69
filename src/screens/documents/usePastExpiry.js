import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';

/** Gives `confirm(expiryDate)`, which asks first if that day has already passed. */
export function useConfirmPastExpiry() {
  const {t} = useTranslation();
  const format = useFormat();
  const sheets = useSheets();
  const {today} = useWorkspace();
  return async expiryDate =>
    !expiryDate ||
    expiryDate >= today ||
    sheets.confirm({
      title: t('documents.past.title', {date: format.day(expiryDate, 'long')}),
      text: t('documents.past.text'),
      confirm: t('documents.past.confirm'),
      cancel: t('common.discard.cancel'),
      color: 'primary',
    });
}
