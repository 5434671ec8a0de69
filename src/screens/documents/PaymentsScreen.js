import {expensesIn} from '@foredue/domain/lists';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import Screen from '../../components/Screen';
import {useAdding} from '../../hooks/useAdding';
import {useFinder, useList} from '../../hooks/useRecords';
import {renderExpenseRow} from '../expenses/ExpenseRow';

/** The expenses that are linked to a document. */
export default function PaymentsScreen({route: {params}}) {
  const {t} = useTranslation();
  const document = useFinder()(params.id) ?? {};
  const add = useAdding('expense', {
    ...pick(document, [
      'title',
      'companyId',
      'branchId',
      'responsibleUid',
      'currency',
    ]),
    documentId: params.id,
  });
  return (
    <Screen
      title={t('documents.payments')}
      subtitle={params.title}
      actions={[add && {...add, label: add.title}]}>
      <GroupedList
        list={useList(expensesIn, {documentId: params.id})}
        renderRow={renderExpenseRow}
        empty={{
          icon: 'cash-multiple',
          title: t('documents.noPayments'),
          text: t('documents.noPaymentsText'),
          action: add,
        }}
      />
    </Screen>
  );
}
