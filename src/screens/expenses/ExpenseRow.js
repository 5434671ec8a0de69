import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import RecordRow, {Amount, RowEnd} from '../../components/RecordRow';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {space} from '../../styles/theme';
import {useMarkPaid} from './useMarkPaid';

/** An expense with its amount at the end, and under that what is to be done. */
function ExpenseRow({expense}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const markPaid = useMarkPaid(expense);
  const {status, paidAt, dueDate, paidAutomatically, title} = expense;
  const note =
    status === 'paid'
      ? t('expenses.paidOn', {date: format.shortDay(paidAt ?? dueDate)})
      : format.when(dueDate);

  return markPaid && !paidAutomatically ? (
    <RecordRow
      record={expense}
      note={note}
      end={null}
      action={
        <View style={styles.end}>
          <Pressable
            aria-hidden
            onPress={() => navigation.push('Expense', {id: expense.id})}>
            <Amount expense={expense} />
          </Pressable>
          <Touchable
            label={`${markPaid.title}: ${title}, ${format.money(expense.amount, expense.currency)}`}
            style={styles.action}
            onPress={markPaid.onPress}>
            <Text variant="tag" color="primary" maxFontSizeMultiplier={1.3}>
              {markPaid.title}
            </Text>
          </Touchable>
        </View>
      }
    />
  ) : (
    <RecordRow
      record={expense}
      note={note}
      end={
        <RowEnd>
          <Amount expense={expense} />
          {paidAutomatically && (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.1}>
              {t('common.fields.paidAutomatically')}
            </Text>
          )}
        </RowEnd>
      }
    />
  );
}

export const renderExpenseRow = expense => <ExpenseRow expense={expense} />;

const styles = StyleSheet.create({
  end: {alignItems: 'flex-end', paddingTop: 10, paddingHorizontal: space.s},
  action: {paddingTop: 2, paddingBottom: space.gap, paddingStart: space.s},
});
