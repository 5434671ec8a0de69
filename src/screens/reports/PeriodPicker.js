import {firstDaysOf, yearOf} from '@foredue/domain/dates';
import {formatPeriod} from '@foredue/domain/reports';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import MonthSheet from '../../components/dates/MonthSheet';
import {Picker} from '../../components/form/Pickers';
import Sheet from '../../components/sheets/Sheet';
import Stepper from '../../components/Stepper';
import {useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';

// The sheet offers four at a time: a year's quarters, or the years up to it.
const OFFERS = {
  quarter: year => ({
    title: year,
    yearsAStep: 1,
    firstDays: firstDaysOf(year).filter((_, month) => month % 3 === 0),
  }),
  year: year => ({
    title: `${year - 3} – ${year}`,
    yearsAStep: 4,
    firstDays: [3, 2, 1, 0].map(back => `${year - back}-01-01`),
  }),
};

/** Closes with the first day of any quarter, or of any year. */
function LongPeriodSheet({period, day, onClose}) {
  const {t, i18n} = useTranslation();
  const [year, setYear] = useState(yearOf(day));
  const {title, yearsAStep, firstDays} = OFFERS[period](year);
  return (
    <Sheet title={t(`reports.choose.${period}`)} onClose={onClose}>
      <Stepper
        unit="year"
        title={title}
        onStep={step => setYear(year + step * yearsAStep)}
      />
      {firstDays.map(from => (
        <Button
          key={from}
          title={formatPeriod({period, from}, i18n.language)}
          look={from === day ? 'filled' : 'outlined'}
          onPress={() => onClose(from)}
        />
      ))}
    </Sheet>
  );
}

/** Its value is the first day of a month, quarter or year. */
export default function PeriodPicker({period, value, ...picker}) {
  const {i18n} = useTranslation();
  const format = useFormat();
  const sheets = useSheets();
  const isMonth = period === 'month';
  return (
    <Picker
      // Half of a small screen has no room for a month's whole name.
      shown={
        isMonth
          ? `${format.heading(value, 'monthName')} ${yearOf(value)}`
          : formatPeriod({period, from: value}, i18n.language)
      }
      ask={() =>
        sheets.open(isMonth ? MonthSheet : LongPeriodSheet, {
          period,
          day: value,
        })
      }
      {...picker}
    />
  );
}
