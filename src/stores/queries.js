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
export async function openQueries(services) {
  // No screen shows without the directory, so nothing else may push it out.
  const directory = await openDiskCache(services, 'directory');
  const others = await openDiskCache(services, 'queries');
  const queries = createQueries(
    new QueryCache({
      onSuccess(data, {meta, queryHash, queryKey}) {
        if (meta?.isKept) {
          const disk = queryKey[1] === 'directory' ? directory : others;
          disk.write([[queryHash, {queryKey, data}]]);
        }
      },
    }),
  );
  for (const {value, savedAt} of [...directory.stored, ...others.stored]) {
    queries.setQueryData(value.queryKey, value.data, {updatedAt: savedAt});
  }
  return queries;
}

/** Asks again. An answer already on its way may predate what just changed. */
export async function refetch(queries, filters) {
  await queries.cancelQueries(filters);
  await queries.invalidateQueries(filters);
}
