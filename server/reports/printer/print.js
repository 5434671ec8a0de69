// Laying out text is slow and takes memory, so each PDF is made in a process of
// its own, where even thousands of pages cannot hold up the API.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

const CHILD = path.join(import.meta.dirname, 'child.js');

export const MOST_AT_ONCE = 4;

const underWay = new Set();

async function* asLines(calls) {
  for await (const call of calls) {
    yield `${JSON.stringify(call)}\n`;
  }
}

/** The bytes of `startPaper(settings)` after each [name, value] of `calls`. */
export async function* print(settings, calls) {
  while (underWay.size >= MOST_AT_ONCE) {
    await Promise.race(underWay);
  }
  const child = spawn(process.execPath, [CHILD, JSON.stringify(settings)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const ended = Promise.allSettled([
    pipeline(asLines(calls), child.stdin),
    once(child, 'exit'),
  ]).finally(() => underWay.delete(ended));
  underWay.add(ended);

  try {
    yield* child.stdout;
    const [{reason}] = await ended;
    if (reason || child.exitCode !== 0) {
      throw new Error('The PDF was cut short', {cause: reason});
    }
  } finally {
    child.kill();
  }
}
