import {stepMonth} from '@foredue/domain/dates';
import {useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import Stepper from '../Stepper';
import MonthSheet from './MonthSheet';

/** Shows the month that holds `day`, and gives the first day of another. */
export default function MonthStepper({day, onChange, ...stepper}) {
  const format = useFormat();
  const sheets = useSheets();
  return (
    <Stepper
      unit="month"
      title={format.heading(day, 'month')}
      onStep={step => onChange(stepMonth(day, step))}
      onPress={async () =>
        onChange((await sheets.open(MonthSheet, {day})) ?? day)
      }
      {...stepper}
    />
  );
}
