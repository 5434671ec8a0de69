import {REPEATED_FIELDS} from '@foredue/domain/recurrence';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useAction} from '../../hooks/useAction';
import {useSave} from '../../hooks/useSave';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {about} from '../../sync/edits';

/** For values that were once saved for "only this one". */
export default function CarryForwardButton({expense}) {
  const {t} = useTranslation();
  const {canEdit} = useWorkspace();
  const sheets = useSheets();
  const save = useSave();
  const carry = useAction(async () => {
    const isSure = await sheets.confirm({
      title: t('expenses.carryForward'),
      text: t('expenses.carryForwardText'),
      confirm: t('common.apply'),
      color: 'primary',
    });
    return (
      isSure &&
      save({
        ...about(expense, 'change'),
        scope: 'future',
        body: pick(expense, REPEATED_FIELDS),
      })
    );
  });
  return (
    expense.recurrence !== 'none' &&
    canEdit(expense) && (
      <Button
        look="text"
        icon="calendar-arrow-right"
        title={t('expenses.carryForward')}
        onPress={carry.run}
      />
    )
  );
}
