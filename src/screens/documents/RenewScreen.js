import {addMonths} from '@foredue/domain/dates';
import {MAX_FILES} from '@foredue/domain/files';
import {
  renewalFields,
  withExpiryAfterIssue,
  withLaterExpiryThan,
} from '@foredue/domain/schemas/documents';
import {omit} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import Button from '../../components/Button';
import Chip, {ChipGroup} from '../../components/Chip';
import {recordForm} from '../../components/RecordScreen';
import FormScreen from '../../components/form/FormScreen';
import {DayField, DayPicker} from '../../components/form/Pickers';
import TextField, {AS_AMOUNT, AS_CODE} from '../../components/form/TextField';
import {useField} from '../../components/form/useField';
import {useFormat} from '../../hooks/useFormat';
import {useSave} from '../../hooks/useSave';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useWorkspace} from '../../hooks/useWorkspace';
import {renewing} from '../../sync/edits';
import ScanButton from '../scan/ScanButton';
import FilesField from './FilesField';
import {useConfirmPastExpiry} from './usePastExpiry';

const USUAL_TERMS_IN_MONTHS = [6, 12, 24];

const SCANNED_FIELDS = {
  expiryDate: 'expiryDate',
  number: 'number',
  issueDate: 'issueDate',
  amount: 'cost',
};

const fields = withExpiryAfterIssue(
  renewalFields.extend({
    fileKeys: z.array(z.string()).max(MAX_FILES, 'tooManyFiles'),
  }),
);

function NewExpiryField({currentExpiry}) {
  const {t} = useTranslation();
  const format = useFormat();
  const field = useField('expiryDate');
  return (
    <>
      <DayPicker
        {...field}
        label={t('documents.newExpiry')}
        hint={t('documents.currentExpiry', {date: format.day(currentExpiry)})}
        startAt={addMonths(currentExpiry, 12)}
      />
      <ChipGroup>
        {USUAL_TERMS_IN_MONTHS.map(months => (
          <Chip
            key={months}
            title={
              months < 12
                ? t('documents.plusMonths', {months})
                : t('documents.plusYears', {count: months / 12})
            }
            isChosen={field.value === addMonths(currentExpiry, months)}
            onPress={() => field.onChange(addMonths(currentExpiry, months))}
          />
        ))}
      </ChipGroup>
    </>
  );
}

/** For a contract that simply runs on, and so has no new paper. */
function KeepFilesButton({fileKeys}) {
  const {t} = useTranslation();
  const {value, onChange} = useField('fileKeys');
  const left = fileKeys.filter(key => !value.includes(key));
  return (
    left.length > 0 && (
      <Button
        look="text"
        title={t('documents.keepFiles')}
        onPress={() => onChange([...value, ...left])}
      />
    )
  );
}

function Renew({document, initialValues = {}, redoing, navigation}) {
  const {t} = useTranslation();
  const save = useSave(redoing);
  const {today} = useWorkspace();
  const confirmPast = useConfirmPastExpiry();
  const form = useScreenForm({
    schema: withLaterExpiryThan(document, fields),
    currency: document.currency,
    defaultValues: {
      expiryDate: null,
      cost: document.renewalCost,
      number: document.number,
      issueDate: null,
      fileKeys: [],
      ...omit(initialValues, ['previous', 'addFileKeys']),
    },
    onSubmit: async values =>
      (await confirmPast(values.expiryDate)) &&
      save(
        renewing(document, values),
        t(
          values.expiryDate < today
            ? 'documents.past.renewed'
            : 'documents.renewed',
        ),
      ),
    onSaved: id => id && navigation.popTo('Document', {id}),
  });

  return (
    <FormScreen
      form={form}
      title={t('documents.renew')}
      subtitle={document.title}
      submit={{title: t('documents.saveRenewal')}}>
      <ScanButton form={form} fields={SCANNED_FIELDS} />
      <NewExpiryField currentExpiry={document.expiryDate} />
      <TextField
        name="cost"
        {...AS_AMOUNT}
        hint={t('documents.costHint', {currency: document.currency})}
      />
      <TextField name="number" {...AS_CODE} />
      <DayField name="issueDate" />
      <FilesField
        documentId={document.id}
        hint={t('documents.renewFilesHint')}
      />
      <KeepFilesButton fileKeys={document.fileKeys} />
    </FormScreen>
  );
}

export default recordForm('document', Renew);
