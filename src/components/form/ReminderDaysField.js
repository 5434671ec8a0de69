import {OFFERED_REMINDER_DAYS} from '@foredue/domain/reminders';
import {reminderDay} from '@foredue/domain/schemas/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheets} from '../../hooks/useSheets';
import Button from '../Button';
import Chip, {ChipGroup} from '../Chip';
import Sheet from '../sheets/Sheet';
import Field from './Field';
import {TextBox, renderInSheet} from './TextField';
import {asField} from './useField';

const longestFirst = days => [...new Set(days)].sort((a, b) => b - a);

function OtherDaysSheet({onClose}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState();

  function add() {
    const checked = reminderDay.safeParse(Number(typed));
    return checked.success
      ? onClose(checked.data)
      : setError(checked.error.issues[0]);
  }

  return (
    <Sheet title={t('reminders.otherTitle')} onClose={onClose}>
      <TextBox
        label={t('reminders.daysBefore')}
        value={typed}
        onChange={setTyped}
        error={error}
        inputMode="numeric"
        render={renderInSheet}
        onSubmitEditing={add}
      />
      <Button title={t('common.add')} onPress={add} />
    </Sheet>
  );
}

export function ReminderDaysPicker({value, onChange, label, error}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const add = days => days && onChange(longestFirst([...value, days]));
  const remove = days => onChange(value.filter(each => each !== days));

  return (
    <Field label={label} error={error} hint={t('reminders.daysHint')}>
      <ChipGroup>
        {longestFirst([...OFFERED_REMINDER_DAYS, ...value]).map(days => (
          <Chip
            key={days}
            role="checkbox"
            title={t('common.days', {count: days})}
            isChosen={value.includes(days)}
            onPress={() => (value.includes(days) ? remove(days) : add(days))}
          />
        ))}
        <Chip
          title={t('reminders.other')}
          icon="plus"
          onPress={async () => add(await sheets.open(OtherDaysSheet))}
        />
      </ChipGroup>
    </Field>
  );
}

export default asField(ReminderDaysPicker);
