// As on a phone, worklets run from their own source text in a second engine.
import {chunk, identity, mapKeys} from 'es-toolkit';
import {ignoring} from './ignoring.js';
import {createSerializables} from './serializables.js';

const UI_RUNTIME_KIND = 2;

export function createWorkletsModule({engine: appEngine, uiEngine, onFault}) {
  const {unpack, methodsFor} = createSerializables({appEngine, uiEngine});
  const app = appEngine.global;
  const ui = uiEngine.global;
  const microtasks = [];

  function drainMicrotasks() {
    while (microtasks.length > 0) {
      microtasks.shift()();
    }
  }

  function runBatch(worklets, argumentLists) {
    const lists = unpack(argumentLists, ui);
    unpack(worklets, ui).forEach((worklet, place) => worklet(...lists[place]));
    drainMicrotasks();
  }

  const proxyFor = global => ({
    ...methodsFor(global),
    ...ignoring('setDynamicFeatureFlag'),
    getStaticFeatureFlag: () => false,
    // Each unpacker comes as its code, its location and its source map.
    loadUnpackersWithCode: (...unpackers) =>
      chunk(unpackers, 3).forEach(([code]) => ui.evalWithSourceUrl(code)()),
    scheduleOnUI: (worklets, argumentLists) =>
      uiEngine.runSoon(runBatch, worklets, argumentLists),
    runOnUISync: worklet => unpack(unpack(worklet, ui)(), global),
    scheduleOnRN: (callback, args) =>
      appEngine.runSoon(
        unpack(callback, app),
        ...(args ? unpack(args, app) : []),
      ),
    reportFatalErrorOnJS: (message, stack) => onFault(`${message}\n${stack}`),
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
  });

  return {
    start: () => true,
    installTurboModule() {
      app.__workletsModuleProxy = proxyFor(app);
      ui.HermesInternal.enqueueJob = job => microtasks.push(job);
      Object.assign(ui, {
        ...mapKeys(methodsFor(ui), (_method, name) => `_${name}`),
        _createSerializableSynchronizable: identity,
        __workletsModuleProxy: proxyFor(ui),
        __drainMicrotasks: drainMicrotasks,
        __nativeRequestAnimationFrame: ui.requestAnimationFrame,
        __RUNTIME_KIND: UI_RUNTIME_KIND,
        __RUNTIME_NAME: 'UI',
        __DEV__: false,
        _WORKLET: true,
        evalWithSourceUrl: uiEngine.evaluate,
        performance: {now: () => performance.now()},
      });
      return true;
    },
  };
}
