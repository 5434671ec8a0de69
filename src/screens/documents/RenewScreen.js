import {addMonths} from '@foredue/domain/dates';
import {expiryAfter} from '@foredue/domain/deadlines';
import {MAX_FILES} from '@foredue/domain/files';
import {termMonthsOf} from '@foredue/domain/renewal';
import {
  renewalFields,
  withExpiryAfterIssue,
  withLaterExpiryThan,
} from '@foredue/domain/schemas/documents';
import {findKey, omit, uniqBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import Button from '../../components/Button';
import Chip, {ChipGroup} from '../../components/Chip';
import {recordForm} from '../../components/RecordScreen';
import FormScreen from '../../components/form/FormScreen';
import {DayField, DayPicker} from '../../components/form/Pickers';
import TextField, {
  AS_AMOUNT,
  AS_CODE,
  TextBox,
} from '../../components/form/TextField';
import {useField} from '../../components/form/useField';
import {useFormat} from '../../hooks/useFormat';
import {useFinder} from '../../hooks/useRecords';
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

function NewExpiryField({document}) {
  const {t} = useTranslation();
  const format = useFormat();
  const field = useField('expiryDate');
  const {today} = useWorkspace();
  const currentExpiry = document.expiryDate;
  const lastTerm =
    termMonthsOf(document, useFinder()(document.previousVersionId)) ?? 12;
  const lengthOf = months =>
    months % 12 === 0
      ? t('common.years', {count: months / 12})
      : t('common.months', {count: months});
  const suggestions = uniqBy(
    [
      {
        title: `+${lengthOf(lastTerm)}`,
        day: expiryAfter(currentExpiry, lastTerm),
      },
      {
        title: t('documents.fromToday', {length: lengthOf(lastTerm)}),
        day: addMonths(today, lastTerm),
      },
      ...USUAL_TERMS_IN_MONTHS.map(months => ({
        title: `+${lengthOf(months)}`,
        day: expiryAfter(currentExpiry, months),
      })),
    ],
    ({day}) => day,
  ).filter(({day}) => day > currentExpiry);
  return (
    <>
      <DayPicker
        {...field}
        label={t('documents.newExpiry')}
        hint={t('documents.currentExpiry', {date: format.day(currentExpiry)})}
        startAt={suggestions[0].day}
      />
      <ChipGroup>
        {suggestions.map(({title, day}) => (
          <Chip
            key={day}
            title={title}
            isChosen={field.value === day}
            onPress={() => field.onChange(day)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const PAYMENTS = {
  toPay: {alreadyPaid: false, noExpense: false},
  alreadyPaid: {alreadyPaid: true, noExpense: false},
  noExpense: {alreadyPaid: false, noExpense: true},
};

function CostFields({currency}) {
  const {t} = useTranslation();
  const cost = useField('cost');
  const paid = useField('alreadyPaid');
  const none = useField('noExpense');
  const payment = findKey(
    PAYMENTS,
    each => each.alreadyPaid === paid.value && each.noExpense === none.value,
  );

  function choose({alreadyPaid, noExpense}) {
    paid.onChange(alreadyPaid);
    none.onChange(noExpense);
  }

  return (
    <>
      <TextBox
        {...cost}
        {...AS_AMOUNT}
        hint={t(`documents.costHints.${payment}`, {currency})}
      />
      {Boolean(cost.value) && (
        <ChipGroup>
          {Object.entries(PAYMENTS).map(([name, values]) => (
            <Chip
              key={name}
              title={t(`documents.payment.${name}`)}
              isChosen={name === payment}
              onPress={() => choose(values)}
            />
          ))}
        </ChipGroup>
      )}
      {Boolean(cost.value) && payment === 'toPay' && (
        <DayField name="dueDate" />
      )}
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
      ...PAYMENTS.toPay,
      dueDate: today,
      number: document.number,
      issueDate: null,
      fileKeys: [],
      ...omit(initialValues, ['previous', 'addFileKeys']),
    },
    onSubmit: async values =>
      (await confirmPast(values)) &&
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
      <ScanButton
        form={form}
        fields={SCANNED_FIELDS}
        currency={document.currency}
      />
      <NewExpiryField document={document} />
      <CostFields currency={document.currency} />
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
