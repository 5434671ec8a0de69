import {latestVersionOf} from '@foredue/domain/records';
import {compact, uniq} from 'es-toolkit';
import {useEffect} from 'react';
import {useFinder} from './useRecords';
import {useKept, useServices} from './useServices';

const KEY = 'recent';
const MAX_RECENT = 8;

export function useMarkOpened({lastingId}) {
  const {kept} = useServices();
  useEffect(() => {
    kept.set(
      KEY,
      uniq([lastingId, ...(kept.get(KEY) ?? [])]).slice(0, MAX_RECENT),
    );
  }, [kept, lastingId]);
}

export function useRecentDocuments() {
  const find = useFinder();
  const [ids = []] = useKept(KEY);
  return compact(ids.map(id => latestVersionOf(find, id)));
}
