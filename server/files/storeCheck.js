import {withFileStore} from './fileStore.js';
import {requireRoomForUpload} from './incoming.js';

const VERDICT_LASTS_MS = 10_000;

const tryStoring = context =>
  withFileStore(context, async store => {
    await requireRoomForUpload(context);
    await store.write('health', 'probe', [Buffer.from('written by /health')]);
  });

/**
 * Gives a function of a context, which rejects while an upload could not be
 * stored. Every phone asks /health, so a verdict is kept for a while.
 */
export function createStoreCheck() {
  let last = null;
  return context => {
    if (!last || Math.abs(context.now - last.at) >= VERDICT_LASTS_MS) {
      last = {at: context.now, verdict: tryStoring(context)};
    }
    return last.verdict;
  };
}
