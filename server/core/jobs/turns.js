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
