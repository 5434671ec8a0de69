import {
  changeImport,
  fetchImport,
  fetchImportRows,
  fetchImports,
} from '../../api/imports';
import {useAction} from '../../hooks/useAction';
import {
  IN_MEMORY_ONLY,
  useServerList,
  useServerQuery,
} from '../../hooks/useServerQuery';
import {useWrite} from '../../hooks/useWrite';

const POLL_MS = 1000;

export const isBeingSaved = ({state} = {}) =>
  state === 'queued' || state === 'saving';

export const useImports = () =>
  useServerList(['imports'], fetchImports, IN_MEMORY_ONLY);

export const useImport = id =>
  useServerQuery(['import', id], client => fetchImport(client, id), {
    ...IN_MEMORY_ONLY,
    refetchInterval: ({state}) => isBeingSaved(state.data) && POLL_MS,
  });

export const useImportRows = (id, state) =>
  useServerList(
    ['importRows', id, state],
    (client, page) => fetchImportRows(client, id, {...page, state}),
    IN_MEMORY_ONLY,
  );

/** `run(changes)` has the sheet read again with other choices. */
export function useImportChange(id) {
  const write = useWrite();
  return useAction(changes => write(changeImport, id, changes));
}
