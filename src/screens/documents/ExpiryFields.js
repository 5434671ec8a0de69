import {documentFields} from '@foredue/domain/schemas/documents';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import Card from '../../components/Card';
import SwitchRow from '../../components/SwitchRow';
import {DayPicker} from '../../components/form/Pickers';
import ReminderDaysField from '../../components/form/ReminderDaysField';
import {useField} from '../../components/form/useField';
import NoticeFields from './NoticeFields';

// null means "Does not expire", so a blank expiry is never an oversight.
export const NOT_CHOSEN = '';

export const chosenExpiry = z
  .string()
  .min(1, 'expiryOrNever')
  .nullable()
  .pipe(documentFields.shape.expiryDate);

export default function ExpiryFields() {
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
