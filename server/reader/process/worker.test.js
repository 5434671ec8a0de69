import assert from 'node:assert/strict';
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {certificatePdf} from '../../../dev/sampleDocuments/certificate.js';
import {createWorker} from './worker.js';

const file = {bytes: await certificatePdf(), type: 'application/pdf'};
const PATIENT = {timeout: 30_000};

function workerFor(t, options) {
  const worker = createWorker({deadlineMs: 30_000, idleMs: 60_000, ...options});
  t.after(() => worker.close());
  return worker;
}

/** Arguments for a Node that uses a worker once, never closes it, then runs `ending`. */
function parentEndingWith(ending) {
  const script = `
    import {createWorker} from '${import.meta.resolve('./worker.js')}';
    const worker = createWorker({deadlineMs: 60_000, idleMs: 60_000});
    await Promise.allSettled([worker.run('thumbnail', {bytes: Buffer.alloc(1)})]);
    ${ending}`;
  return ['--input-type=module', '--eval', script];
}

test('tasks asked for at once each get their own answer', async t => {
  const worker = workerFor(t);
  const numbers = ['A-101', 'B-202', 'C-303'];
  const results = await Promise.all(
    numbers.map(async number =>
      worker.run('readFields', {
        files: [{...file, bytes: await certificatePdf({number})}],
        hints: {},
        recognitionMs: 30_000,
      }),
    ),
  );
  assert.deepEqual(
    results.map(({fields}) => fields.number.value),
    numbers,
  );
});

test('a child that passes the deadline is killed', async t => {
  const worker = workerFor(t, {deadlineMs: 20});
  const task = worker.run('thumbnail', file);
  await sleep(0);
  const {pid} = worker;
  await assert.rejects(task, {reason: 'timeout'});
  assert.throws(() => process.kill(pid, 0), {code: 'ESRCH'});
});

test('a crash fails its own task and not the next', async t => {
  const worker = workerFor(t);
  const crashing = worker.run('thumbnail', file);
  const next = worker.run('thumbnail', file);
  await sleep(0);
  process.kill(worker.pid, 'SIGKILL');
  await assert.rejects(crashing, {reason: 'broken'});
  assert.ok(Buffer.isBuffer(await next));
});

test('cancelling a waiting task leaves the running one alone', async t => {
  const worker = workerFor(t);
  const cancelling = new AbortController();
  const running = worker.run('thumbnail', file);
  const waiting = worker.run('thumbnail', file, cancelling.signal);
  cancelling.abort();
  await assert.rejects(waiting, {reason: 'cancelled'});
  assert.ok(Buffer.isBuffer(await running));
});

test('an idle child is stopped, and another starts when needed', async t => {
  const worker = workerFor(t, {idleMs: 10});
  await worker.run('thumbnail', file);
  await sleep(20);
  assert.equal(worker.pid, undefined);
  assert.ok(Buffer.isBuffer(await worker.run('thumbnail', file)));
});

test("an idle child doesn't keep its parent from exiting", () => {
  const {status} = spawnSync(process.execPath, parentEndingWith(''), PATIENT);
  assert.equal(status, 0);
});

test("a child doesn't outlive a parent that is killed", PATIENT, async () => {
  const parent = spawn(
    process.execPath,
    parentEndingWith("process.kill(process.pid, 'SIGKILL');"),
  );
  // The child shares its parent's stderr, so 'close' waits for both to end.
  const [, signal] = await once(parent, 'close');
  assert.equal(signal, process.platform === 'win32' ? null : 'SIGKILL');
});
