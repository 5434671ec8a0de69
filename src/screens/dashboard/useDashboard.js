import {addDays, periodOf} from '@foredue/domain/dates';
import {NEXT_DUE_COUNT, nextDueOf} from '@foredue/domain/nextDue';
import {useMemo} from 'react';
import {fetchDashboard} from '../../api/documents';
import {useRecordList, useTally} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {calendarList, documentList, expenseList} from '../../sync/lists';
import {shiftCounts, shiftTotal, where} from '../../sync/tallies';

const ALL_DOCUMENTS = documentList({});

export const next90Days = today => ({
  expiresFrom: today,
  expiresTo: addDays(today, 90),
});

const EXPIRED = documentList({status: 'expired', order: 'desc'});
const OVERDUE = expenseList({status: 'overdue'});

const useFirstOf = list =>
  useRecordList(list, {limit: NEXT_DUE_COUNT}).data ?? [];

export function useDashboard() {
  const {today} = useWorkspace();
  // So that the most urgent documents are here if the signal goes.
  useRecordList(ALL_DOCUMENTS, {limit: 200, staleTime: Infinity});

  const {data, error, shifts} = useTally(['dashboard'], fetchDashboard);
  const nextDue = nextDueOf({
    expired: useFirstOf(EXPIRED),
    overdue: useFirstOf(OVERDUE),
    coming: useFirstOf(
      useMemo(() => calendarList({owed: true, from: today}), [today]),
    ),
  });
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
