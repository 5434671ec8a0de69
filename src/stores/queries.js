import {QueryCache, QueryClient} from '@tanstack/react-query';
import {openDiskCache} from './diskCache';

// The connection store decides what offline means, so queries never pause.
const OPTIONS = {networkMode: 'always', retry: false};

// Lists that can speak of any record.
const ABOUT_MANY = ['threads', 'inbox'];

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
  const disk = await openDiskCache(services, 'queries');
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

  /** Forgets the answers about these records, or with no `ids` all answers. */
  function forgetAnswers(ids) {
    const filters = {
      queryKey: ['server'],
      predicate: ({queryKey}) =>
        !ids ||
        ids.includes(queryKey[2]) ||
        (ids.length > 0 && ABOUT_MANY.includes(queryKey[1])),
    };
    disk.remove(
      queries
        .getQueryCache()
        .findAll(filters)
        .map(({queryHash}) => queryHash),
    );
    queries.resetQueries(filters);
  }
  return {queries, forgetAnswers};
}

/** Asks again. An answer already on its way may predate what just changed. */
export async function refetch(queries, filters) {
  await queries.cancelQueries(filters);
  await queries.invalidateQueries(filters);
}
