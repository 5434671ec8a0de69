import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useServices} from './useServices';

/** Query options for `fetch(client)`, whose answer is kept for offline use. */
const serverQuery = (client, key, fetch) => ({
  queryKey: ['server', ...key],
  queryFn: ({signal, pageParam}) =>
    fetch(client.cancelledBy(signal), pageParam),
  meta: {isKept: true},
});

/** For answers that are too long to keep. */
export const IN_MEMORY_ONLY = {meta: {}, gcTime: 5 * 60_000};

/** A screen asks again whenever it comes back into view, and not while hidden. */
function useScreenOptions(key, fetch, options) {
  const {client} = useServices();
  const subscribed = useIsFocused();
  return {...serverQuery(client, key, fetch), subscribed, ...options};
}

export const useServerQuery = (key, fetch, options) =>
  useQuery(useScreenOptions(key, fetch, options));

export function usePages(key, fetchPage, options) {
  const query = useInfiniteQuery(
    useScreenOptions(key, fetchPage, {
      initialPageParam: null,
      getNextPageParam: page => page.nextCursor,
      ...options,
    }),
  );
  const {data, error, hasNextPage, fetchNextPage} = query;

  async function loadMore() {
    const ask = () => fetchNextPage({cancelRefetch: false});
    // While the pages are being fetched again, asking only waits for that.
    const after = hasNextPage && (await ask());
    if (after.isSuccess && after.data.pages.length === data.pages.length) {
      await ask();
    }
  }
  return {pages: data?.pages, error, loadMore};
}

/** {data, error, loadMore} for a list that `fetch(client, {cursor})` pages. */
export function useServerList(key, fetch, options) {
  const {pages, ...list} = usePages(
    key,
    (client, cursor) => fetch(client, {cursor}),
    options,
  );
  const data = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  return {...list, data};
}
