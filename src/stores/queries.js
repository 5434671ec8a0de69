import {QueryCache, QueryClient} from '@tanstack/react-query';
import {openDiskCache} from './diskCache';

// The connection store decides what offline means, so queries never pause.
const OPTIONS = {networkMode: 'always', retry: false};

export const createQueries = queryCache =>
  new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {...OPTIONS, gcTime: Infinity},
      mutations: OPTIONS,
    },
  });

/** A query client whose queries marked `meta.isKept` outlive a restart. */
export async function openQueries({device, person}) {
  const disk = await openDiskCache(
    device.storage.cache,
    person.scope,
    'queries',
  );
  const queries = createQueries(
    new QueryCache({
      onSuccess(data, {meta, queryHash, queryKey}) {
        if (meta?.isKept) {
          disk.write([[queryHash, {queryKey, data}]]);
        }
      },
    }),
  );
  for (const {value, savedAt} of disk.stored) {
    queries.setQueryData(value.queryKey, value.data, {updatedAt: savedAt});
  }
  return queries;
}

/** Asks again. An answer already on its way may predate what just changed. */
export async function refetch(queries, filters) {
  await queries.cancelQueries(filters);
  await queries.invalidateQueries(filters);
}
