import {documentDefaultsOf} from '@foredue/domain/categories';
import {
  documentFields,
  withExpiryAfterIssue,
} from '@foredue/domain/schemas/documents';
import {isEqual, pick} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import Card from '../../components/Card';
import {recordForm} from '../../components/RecordScreen';
import Section from '../../components/Section';
import SideBySide from '../../components/SideBySide';
import SwitchRow from '../../components/SwitchRow';
import CurrencyField from '../../components/form/CurrencyField';
import {
  FilingFields,
  ResponsibleField,
  useNewFiling,
} from '../../components/form/FilingFields';
import FormScreen from '../../components/form/FormScreen';
import {DayField, DayPicker} from '../../components/form/Pickers';
import ReminderDaysField from '../../components/form/ReminderDaysField';
import TextField, {AS_AMOUNT, AS_CODE} from '../../components/form/TextField';
import {useField} from '../../components/form/useField';
import {useSave} from '../../hooks/useSave';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing, creating} from '../../sync/edits';
import ScanButton from '../scan/ScanButton';
import FilesField from './FilesField';
import NoticeFields from './NoticeFields';
import {useConfirmPastExpiry} from './usePastExpiry';

// null means "Does not expire", so a blank expiry is never an oversight.
const NOT_CHOSEN = '';

const schema = withExpiryAfterIssue(
  documentFields.extend({
    expiryDate: z
      .string()
      .min(1, 'expiryOrNever')
      .nullable()
      .pipe(documentFields.shape.expiryDate),
    fileKeys: z.array(z.string()),
  }),
);

const SCANNED_FIELDS = {
  expiryDate: 'expiryDate',
  title: 'title',
  number: 'number',
  issuer: 'issuer',
  issueDate: 'issueDate',
  amount: 'renewalCost',
};

function ExpiryFields() {
  const {t} = useTranslation();
  const expiry = useField('expiryDate');
  const expires = expiry.value !== null;
  const [dayBeforeToggle, setDayBeforeToggle] = useState(NOT_CHOSEN);

  function toggle(never) {
    setDayBeforeToggle(expiry.value);
    expiry.onChange(never ? null : dayBeforeToggle);
  }

  return (
    <>
      {expires && (
        <DayPicker
          {...expiry}
          value={expiry.value || null}
          onChange={day => expiry.onChange(day ?? NOT_CHOSEN)}
        />
      )}
      <Card>
        <SwitchRow
          title={t('documents.doesNotExpire')}
          value={!expires}
          onChange={toggle}
        />
      </Card>
      {expires && <ReminderDaysField name="reminderDays" />}
      {expires && <NoticeFields />}
    </>
  );
}

function DocumentForm({document, initialValues, redoing, navigation}) {
  const {t} = useTranslation();
  const {workspace, find} = useWorkspace();
  const save = useSave(redoing);
  const confirmPast = useConfirmPastExpiry();
  const blank = {
    ...useNewFiling(),
    title: '',
    number: '',
    issuer: '',
    issueDate: null,
    expiryDate: NOT_CHOSEN,
    reminderDays: workspace.defaultReminderDays,
    noticeDays: null,
    noticeMonths: null,
    autoRenewMonths: null,
    renewalCost: '',
    notes: '',
    fileKeys: [],
  };
  const form = useScreenForm({
    schema,
    defaultValues: pick(
      {...blank, ...document, ...initialValues},
      Object.keys(blank),
    ),
    onSubmit: async values =>
      (values.expiryDate === document?.expiryDate ||
        (await confirmPast(values))) &&
      save(
        document
          ? changing(document, values)
          : creating('document', {...values, id: redoing?.body.id}),
      ),
    onSaved: id =>
      id &&
      (document ? navigation.goBack() : navigation.replace('Document', {id})),
  });

  /** A new document takes its category's defaults, but for what its author has set. */
  function followCategory(...ids) {
    const [before, after] = ids.map(id =>
      documentDefaultsOf(find(id), workspace),
    );
    for (const field of Object.keys(after)) {
      if (isEqual(form.getValues(field), before[field])) {
        form.setValue(field, after[field]);
      }
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(document ? 'documents.edit' : 'documents.add')}>
      <ScanButton form={form} fields={SCANNED_FIELDS} />
      <TextField name="title" />
      <FilingFields
        kind="document"
        onCategory={document ? undefined : followCategory}
      />
      <Section title={t('documents.expirySection')} />
      <ExpiryFields />
      <ResponsibleField hint={t('documents.responsibleHint')} />
      <Section title={t('documents.detailsSection')} />
      <TextField name="number" {...AS_CODE} />
      <TextField name="issuer" />
      <DayField name="issueDate" />
      <SideBySide>
        <TextField name="renewalCost" {...AS_AMOUNT} />
        <CurrencyField name="currency" />
      </SideBySide>
      <TextField name="notes" multiline />
      <FilesField documentId={document?.id} hint={t('files.limits')} />
    </FormScreen>
  );
}

export default recordForm('document', DocumentForm);
