import {fork} from 'node:child_process';
import {once} from 'node:events';
import pLimit from 'p-limit';
import {ReadError} from '../readError.js';

const CHILD_PATH = new URL('./child.js', import.meta.url);

/**
 * Runs tasks one at a time in a child process, which is started when needed
 * and stopped when it fails, overruns, is cancelled or has been idle.
 */
export function createWorker({deadlineMs, idleMs}) {
  const inTurn = pLimit(1);
  let child = null;
  let idleTimer;
  let closed = false;

  function start() {
    const started = fork(CHILD_PATH, {
      serialization: 'advanced',
      execArgv: [],
      // The child parses strangers' files, so it gets none of our secrets.
      env: {},
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const forget = () => {
      child = child === started ? null : child;
    };
    started.on('exit', forget).on('error', forget);
    // Only a running task's deadline timer keeps the parent alive.
    started.unref();
    started.channel.unref();
    return started;
  }

  async function stop() {
    clearTimeout(idleTimer);
    const stopping = child;
    child = null;
    if (stopping) {
      stopping.ref();
      stopping.kill('SIGKILL');
      await once(stopping, 'exit');
    }
  }

  async function runNow(task, input, signal) {
    if (closed) {
      throw new Error('The reader is closed');
    }
    if (signal?.aborted) {
      throw new ReadError('cancelled');
    }
    clearTimeout(idleTimer);
    child ??= start();
    const {result, failure} = await ask(
      child,
      {task, input},
      {deadlineMs, signal},
    );
    idleTimer = setTimeout(stop, idleMs).unref();
    if (!failure) {
      return result;
    }
    if (failure.fatal) {
      await stop();
    }
    throw new ReadError(failure.reason, {cause: failure.cause});
  }

  return {
    /** The running child's process id, if there is one. */
    get pid() {
      return child?.pid;
    },
    run: (task, input, signal) => inTurn(runNow, task, input, signal),
    async close() {
      closed = true;
      await stop();
    },
  };
}

/** Resolves with the child's reply, or with a failure in place of one. */
function ask(child, message, {deadlineMs, signal}) {
  return new Promise(resolve => {
    const finish = reply => {
      clearTimeout(deadline);
      child.off('message', finish).off('exit', onExit).off('error', onError);
      signal?.removeEventListener('abort', onAbort);
      resolve(reply);
    };
    const fail = (reason, cause) =>
      finish({failure: {reason, cause, fatal: true}});
    const onError = error => fail('broken', error);
    const onExit = (code, killedBy) =>
      onError(new Error(`The reader's process ended with ${killedBy ?? code}`));
    const onAbort = () => fail('cancelled');
    const deadline = setTimeout(fail, deadlineMs, 'timeout');

    child.on('message', finish).on('exit', onExit).on('error', onError);
    signal?.addEventListener('abort', onAbort);
    child.send(message);
  });
}
