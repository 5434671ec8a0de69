import {readingsOfDay} from '@foredue/domain/typedDays';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';
import Button from '../Button';
import {TextBox, renderInSheet} from '../form/TextField';
import Sheet from '../sheets/Sheet';
import MonthGrid from './MonthGrid';
import MonthStepper from './MonthStepper';

/** It offers every day that the text could mean, so that none is misread. */
function TypedDay({typed, onType, onChoose}) {
  const {t} = useTranslation();
  const format = useFormat();
  const days = readingsOfDay(typed);
  return (
    <>
      <TextBox
        label={t('common.typeDate')}
        placeholder={t('common.dateExample')}
        hint={typed && days.length === 0 ? t('common.dateHint') : undefined}
        value={typed}
        onChange={onType}
        keyboardType="numbers-and-punctuation"
        render={renderInSheet}
        onSubmitEditing={() => days.length === 1 && onChoose(days[0])}
      />
      {days.map(day => (
        <Button
          key={day}
          title={format.day(day, 'long')}
          look={days.length > 1 ? 'outlined' : 'filled'}
          onPress={() => onChoose(day)}
        />
      ))}
    </>
  );
}

/** Closes with a day, or with null to clear the one that is set. */
export default function DaySheet({title, day, startAt, onClose}) {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  const [shown, setShown] = useState(day ?? startAt ?? today);
  const [typed, setTyped] = useState('');

  return (
    <Sheet title={title} onClose={onClose}>
      <TypedDay typed={typed} onType={setTyped} onChoose={onClose} />
      {typed === '' && (
        <>
          <MonthStepper day={shown} onChange={setShown} />
          <MonthGrid day={shown} chosenDay={day} onChoose={onClose} isSteady />
        </>
      )}
      {Boolean(day) && (
        <Button
          look="text"
          title={t('common.clearDate')}
          onPress={() => onClose(null)}
        />
      )}
    </Sheet>
  );
}
