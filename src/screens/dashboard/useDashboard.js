import {addDays, periodOf} from '@foredue/domain/dates';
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

const NEXT_DUE_COUNT = 5;
const DUE = calendarList({owed: true});
const ALL_DOCUMENTS = documentList({});

export const next90Days = today => ({
  expiresFrom: today,
  expiresTo: addDays(today, 90),
});

export function useDashboard() {
  const {records} = useServices();
  const {today} = useWorkspace();
  const current = useCurrentRecords();
  // So that the most urgent documents are here if the signal goes.
  useRecordList(ALL_DOCUMENTS, {limit: 200, staleTime: Infinity});

  const {data, error, shifts} = useTally(['dashboard'], async client => {
    const {nextDue: items, ...figures} = await fetchDashboard(client);
    absorbPage({records, today}, DUE, {
      items,
      isLast: items.length < NEXT_DUE_COUNT,
    });
    return figures;
  });
  const nextDue = useMemo(
    () => recordsIn(DUE, [...current.values()], {}).slice(0, NEXT_DUE_COUNT),
    [current],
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
