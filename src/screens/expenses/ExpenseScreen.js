import {latestVersionOf} from '@foredue/domain/records';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import RecordBanners from '../../components/RecordBanners';
import RecordRow from '../../components/RecordRow';
import {recordScreen} from '../../components/RecordScreen';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import {StatusTag} from '../../components/Tag';
import Text from '../../components/Text';
import {useAction} from '../../hooks/useAction';
import {joined, useFormat} from '../../hooks/useFormat';
import {useFinder} from '../../hooks/useRecords';
import {useMoveToBin} from '../../hooks/useSave';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import RecordFiles from '../files/RecordFiles';
import HistoryRow from '../history/HistoryRow';
import CarryForwardButton from './CarryForwardButton';
import {useMarkPaid} from './useMarkPaid';
import {useSeriesQuestions} from './useSeriesQuestions';

function useDelete(expense, navigation) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {askScope} = useSeriesQuestions();
  const moveToBin = useMoveToBin();
  const title = t('common.deleteNamed', {name: expense.title});

  return useAction(async () => {
    const scope =
      expense.recurrence === 'none'
        ? (await sheets.confirm({title, confirm: t('common.delete')})) && 'one'
        : await askScope(title, expense);
    if (scope) {
      navigation.goBack();
      await moveToBin(expense, scope);
    }
  });
}

function Expense({expense, navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can, canEdit, nameOf, isAlone} = useWorkspace();
  const markPaid = useMarkPaid(expense);
  const remove = useDelete(expense, navigation);
  const document = latestVersionOf(useFinder(), expense.documentId);
  const {id, dueDate, paidAt, recurrenceEnd, receiptKey} = expense;

  return (
    <Screen
      title={t('expenses.one')}
      actions={[
        canEdit(expense) && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('ExpenseForm', {id}),
        },
        can('manageItems') && {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          onPress: remove.run,
        },
      ]}
      footer={markPaid && <Button {...markPaid} />}>
      <Scroll>
        <RecordBanners record={expense} />
        <Card isPadded style={styles.summary}>
          <Text variant="strong">{expense.title}</Text>
          <Text variant="figure">
            {format.money(expense.amount, expense.currency)}
          </Text>
          <StatusTag status={expense.status} />
        </Card>
        <Facts
          facts={{
            dueDate: joined(
              format.day(dueDate),
              !paidAt && format.distance(dueDate),
            ),
            paidAt: paidAt && format.day(paidAt),
            paidAutomatically: expense.paidAutomatically && t('common.yes'),
            recurrence: t(`expenses.recurrences.${expense.recurrence}`),
            recurrenceEnd: recurrenceEnd && format.day(recurrenceEnd),
            categoryId: nameOf(expense.categoryId),
            companyId: format.place(expense),
            responsibleUid: !isAlone && format.responsible(expense),
            notes: expense.notes,
          }}
        />
        <CarryForwardButton expense={expense} />
        {document && (
          <Section title={t('common.fields.documentId')}>
            <Card>
              <RecordRow record={document} />
            </Card>
          </Section>
        )}
        {Boolean(receiptKey) && (
          <Section title={t('common.fields.receiptKey')}>
            <RecordFiles record={expense} fileKeys={[receiptKey]} />
          </Section>
        )}
        <Card>
          <HistoryRow record={expense} />
        </Card>
      </Scroll>
    </Screen>
  );
}

export default recordScreen('expense', Expense);

const styles = StyleSheet.create({summary: {alignItems: 'center'}});
