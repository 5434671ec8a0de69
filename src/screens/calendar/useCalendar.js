import {periodOf, stepMonth} from '@foredue/domain/dates';
import {useEffect} from 'react';
import {fetchCalendar} from '../../api/calendar';
import {datedBy, useTally} from '../../hooks/useRecords';
import {serverQuery} from '../../hooks/useServerQuery';
import {useServices} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import {calendarList} from '../../sync/lists';
import {shiftDays, shiftMonth} from '../../sync/tallies';

function queryFor(day, unit, filters) {
  const params = {...filters, ...periodOf(day, unit)};
  return {
    params,
    key: ['calendar', params],
    fetch: client => fetchCalendar(client, params),
  };
}

/** The counts of each day and the sums of each month, over a month or a year. */
export function useCalendar(day, unit, filters) {
  const {today, workspace} = useWorkspace();
  const {params, key, fetch} = queryFor(day, unit, filters);
  const {data, error, shifts} = useTally(key, fetch, calendarList(params));
  return {
    error,
    data: data && {
      days: shiftDays(data.days, shifts, today),
      sumsOf: month =>
        shiftMonth(data.months, shifts, {month, currency: workspace.currency}),
    },
  };
}

/** Fetches the months on either side, so that a swipe finds them ready. */
export function useNeighbouringMonths(day, filters) {
  const {client, queries} = useServices();
  const {today} = useWorkspace();
  const {from} = periodOf(day, 'month');
  useEffect(() => {
    for (const step of [-1, 1]) {
      const {key, fetch} = queryFor(stepMonth(from, step), 'month', filters);
      queries.prefetchQuery(serverQuery(client, key, datedBy(today, fetch)));
    }
  }, [client, queries, today, from, filters]);
}
