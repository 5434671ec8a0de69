import pLimit from 'p-limit';

/**
 * Gives `inTurn(key, work)`, which runs only so many of one key's works at once. In
 * front of something shared, it keeps one workspace from filling the whole line.
 */
export function createTurns(atOnce = 1) {
  const queues = new Map();
  return async (key, work) => {
    const queue = queues.get(key) ?? {run: pLimit(atOnce), length: 0};
    queues.set(key, queue);
    queue.length += 1;
    try {
      return await queue.run(work);
    } finally {
      queue.length -= 1;
      if (queue.length === 0) {
        queues.delete(key);
      }
    }
  };
}

const COMPANY_LASTS_MS = 1000;

/** The same, but a key gets only one at a time while any other is about. */
export function createCourteousTurns(atOnceWhenAlone) {
  const [wide, narrow] = [createTurns(atOnceWhenAlone), createTurns()];
  let lastKey;
  let aloneFrom = 0;
  return (key, work) => {
    if (key !== lastKey) {
      lastKey = key;
      aloneFrom = performance.now() + COMPANY_LASTS_MS;
    }
    return wide(key, () =>
      performance.now() < aloneFrom ? narrow(key, work) : work(),
    );
  };
}
