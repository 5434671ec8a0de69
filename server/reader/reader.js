import {MAX_FILE_BYTES} from './limits.js';
import {createWorker} from './process/worker.js';
import {ReadError} from './readError.js';

export {ReadError};

/** Reads documents in child processes. docs/reader.md describes the results. */
export function createReader({deadlineMs = 55_000, idleMs = 120_000} = {}) {
  // Two children, so that a thumbnail never waits behind a recognition.
  const reading = createWorker({deadlineMs, idleMs});
  const drawing = createWorker({deadlineMs, idleMs});

  return {
    async read({bytes, type, ...hints}) {
      checkSize(bytes);
      return reading.run('read', {bytes, type, hints, deadlineMs});
    },
    async thumbnail({bytes, type}) {
      checkSize(bytes);
      return drawing.run('thumbnail', {bytes, type});
    },
    async close() {
      await Promise.all([reading.close(), drawing.close()]);
    },
  };
}

function checkSize(bytes) {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ReadError('too_large');
  }
}
