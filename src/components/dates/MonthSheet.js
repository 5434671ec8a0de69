import {firstDaysOf, monthOf, yearOf} from '@foredue/domain/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import Stepper from '../Stepper';
import Tiles from '../Tiles';

const twelve = make => Array.from({length: 12}, (_, index) => make(index));

const lookIf = isChosen => (isChosen ? 'filled' : 'outlined');

/** Closes with the first day of any month of any year. */
export default function MonthSheet({day, onClose}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(yearOf(day));
  const [showsYears, setShowsYears] = useState(false);
  const years = twelve(index => year - 4 + index);

  function chooseYear(chosen) {
    setYear(chosen);
    setShowsYears(false);
  }

  return (
    <Sheet title={t('common.chooseMonth')} onClose={onClose}>
      <Stepper
        unit="year"
        title={showsYears ? `${years[0]} – ${years.at(-1)}` : year}
        onStep={step => setYear(year + step * (showsYears ? years.length : 1))}
        onPress={() => setShowsYears(!showsYears)}
      />
      <Tiles>
        {showsYears
          ? years.map(each => (
              <Button
                key={each}
                title={String(each)}
                look={lookIf(each === year)}
                onPress={() => chooseYear(each)}
              />
            ))
          : firstDaysOf(year).map(first => (
              <Button
                key={first}
                title={format.day(first, 'monthName')}
                label={format.day(first, 'month')}
                look={lookIf(monthOf(first) === monthOf(day))}
                onPress={() => onClose(first)}
              />
            ))}
      </Tiles>
    </Sheet>
  );
}
