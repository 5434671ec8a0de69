import {recordOf} from '@foredue/domain/records';
import {openScopedCache} from '../stores/scopedStorage';
import {openCopyStorage} from './copyStorage';
import {STARRED} from './fileKeeper';

const LISTS = {
  members: 'member',
  companies: 'company',
  branches: 'branch',
  categories: 'category',
};

/**
 * Stored format 1 kept the pages that it had fetched. They become an unfinished
 * copy, so that an app that is first opened with no signal still has them.
 */
export async function upgradeCaches(services) {
  const caches = ['directory', 'records', 'pins', 'queries'].map(name =>
    openScopedCache(services, name),
  );
  const valuesIn = async cache =>
    (await cache.readAll()).map(([, value]) => value);
  const [kept] = await valuesIn(caches[0]);
  if (!kept) {
    return;
  }
  const directory = kept.value.data;
  const pinned = await valuesIn(caches[2]);
  const fetched = (await valuesIn(caches[1])).map(({value}) => value);
  const records = [
    recordOf('workspace', directory.workspace),
    ...Object.entries(LISTS).flatMap(([name, kind]) =>
      directory[name].map(entry => recordOf(kind, entry)),
    ),
    ...[...pinned, ...fetched].map(record => recordOf(record.kind, record)),
  ];

  const disk = await openCopyStorage(services);
  await disk.save(new Map(records.map(record => [record.id, record])), {
    syncedAt: kept.savedAt,
  });
  await services.kept.set(
    STARRED,
    pinned.map(({lastingId}) => lastingId),
  );
  await Promise.all(caches.map(cache => cache.erase()));
}
