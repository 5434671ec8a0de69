import {latestVersionOf} from '@foredue/domain/records';
import pLimit from 'p-limit';
import {originalOf, thumbnailOf} from '../api/files';

/** The key, among the kept values, of the pinned documents' lasting ids. */
export const PINNED = 'pinned';

const fileKeysIn = ({document, expense}) => [
  ...document.flatMap(({fileKeys}) => fileKeys),
  ...expense.map(({receiptKey}) => receiptKey),
];

/** Gives a function that makes the files on this phone follow the copy. */
export function createFileKeeper({copy, downloads, uploads, kept}) {
  const serially = pLimit(1);

  async function follow() {
    const {records, isWhole} = copy.store.getState();
    if (isWhole) {
      const justUploaded = Object.values(uploads.store.getState()).map(
        ({fileKey}) => fileKey,
      );
      await downloads.removeAllBut(
        new Set([...fileKeysIn(records), ...justUploaded]),
      );
    }
    const pinnedKeys = (kept.get(PINNED) ?? []).flatMap(
      id => latestVersionOf(each => records.byId.get(each), id)?.fileKeys ?? [],
    );
    downloads.hold(pinnedKeys);
    for (const key of pinnedKeys) {
      // What fails is tried again after the next change or sync.
      await Promise.allSettled(
        [originalOf(key), thumbnailOf(key)].map(downloads.fetch),
      );
    }
  }

  return () => serially(follow);
}
