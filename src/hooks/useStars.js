import {latestVersionOf} from '@foredue/domain/records';
import {compact, xor} from 'es-toolkit';
import {STARRED} from '../sync/fileKeeper';
import {useFinder} from './useRecords';
import {useKept, useServices} from './useServices';

/** The starred documents, and `toggle(document)`. A star follows renewals. */
export function useStars() {
  const {keepFiles} = useServices();
  const find = useFinder();
  const [ids = [], setIds] = useKept(STARRED);
  return {
    starred: compact(ids.map(id => latestVersionOf(find, id))),
    has: ({lastingId}) => ids.includes(lastingId),
    toggle: ({lastingId}) => setIds(xor(ids, [lastingId])).then(keepFiles),
  };
}
