import {addDays, periodOf} from '@foredue/domain/dates';

const UNITS = {week: 'isoWeek'};

export const lastDayOf = ({period, from}) =>
  periodOf(from, UNITS[period] ?? period).to;

// A date that is centuries out must not make thousands of columns.
const MAX_COLUMNS = 120;

/** A report's groups with the empty periods between them, so that its columns keep time. */
export function withEmptyPeriods(groups) {
  const all = [];
  const [{period}] = groups;
  for (
    let {from} = groups[0];
    from <= groups.at(-1).from;
    from = addDays(lastDayOf({period, from}), 1)
  ) {
    if (all.length === MAX_COLUMNS) {
      return groups;
    }
    all.push(groups.find(group => group.from === from) ?? {period, from});
  }
  return all;
}
