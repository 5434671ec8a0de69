import {MAX_FILE_BYTES} from '@foredue/domain/files';
import {deadlinesIn} from '@foredue/domain/lists';
import {latestVersionOf} from '@foredue/domain/records';
import {compact, difference, sumBy, uniq} from 'es-toolkit';
import pLimit from 'p-limit';
import {originalOf, thumbnailOf} from '../api/files';

/** The key, among the kept values, of the starred documents' lasting ids. */
export const STARRED = 'starred';

const FIRST_REST_MS = 10_000;
const LONGEST_REST_MS = 60 * 60_000;

const fileKeysOf = documents => documents.flatMap(({fileKeys}) => fileKeys);

const sourcesOf = key => [originalOf(key), thumbnailOf(key)];

/** Gives a function that makes the files on this phone follow the copy. */
export function createFileKeeper({
  device,
  connection,
  copy,
  downloads,
  uploads,
  kept,
  closing,
}) {
  const serially = pLimit(1);

  const failures = new Map();

  const missingOf = key =>
    sourcesOf(key).filter(
      source =>
        !downloads.sizeOf(source) &&
        !(failures.get(source.name)?.retryAt > Date.now()),
    );

  /** Gives whether it arrived. Each failure doubles the rest before the next try. */
  async function tryToFetch(source) {
    try {
      await downloads.fetch(source);
      return true;
    } catch {
      const restMs = connection.isOnline()
        ? Math.min(
            2 * failures.get(source.name)?.restMs || FIRST_REST_MS,
            LONGEST_REST_MS,
          )
        : 0;
      failures.set(source.name, {restMs, retryAt: Date.now() + restMs});
      return false;
    }
  }

  const fetchMissing = key => Promise.all(missingOf(key).map(tryToFetch));

  /** It gives way to a later run, so that a new star waits for one file at most. */
  const mayGoOn = async () =>
    serially.pendingCount === 0 &&
    !closing.aborted &&
    connection.isOnline() &&
    device.connectivity.isOnWifi();

  async function fillRoom(wanted) {
    let left = downloads.room();
    for (const key of wanted) {
      if (missingOf(key).length > 0) {
        if (left < MAX_FILE_BYTES || !(await mayGoOn())) {
          return;
        }
        const wasMissing = missingOf(key).some(({name}) => name === key);
        const [hasArrived] = await fetchMissing(key);
        if (wasMissing && !hasArrived) {
          // The phone may be full, and the rest would then fail too.
          return;
        }
      }
      left -= sumBy(sourcesOf(key), downloads.sizeOf);
    }
  }

  async function follow() {
    const {records, isWhole} = copy.store.getState();
    if (isWhole) {
      const justUploaded = Object.values(uploads.store.getState())
        .filter(({isRemoved}) => !isRemoved)
        .map(({fileKey}) => fileKey);
      await downloads.removeAllBut(
        new Set([
          ...fileKeysOf(records.document),
          ...records.expense.map(({receiptKey}) => receiptKey),
          ...justUploaded,
        ]),
      );
    }
    const held = fileKeysOf(
      compact(
        (kept.get(STARRED) ?? []).map(id =>
          latestVersionOf(each => records.byId.get(each), id),
        ),
      ),
    );
    const wanted = difference(uniq(fileKeysOf(deadlinesIn(records, {}))), held);
    await downloads.prefer({held, wanted});
    for (const key of held) {
      await fetchMissing(key);
    }
    await fillRoom(wanted);
  }

  return () => serially(follow);
}
