import {MAX_FILE_BYTES} from '@foredue/domain/files';
import {deadlinesIn} from '@foredue/domain/lists';
import {latestVersionOf} from '@foredue/domain/records';
import {compact, difference, sumBy, uniq} from 'es-toolkit';
import pLimit from 'p-limit';
import {originalOf, thumbnailOf} from '../api/files';

/** The key, among the kept values, of the starred documents' lasting ids. */
export const STARRED = 'starred';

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

  // What fails is tried again after the next change or sync.
  const fetchFile = key =>
    Promise.allSettled(sourcesOf(key).map(downloads.fetch));

  /** It gives way to a later run, so that a new star waits for no long download. */
  const mayGoOn = async () =>
    serially.pendingCount === 0 &&
    !closing.aborted &&
    connection.isOnline() &&
    device.connectivity.isOnWifi();

  async function fillRoom(wanted) {
    let left = downloads.room();
    for (const key of wanted) {
      if (!downloads.sizeOf(originalOf(key))) {
        if (left < MAX_FILE_BYTES || !(await mayGoOn())) {
          return;
        }
        await fetchFile(key);
      }
      left -= sumBy(sourcesOf(key), downloads.sizeOf);
    }
  }

  async function follow() {
    const {records, isWhole} = copy.store.getState();
    if (isWhole) {
      const justUploaded = Object.values(uploads.store.getState()).map(
        ({fileKey}) => fileKey,
      );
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
      await fetchFile(key);
    }
    await fillRoom(wanted);
  }

  return () => serially(follow);
}
