import {createContext, useContext, useMemo} from 'react';
import {useStore} from 'zustand';
import {ApiError} from '../api/client';
import {fetchDocument} from '../api/documents';
import {fetchExpense} from '../api/expenses';
import {withWaitingEdits} from '../sync/effects';
import {absorbPage, asOf, recordsIn} from '../sync/lists';
import {recordsAt, shiftsBetween, where} from '../sync/tallies';
import {IN_MEMORY_ONLY, usePages, useServerQuery} from './useServerQuery';
import {useEdits, useIsOnline, useServices} from './useServices';
import {useWorkspace} from './useWorkspace';

const RecordsContext = createContext(null);

const useSavedRecords = () => useStore(useServices().records.store);

export function RecordsProvider({children}) {
  const {today} = useWorkspace();
  const {byId} = useSavedRecords();
  const edits = useEdits();
  const current = useMemo(() => {
    const edited = withWaitingEdits(byId, edits);
    edited.forEach((record, id) => edited.set(id, asOf(today, record)));
    return edited;
  }, [byId, edits, today]);
  return <RecordsContext value={current}>{children}</RecordsContext>;
}

/** Every record on the phone by id, with waiting edits and today's status. */
export const useCurrentRecords = () => useContext(RecordsContext);

/** {data, error} for one document or expense. It shows at once if it is here. */
export function useRecord(kind, id) {
  const {records} = useServices();
  const record = useCurrentRecords().get(id);

  async function fetchIntoStore(client) {
    try {
      const fetch = kind === 'document' ? fetchDocument : fetchExpense;
      records.update({seen: [{...(await fetch(client, id)), kind}]});
      return id;
    } catch (failure) {
      if (failure.status === 404) {
        records.update({gone: [id]});
      }
      throw failure;
    }
  }

  const {error, isFetching, isSuccess} = useServerQuery(
    [kind, id],
    fetchIntoStore,
    {
      ...IN_MEMORY_ONLY,
      enabled: Boolean(id),
    },
  );
  const wasDeleted = !record && isSuccess && !isFetching;
  return {data: record, error: wasDeleted ? new ApiError('not_found') : error};
}

/**
 * {data, error, loadMore} for one of ../sync/lists. What the phone has shows at
 * once, and the server's pages then complete and correct it.
 */
export function useRecordList(list, {limit, ...options} = {}) {
  const {records} = useServices();
  const {today} = useWorkspace();
  const current = useCurrentRecords();
  const isOnline = useIsOnline();

  async function fetchPage(client, previous) {
    const {items, nextCursor} = await list.fetchPage(client, {
      cursor: previous?.nextCursor,
      limit,
    });
    const page = {items, isLast: !nextCursor, after: previous?.until};
    return {nextCursor, until: absorbPage({records, today}, list, page)};
  }

  const {pages, error, loadMore} = usePages([...list.key, limit], fetchPage, {
    ...IN_MEMORY_ONLY,
    getNextPageParam: page => (page.nextCursor ? page : null),
    ...options,
  });
  // Beyond the last page there could be gaps, which only offline are better than nothing.
  const until = isOnline ? pages?.at(-1).until : null;
  const found = useMemo(
    () => recordsIn(list, [...current.values()], {until}),
    [list, current, until],
  );
  return {data: pages || found.length > 0 ? found : undefined, error, loadMore};
}

/** {data, error, shifts} for counts or sums over a list. See ../sync/tallies. */
export function useTally(key, fetch, list, options) {
  const {today} = useWorkspace();
  const saved = useSavedRecords();
  const current = useCurrentRecords();
  const {data, error, dataUpdatedAt} = useServerQuery(
    key,
    datedBy(today, fetch),
    options,
  );
  const fetchedOn = data?.fetchedOn ?? today;
  const shifts = useMemo(() => {
    const counted = recordsAt(dataUpdatedAt, saved);
    return shiftsBetween({counted, fetchedOn}, {current, today});
  }, [dataUpdatedAt, saved, fetchedOn, current, today]);
  return {data, error, shifts: list ? where(shifts, list.holds) : shifts};
}

export const datedBy = (today, fetch) => async client => ({
  ...(await fetch(client)),
  fetchedOn: today,
});
