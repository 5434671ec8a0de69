import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {ApiError} from '../api/client';
import {useServices} from './useServices';

export const useCopy = select => useStore(useServices().copy.store, select);

/** Every record on the phone, with the waiting edits made. */
export const useRecords = (select = records => records) =>
  useStore(useServices().outbox.shown, select);

/** Gives `find(id)`. */
export function useFinder() {
  const byId = useRecords(records => records.byId);
  return id => byId.get(id);
}

function useWorkedOut(workOut, filters = {}) {
  const records = useRecords();
  // By value, so that a screen need not keep its filters the same object.
  const json = JSON.stringify(filters);
  return useMemo(
    () => workOut(records, JSON.parse(json)),
    [workOut, records, json],
  );
}

/** {data, error} for one of the domain's lists. An unfinished copy cannot tell that one is empty. */
export function useList(listIn, filters) {
  const items = useWorkedOut(listIn, filters);
  const isWhole = useCopy(copy => copy.isWhole);
  const error = useCopy(copy => !copy.isWhole && copy.error);
  return {data: isWhole || items.length > 0 ? items : undefined, error};
}

/** The domain's counts or totals, or nothing while the copy is unfinished. */
export function useFigures(figuresIn, filters) {
  const figures = useWorkedOut(figuresIn, filters);
  return useCopy(copy => copy.isWhole) ? figures : undefined;
}

/** {data, error} for one document or expense. One that is not here may be new, so the copy looks first. */
export function useRecord(id) {
  const {copy} = useServices();
  const record = useRecords(({byId}) => byId.get(id));
  const {error} = useQuery({
    queryKey: ['missing', id],
    enabled: Boolean(id) && !record,
    gcTime: 0,
    queryFn: () =>
      copy
        .pull()
        .then(() =>
          Promise.reject(
            copy.store.getState().error ?? new ApiError('not_found'),
          ),
        ),
  });
  return {data: record, error};
}
