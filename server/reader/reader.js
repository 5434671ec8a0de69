import {compact} from 'es-toolkit';
import {MAX_FILE_BYTES, MAX_FILES, MAX_RECOGNISED_PAGES} from './limits.js';
import {createWorker} from './process/worker.js';
import {ReadError} from './readError.js';

export {ReadError};

// Recognition stops early enough to answer with what it has.
const RECOGNITION_SHARE_OF_DEADLINE = 0.75;

/** Reads documents in child processes. docs/reader.md describes the results. */
export function createReader({deadlineMs = 55_000, idleMs = 120_000} = {}) {
  // Two children, so that a thumbnail never waits behind a recognition.
  const reading = createWorker({deadlineMs, idleMs});
  const drawing = createWorker({deadlineMs, idleMs});
  const recognitionMs = RECOGNITION_SHARE_OF_DEADLINE * deadlineMs;
  let nextRead = new AbortController();

  /** A third child would double the memory, so this gives way to each `read` and starts again after it. */
  async function runInBackground(task, input, signal) {
    const stop = AbortSignal.any(compact([signal, nextRead.signal]));
    try {
      return await reading.run(task, input, stop);
    } catch (error) {
      if (error.reason !== 'cancelled' || signal?.aborted) {
        throw error;
      }
      return runInBackground(task, input, signal);
    }
  }

  return {
    async read({files, ...hints}, {signal, isBackground} = {}) {
      checkSize(files);
      if (isBackground) {
        return runInBackground(
          'readFields',
          {files, hints, recognitionMs},
          signal,
        );
      }
      nextRead.abort();
      nextRead = new AbortController();
      return reading.run('readFields', {files, hints, recognitionMs}, signal);
    },
    async readText({bytes, type}, {signal} = {}) {
      const file = {bytes, type};
      checkSize([file]);
      const {pages, scanned} = await runInBackground(
        'readLayers',
        file,
        signal,
      );
      let remainingMs = recognitionMs;
      for (const page of scanned.slice(0, MAX_RECOGNISED_PAGES)) {
        const input = {file, page, recognitionMs: remainingMs};
        const result = await runInBackground('readScannedPage', input, signal);
        pages[page - 1] = result.stored;
        remainingMs = result.remainingMs;
        if (remainingMs <= 0) {
          break;
        }
      }
      return {pages};
    },
    async thumbnail({bytes, type}) {
      checkSize([{bytes}]);
      return drawing.run('thumbnail', {bytes, type});
    },
    async close() {
      await Promise.all([reading.close(), drawing.close()]);
    },
  };
}

function checkSize(files) {
  if (
    files.length > MAX_FILES ||
    files.some(({bytes}) => bytes.length > MAX_FILE_BYTES)
  ) {
    throw new ReadError('too_large');
  }
}
