import {withChosenStatus} from '@foredue/domain/status';
import {useTranslation} from 'react-i18next';
import {showError} from '../../components/toasts';
import {useSave} from '../../hooks/useSave';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing} from '../../sync/edits';
import {isDoubleTap} from '../../utils/isDoubleTap';

/** The action that marks an expense paid, with Undo, or null if there is none. */
export function useMarkPaid(expense) {
  const {t} = useTranslation();
  const {today, canEdit} = useWorkspace();
  const save = useSave();

  function onPress() {
    if (isDoubleTap()) {
      return;
    }
    const before = withChosenStatus(expense);
    const paid = {status: 'paid', paidAt: today};
    const undo = () =>
      save(
        changing({...before, ...paid}, {status: before.status, paidAt: null}),
      ).catch(showError);
    save(
      changing(before, paid),
      t('expenses.markedPaid', {title: expense.title}),
      {
        title: t('common.undo'),
        onPress: undo,
      },
    ).catch(showError);
  }
  return expense.status !== 'paid' && canEdit(expense)
    ? {icon: 'check-circle-outline', title: t('expenses.markPaid'), onPress}
    : null;
}
