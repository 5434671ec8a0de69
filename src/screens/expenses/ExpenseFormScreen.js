import {changesTo, touches} from '@foredue/domain/changes';
import {
  RECURRENCES,
  REPEATED_FIELDS,
  SCHEDULE_FIELDS,
} from '@foredue/domain/recurrence';
import {expenseFields, withEndAfterDue} from '@foredue/domain/schemas/expenses';
import {
  CHOSEN_EXPENSE_STATUSES,
  withChosenStatus,
} from '@foredue/domain/status';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import Card from '../../components/Card';
import {recordForm} from '../../components/RecordScreen';
import SideBySide from '../../components/SideBySide';
import SwitchRow from '../../components/SwitchRow';
import CurrencyField from '../../components/form/CurrencyField';
import {
  FilingFields,
  ResponsibleField,
  useNewFiling,
} from '../../components/form/FilingFields';
import FormScreen from '../../components/form/FormScreen';
import {DayField, DayPicker, Select} from '../../components/form/Pickers';
import TextField, {AS_AMOUNT} from '../../components/form/TextField';
import {useField} from '../../components/form/useField';
import {useSave} from '../../hooks/useSave';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing, creating} from '../../sync/edits';
import FileList from '../files/FileList';
import ScanButton from '../scan/ScanButton';
import {EXPENSE_READINGS} from '../scan/readings';
import LinkedDocumentField from './LinkedDocumentField';
import {useSeriesQuestions} from './useSeriesQuestions';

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

function StatusFields() {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  const status = useField('status');
  const paidAt = useField('paidAt');
  const automatic = useField('paidAutomatically');

  function change(value) {
    status.onChange(value);
    paidAt.onChange(value === 'paid' ? (paidAt.value ?? today) : null);
  }

  return (
    <>
      <Select
        {...status}
        options={CHOSEN_EXPENSE_STATUSES.map(value => ({
          value,
          title: t(`common.status.${value}`),
        }))}
        onChange={change}
      />
      {status.value === 'paid' && <DayPicker {...paidAt} />}
      <Card>
        <SwitchRow
          title={automatic.label}
          detail={t('expenses.automaticHint')}
          value={automatic.value}
          onChange={automatic.onChange}
        />
      </Card>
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

function ExpenseForm({expense, initialValues, redoing, navigation}) {
  const {t} = useTranslation();
  const {today, isAlone} = useWorkspace();
  const save = useSave(redoing);
  const {askScope, askAboutPast} = useSeriesQuestions();
  const before = expense && withChosenStatus(expense);
  const isInSeries = Boolean(expense) && expense.recurrence !== 'none';
  const [filing, rememberFiling] = useNewFiling('expense', initialValues);
  const blank = {
    ...filing,
    title: '',
    amount: '',
    dueDate: today,
    recurrence: 'none',
    recurrenceEnd: null,
    status: 'unpaid',
    paidAt: null,
    paidAutomatically: false,
    documentId: null,
    notes: '',
    receiptKey: null,
  };

  function scopeFor(changes) {
    if (isInSeries && touches(changes, SCHEDULE_FIELDS)) {
      return 'future';
    }
    const couldCarry =
      touches(changes, [...REPEATED_FIELDS, 'dueDate']) ||
      (changes.status && changes.status !== 'paid');
    return isInSeries && couldCarry
      ? askScope(t('expenses.changeWhich'), before)
      : 'one';
  }

  async function editOf(values) {
    const changes = changesTo(before, values);
    const scope = await scopeFor(changes);
    const edit = changing(before, values, scope);
    // Left unsaid, the server would have the responsible member follow the link.
    const said =
      touches(changes, ['documentId']) && pick(values, ['responsibleUid']);
    return scope && {...edit, body: {...edit.body, ...said}};
  }

  async function onSubmit(values) {
    const edit = expense
      ? await editOf(values)
      : creating('expense', {...values, id: redoing?.body.id});
    rememberFiling(expense ? {} : values);
    const past = edit && (await askAboutPast(before, values));
    return past && save({...edit, body: {...edit.body, ...past}});
  }

  const form = useScreenForm({
    schema,
    defaultValues: pick(
      {...blank, ...before, ...initialValues},
      Object.keys(blank),
    ),
    onSubmit,
    onSaved: id =>
      id &&
      (expense ? navigation.goBack() : navigation.replace('Expense', {id})),
  });

  return (
    <FormScreen
      form={form}
      title={t(expense ? 'expenses.edit' : 'expenses.add')}>
      <ScanButton form={form} fields={EXPENSE_READINGS} purpose="expense" />
      <TextField name="title" />
      <SideBySide>
        <TextField name="amount" {...AS_AMOUNT} />
        <CurrencyField name="currency" />
      </SideBySide>
      <FilingFields kind="expense" />
      <DayField name="dueDate" />
      <RecurrenceFields isInSeries={isInSeries} />
      <StatusFields />
      <LinkedDocumentField />
      {!isAlone && <ResponsibleField />}
      <TextField name="notes" isOptional multiline />
      <ReceiptField />
    </FormScreen>
  );
}

export default recordForm('expense', ExpenseForm);
