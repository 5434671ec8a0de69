import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../hooks/useWorkspace';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import MonthGrid from './MonthGrid';
import MonthStepper from './MonthStepper';

/** Closes with a day, or with null to clear the one that is set. */
export default function DaySheet({title, day, startAt, onClose}) {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  const [shown, setShown] = useState(day ?? startAt ?? today);
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthStepper day={shown} onChange={setShown} />
      <MonthGrid day={shown} chosenDay={day} onChoose={onClose} isSteady />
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
