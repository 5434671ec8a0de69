import {useTranslation} from 'react-i18next';
import Section from '../../components/Section';
import SideBySide from '../../components/SideBySide';
import CurrencyField from '../../components/form/CurrencyField';
import {DayField} from '../../components/form/Pickers';
import TextField, {AS_AMOUNT, AS_CODE} from '../../components/form/TextField';
import {NOT_CHOSEN} from './ExpiryFields';

/** The fields that a form's document has beside its filing and its files. */
export const BLANK_DOCUMENT = {
  title: '',
  holder: '',
  number: '',
  issuer: '',
  issueDate: null,
  expiryDate: NOT_CHOSEN,
  reminderDays: [],
  noticeDays: null,
  noticeMonths: null,
  autoRenewMonths: null,
  renewalCost: '',
  currency: null,
  notes: '',
};

export default function DetailFields() {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('documents.detailsSection')} />
      <TextField name="number" {...AS_CODE} />
      <TextField name="issuer" />
      <DayField name="issueDate" />
      <SideBySide>
        <TextField name="renewalCost" {...AS_AMOUNT} />
        <CurrencyField name="currency" />
      </SideBySide>
      <TextField name="notes" multiline />
    </>
  );
}
