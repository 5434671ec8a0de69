// Typst blocks its thread and keeps the memory that it took, so each PDF is made
// in a process of its own.
import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import pLimit from 'p-limit';

const CHILD = path.join(import.meta.dirname, 'child.js');

export const MAX_CONCURRENT_PDFS = 2;

// A process that hangs must not keep other PDFs waiting for ever.
const TIMEOUT_MS = 60_000;

const run = promisify(execFile);
const limit = pLimit(MAX_CONCURRENT_PDFS);

async function compile(data, signal) {
  signal?.throwIfAborted();
  const running = run(process.execPath, [CHILD], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: TIMEOUT_MS,
    signal,
  });
  // A child that ends early breaks the pipe, and `running` rejects with the cause.
  running.child.stdin.on('error', () => {}).end(JSON.stringify(data));
  const {stdout} = await running;
  return stdout;
}

/** The bytes of report.typ, filled with `data`. `signal` gives up its turn. */
export const print = (data, signal) => limit(compile, data, signal);
