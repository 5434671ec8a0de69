import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';

/** Gives `confirm(values)`, which asks first if their expiry has already passed. */
export function useConfirmPastExpiry() {
  const {t} = useTranslation();
  const format = useFormat();
  const sheets = useSheets();
  const {today} = useWorkspace();
  return async ({expiryDate, autoRenewMonths}) =>
    !expiryDate ||
    expiryDate >= today ||
    sheets.confirm({
      title: t('documents.past.title', {date: format.day(expiryDate, 'long')}),
      text: t(
        autoRenewMonths ? 'documents.past.catchesUp' : 'documents.past.text',
      ),
      confirm: t(autoRenewMonths ? 'common.save' : 'documents.past.confirm'),
      cancel: t('common.discard.cancel'),
      color: 'primary',
    });
}
