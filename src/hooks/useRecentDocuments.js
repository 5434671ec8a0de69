import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useCurrentRecords} from './useRecords';
import {useServices} from './useServices';

const MAX_RECENT = 8;

// A kept query, so the list outlives a restart and goes with the other caches.
const RECENT = {queryKey: ['recentDocuments'], meta: {isKept: true}};

export function useMarkOpened(id) {
  const {queries} = useServices();
  useEffect(() => {
    const earlier = queries.getQueryData(RECENT.queryKey) ?? [];
    const queryFn = () => [...new Set([id, ...earlier])].slice(0, MAX_RECENT);
    queries.fetchQuery({...RECENT, queryFn});
  }, [queries, id]);
}

export function useRecentDocuments() {
  const records = useCurrentRecords();
  const {data: ids = []} = useQuery({
    ...RECENT,
    queryFn: () => [],
    staleTime: Infinity,
  });
  return ids
    .map(id => records.get(id))
    .filter(document => document && !document.nextVersionId);
}
