import {addDays, periodOf} from '@foredue/domain/dates';
import {
  NEXT_DUE_COUNT,
  NEXT_DUE_PLACES,
  nextDueFilters,
  nextDueOf,
} from '@foredue/domain/nextDue';
import {useMemo} from 'react';
import {fetchDashboard} from '../../api/documents';
import {
  useCurrentRecords,
  useRecordList,
  useTally,
} from '../../hooks/useRecords';
import {useServices} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import {
  absorbPage,
  calendarList,
  documentList,
  expenseList,
  recordsIn,
} from '../../sync/lists';
import {shiftCounts, shiftTotal, where} from '../../sync/tallies';

const ALL_DOCUMENTS = documentList({});

export const next90Days = today => ({
  expiresFrom: today,
  expiresTo: addDays(today, 90),
});

/** The server's list is the start of two: what is overdue and what is to come. */
function absorbNextDue({records, today}, nextDue) {
  for (const [side, filters] of Object.entries(nextDueFilters(today))) {
    const list = calendarList(filters);
    const items = nextDue.filter(list.holds);
    const isLast =
      items.length < NEXT_DUE_PLACES[side] || nextDue.length < NEXT_DUE_COUNT;
    absorbPage({records, today}, list, {items, isLast});
  }
}

function nextDueAmong(records, today) {
  const {past, coming} = nextDueFilters(today);
  const matching = filters => recordsIn(calendarList(filters), records, {});
  return nextDueOf({past: matching(past), coming: matching(coming)});
}

export function useDashboard() {
  const {records} = useServices();
  const {today} = useWorkspace();
  const current = useCurrentRecords();
  // So that the most urgent documents are here if the signal goes.
  useRecordList(ALL_DOCUMENTS, {limit: 200, staleTime: Infinity});

  const {data, error, shifts} = useTally(['dashboard'], async client => {
    const {nextDue: items, ...figures} = await fetchDashboard(client);
    absorbNextDue({records, today}, items);
    return figures;
  });
  const nextDue = useMemo(
    () => nextDueAmong([...current.values()], today),
    [current, today],
  );
  if (!data) {
    return {error};
  }

  const shiftsIn = list => where(shifts, list.holds);
  const owed = expenseList({...periodOf(data.fetchedOn, 'month'), owed: true});
  const renewals = documentList(next90Days(data.fetchedOn));
  return {
    data: {
      counts: shiftCounts(data.counts, shiftsIn(ALL_DOCUMENTS)),
      unpaid: shiftTotal(data.unpaidThisMonth, shiftsIn(owed)),
      renewalCost: shiftTotal(data.renewalCost90Days, shiftsIn(renewals)),
      nextDue,
    },
  };
}
