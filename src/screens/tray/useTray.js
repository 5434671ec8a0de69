import {useMemo} from 'react';
import {fetchScan} from '../../api/files';
import {fetchForwarding, fetchPaperCount, fetchPapers} from '../../api/papers';
import {useFinder, useRecords} from '../../hooks/useRecords';
import {IN_MEMORY_ONLY, useServerQuery} from '../../hooks/useServerQuery';
import {useEdits} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';

const BUSY_POLL_MS = 2000;
const IDLE_POLL_MS = 20_000;

const pollingWhile = isBusy => ({
  refetchInterval: ({state: {data}}) =>
    data && isBusy(data) ? BUSY_POLL_MS : IDLE_POLL_MS,
});

/** The tray, without the papers that an edit on this phone is filing. */
export function usePapers() {
  const {data, error} = useServerQuery(
    ['papers'],
    fetchPapers,
    pollingWhile(papers =>
      papers.some(({scanState}) => scanState === 'pending'),
    ),
  );
  const filed = useEdits()
    .filter(({state}) => state !== 'refused')
    .flatMap(({body}) => body?.fileKeys ?? body?.addFileKeys ?? []);
  const documents = useRecords(records => records.document);
  const find = useFinder();
  const attached = useMemo(
    () => new Set(documents.flatMap(({fileKeys}) => fileKeys)),
    [documents],
  );
  return {
    data: data
      ?.map(paper => ({...paper, filedOnId: find(paper.filedOnId)?.id}))
      .filter(
        ({fileKey, filedOnId}) =>
          !filed.includes(fileKey) && (filedOnId || !attached.has(fileKey)),
      ),
    error,
  };
}

export const usePaperCount = options =>
  useServerQuery(['paperCount'], fetchPaperCount, {
    ...options,
    refetchInterval: IDLE_POLL_MS,
    enabled: useWorkspace().can('seeTeam'),
  }).data ?? 0;

export const usePaperScan = ({scanId}) =>
  useServerQuery(['scan', scanId], client => fetchScan(client, scanId), {
    ...IN_MEMORY_ONLY,
    ...pollingWhile(({state}) => state === 'pending'),
    enabled: Boolean(scanId),
  });

export const useForwarding = () =>
  useServerQuery(['forwarding'], fetchForwarding);
