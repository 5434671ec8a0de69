import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useFinder} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';

// These parts of an edit mean nothing to the person who made it.
const UNSPOKEN = [
  'id',
  'ids',
  'alreadyPaid',
  'noExpense',
  'previous',
  'previousOfLater',
  'threadId',
  'mentions',
  'fileKeys',
  'addFileKeys',
  'removeFileKeys',
  'pastPaid',
];

/** Gives a function that puts values into words, by field, for Facts. */
export function useFieldWords(recordId) {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useWorkspace();
  const find = useFinder();
  const yesOrNo = value => t(value ? 'common.yes' : 'common.no');
  // A record that has gone has taken its currency with it.
  const money = (amount, {currency = find(recordId)?.currency}) =>
    currency ? format.money(amount, currency) : amount;
  const day = value => format.day(value);
  const nameOrDeleted = id => nameOf(id) ?? t('common.deleted');
  const wording = {
    amount: money,
    cost: money,
    renewalCost: money,
    companyId: nameOrDeleted,
    branchId: nameOrDeleted,
    categoryId: nameOrDeleted,
    responsibleUid: format.person,
    documentId: id => find(id)?.title ?? t('documents.one'),
    issueDate: day,
    expiryDate: day,
    dueDate: day,
    paidAt: day,
    recurrenceEnd: day,
    reminderDays: days =>
      days.map(count => t('common.days', {count})).join(', '),
    recurrence: value => t(`expenses.recurrences.${value}`),
    status: value => t(`common.status.${value}`),
    receiptKey: () => t('files.count', {count: 1}),
    role: value => t(`team.roles.${value}`),
    notRenewing: yesOrNo,
    paidAutomatically: yesOrNo,
    noticeDays: count => t('common.days', {count}),
    noticeMonths: count => t('common.months', {count}),
    noticeDecision: value => t(`notice.decided.${value}`),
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
          (value !== null && (wording[field] ?? String)(value, values)) ||
            whenEmpty,
        ]),
    );
}
