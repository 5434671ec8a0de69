import {changesTo, pick, touches} from '@foredue/domain/changes';
import {RECURRENCES} from '@foredue/domain/recurrence';
import {expenseFields, withEndAfterDue} from '@foredue/domain/schemas/expenses';
import {
  CHOSEN_EXPENSE_STATUSES,
  withChosenStatus,
} from '@foredue/domain/status';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import CurrencyField from '../../components/form/CurrencyField';
import {
  FilingFields,
  ResponsibleField,
  useNewFiling,
} from '../../components/form/FilingFields';
import FormScreen from '../../components/form/FormScreen';
import {DayField, Select, SelectField} from '../../components/form/Pickers';
import TextField, {AS_AMOUNT} from '../../components/form/TextField';
import {useField} from '../../components/form/useField';
import {recordForm} from '../../components/RecordScreen';
import SideBySide from '../../components/SideBySide';
import {useSave} from '../../hooks/useSave';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing, creating} from '../../sync/edits';
import FileList from '../files/FileList';
import LinkedDocumentField from './LinkedDocumentField';
import {useSeriesScope} from './useSeriesScope';

const schema = withEndAfterDue(
  expenseFields.extend({receiptKey: z.string().nullable()}),
);

function RecurrenceFields({isInSeries}) {
  const {t} = useTranslation();
  const disabled = !useWorkspace().can('manageItems');
  const recurrence = useField('recurrence');
  const end = useField('recurrenceEnd');

  function change(value) {
    recurrence.onChange(value);
    end.onChange(value === 'none' ? null : end.value);
  }

  return (
    <>
      <Select
        {...recurrence}
        options={RECURRENCES.map(value => ({
          value,
          title: t(`expenses.recurrences.${value}`),
        }))}
        hint={isInSeries ? t('expenses.recurrenceHint') : undefined}
        disabled={disabled}
        onChange={change}
      />
      {recurrence.value !== 'none' && (
        <DayField
          name="recurrenceEnd"
          placeholder={t('expenses.noEnd')}
          disabled={disabled}
        />
      )}
    </>
  );
}

function ReceiptField() {
  const {t} = useTranslation();
  const {value, onChange, ...field} = useField('receiptKey');
  return (
    <FileList
      {...field}
      most={1}
      value={value ? [value] : []}
      onChange={([key = null]) => onChange(key)}
      addTitle={t('expenses.addReceipt')}
    />
  );
}

function ExpenseForm({expense, initialValues, navigation}) {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  const save = useSave();
  const askScope = useSeriesScope();
  const before = expense && withChosenStatus(expense);
  const isInSeries = Boolean(expense) && expense.recurrence !== 'none';
  const blank = {
    ...useNewFiling(),
    title: '',
    amount: '',
    dueDate: today,
    recurrence: 'none',
    recurrenceEnd: null,
    status: 'unpaid',
    documentId: null,
    receiptKey: null,
  };

  function scopeFor(changes) {
    if (!isInSeries || Object.keys(changes).length === 0) {
      return 'one';
    }
    return touches(changes, ['recurrence', 'recurrenceEnd'])
      ? 'future'
      : askScope(t('expenses.changeWhich'));
  }

  const adding = {
    onSubmit: values => save(creating('expense', values)),
    onSaved: id => navigation.replace('Expense', {id}),
  };
  const editing = {
    async onSubmit(values) {
      const scope = await scopeFor(changesTo(before, values));
      return scope && save(changing(before, values, scope));
    },
    onSaved: id => id && navigation.goBack(),
  };
  const form = useScreenForm({
    schema,
    defaultValues: pick(
      {...blank, ...initialValues, ...before},
      Object.keys(blank),
    ),
    ...(expense ? editing : adding),
  });

  return (
    <FormScreen
      form={form}
      title={t(expense ? 'expenses.edit' : 'expenses.add')}>
      <TextField name="title" />
      <SideBySide>
        <TextField name="amount" {...AS_AMOUNT} />
        <CurrencyField name="currency" />
      </SideBySide>
      <FilingFields kind="expense" />
      <DayField name="dueDate" />
      <RecurrenceFields isInSeries={isInSeries} />
      <SelectField
        name="status"
        options={CHOSEN_EXPENSE_STATUSES.map(value => ({
          value,
          title: t(`common.status.${value}`),
        }))}
      />
      <LinkedDocumentField />
      <ResponsibleField />
      <ReceiptField />
    </FormScreen>
  );
}

export default recordForm('expense', ExpenseForm);
