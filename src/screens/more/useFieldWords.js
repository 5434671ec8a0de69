import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useCurrentRecords} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';

// These parts of an edit mean nothing to the person who made it.
const UNSPOKEN = [
  'id',
  'previous',
  'threadId',
  'mentions',
  'fileKeys',
  'addFileKeys',
  'removeFileKeys',
  'pastPaid',
];

/** Gives a function that puts an edit's values into words, by field, for Facts. */
export function useFieldWords(edit) {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf, workspace} = useWorkspace();
  const records = useCurrentRecords();
  const yesOrNo = value => t(value ? 'common.yes' : 'common.no');
  const currency =
    edit.body?.currency ?? records.get(edit.id)?.currency ?? workspace.currency;
  const money = amount => format.money(amount, currency);
  const nameOrDeleted = id => nameOf(id) ?? t('common.deleted');
  const wording = {
    amount: money,
    cost: money,
    renewalCost: money,
    companyId: nameOrDeleted,
    branchId: nameOrDeleted,
    categoryId: nameOrDeleted,
    responsibleUid: format.person,
    documentId: id => records.get(id)?.title ?? t('documents.one'),
    issueDate: format.day,
    expiryDate: format.day,
    dueDate: format.day,
    paidAt: format.day,
    recurrenceEnd: format.day,
    reminderDays: days =>
      days.map(count => t('common.days', {count})).join(', '),
    recurrence: value => t(`expenses.recurrences.${value}`),
    status: value => t(`common.status.${value}`),
    receiptKey: () => t('files.count', {count: 1}),
    role: value => t(`team.roles.${value}`),
    notRenewing: yesOrNo,
    renewalStarted: yesOrNo,
  };

  return (values, whenEmpty) =>
    Object.fromEntries(
      Object.entries(values)
        .filter(
          ([field, value]) => !UNSPOKEN.includes(field) && value !== undefined,
        )
        .map(([field, value]) => [
          field,
          (value !== null && (wording[field] ?? String)(value)) || whenEmpty,
        ]),
    );
}
