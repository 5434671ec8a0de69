import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import RecordRow, {Amount, RowEnd} from '../../components/RecordRow';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {TOUCH_SIZE, space} from '../../styles/theme';
import {useMarkPaid} from './useMarkPaid';

/** An expense with its amount at the end, and under that what is to be done. */
function ExpenseRow({expense}) {
  const {t} = useTranslation();
  const format = useFormat();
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
        <Touchable
          label={`${markPaid.title}: ${title}, ${format.money(expense.amount, expense.currency)}`}
          style={styles.action}
          onPress={markPaid.onPress}>
          <Amount expense={expense} />
          <Text variant="tag" color="primary" maxFontSizeMultiplier={1.3}>
            {markPaid.title}
          </Text>
        </Touchable>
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
  action: {
    minHeight: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.s,
  },
});
