import vm from 'node:vm';

const FRAME_MS = 16;

// A new context has these from V8, and a phone does not.
const V8_ONLY = [
  'AsyncDisposableStack',
  'Atomics',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'SuppressedError',
  'WebAssembly',
  'console',
];
const HERMES_INTL = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

function createTimers(run) {
  const timers = new Map();
  let lastId = 0;

  const starter =
    start =>
    (callback, delay, ...args) => {
      lastId += 1;
      timers.set(lastId, start(run, delay, callback, ...args));
      return lastId;
    };
  const startOnce = starter(setTimeout);
  const clear = id => clearTimeout(timers.get(id));

  return {
    globals: {
      setTimeout: startOnce,
      setInterval: starter(setInterval),
      requestAnimationFrame: callback =>
        startOnce(() => callback(performance.now()), FRAME_MS),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    },
    clearAll: () => timers.forEach(timer => clearTimeout(timer)),
  };
}

/** A JavaScript world with Hermes's globals, React Native's timers and nothing of Node. */
export function createEngine(onFault) {
  const context = vm.createContext();
  const evaluate = (code, filename) =>
    vm.runInContext(code, context, {filename, displayErrors: false});
  const global = evaluate('globalThis');
  let isStopped = false;

  function run(callback, ...args) {
    try {
      if (!isStopped) {
        callback(...args);
      }
    } catch (error) {
      onFault(error);
    }
  }

  function reportRejection(reason, promise) {
    if (promise instanceof global.Promise) {
      onFault(reason);
    } else if (promise instanceof Promise) {
      // Listening must not silence Node's own.
      throw reason;
    }
  }
  process.on('unhandledRejection', reportRejection);

  V8_ONLY.forEach(name => delete global[name]);
  Object.getOwnPropertyNames(global.Intl)
    .filter(name => !HERMES_INTL.includes(name))
    .forEach(name => delete global.Intl[name]);

  const timers = createTimers(run);
  Object.assign(global, timers.globals, {
    global,
    atob,
    btoa,
    TextEncoder,
    HermesInternal: {hasPromise: () => true},
  });

  return {
    global,
    evaluate,
    /** Calls into the engine. What the callback throws is a fault. */
    run,
    /** The same, once the engine has finished what it is doing. */
    runSoon: (callback, ...args) => {
      setImmediate(run, callback, ...args);
    },
    /** Node's own objects would fail the engine's `instanceof` checks. */
    copyIn: data =>
      data === undefined ? undefined : global.JSON.parse(JSON.stringify(data)),
    stop() {
      isStopped = true;
      timers.clearAll();
      process.off('unhandledRejection', reportRejection);
    },
  };
}
