import {readFile} from 'node:fs/promises';
import {mapValues} from 'es-toolkit';
import {createEngine} from './engine.js';
import {createAlerts} from './native/alerts.js';
import {createDisk} from './native/disk.js';
import {createMotionModules} from './native/motion.js';
import {createNetworkModules} from './native/network.js';
import {createSheets} from './native/sheets.js';
import {createStorageModules} from './native/storage.js';
import {createSystemModules} from './native/system.js';
import {createViews, ROOT_TAG} from './native/views.js';
import {createWorkletsModule} from './native/worklets.js';

// As MainActivity.kt and AppDelegate.swift ask for it.
const APP_NAME = 'Foredue';
const ERROR_LOG_LEVEL = 3;

/** A stub answers with Node's objects and promises. The app gets its engine's own. */
function bridge(engine, stub) {
  const toEngineError = ({message, code}) =>
    Object.assign(new engine.global.Error(message), {code});

  function toEngine(answer) {
    if (!(answer instanceof Promise)) {
      return engine.copyIn(answer);
    }
    return new engine.global.Promise((resolve, reject) =>
      answer.then(
        value => engine.runSoon(resolve, engine.copyIn(value)),
        error => engine.runSoon(reject, toEngineError(error)),
      ),
    );
  }

  return mapValues(stub, member =>
    typeof member === 'function'
      ? (...args) => toEngine(member(...args))
      : member,
  );
}

/** All that is native about a phone. Whatever goes wrong in its app joins `faults`. */
export function createPhone({platform, serverUrl}) {
  const faults = [];
  const onFault = fault => {
    faults.push(fault?.stack ?? String(fault));
  };
  const engine = createEngine(onFault);
  const uiEngine = createEngine(onFault);

  const callableModules = new Map();
  const callApp = (name, method, ...args) =>
    engine.run(() => {
      const module = callableModules.get(name)();
      module[method](...args.map(engine.copyIn));
    });
  const emit = (type, event) =>
    callApp('RCTDeviceEventEmitter', 'emit', type, event);

  const host = {platform, serverUrl, engine, uiEngine, emit, onFault};
  const views = createViews(host);
  const disk = createDisk();
  const sheets = createSheets(host, disk);
  const alerts = createAlerts(host);
  const stubs = {
    ...createSystemModules(host),
    ...createStorageModules(),
    ...createNetworkModules(host, disk),
    ...createMotionModules(host),
    ...disk.modules,
    ...sheets.modules,
    ...alerts.modules,
    WorkletsModule: createWorkletsModule(host),
  };

  Object.assign(engine.global, {
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => callableModules.set(name, load),
    nativeModuleProxy: {
      ...mapValues(stubs, stub => bridge(engine, stub)),
      // It answers with views, which must not be copied.
      NativeDOMCxx: views.dom,
    },
    nativeFabricUIManager: views.uiManager,
    __nativeComponentRegistry__hasComponent: () => true,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook(message, level) {
      if (level === ERROR_LOG_LEVEL) {
        onFault(message);
      }
    },
  });

  return {
    platform,
    faults,
    views,
    disk,
    sheets,
    alerts,
    async launch(bundle) {
      engine.run(engine.evaluate, await readFile(bundle, 'utf8'), 'bundle.js');
      callApp('AppRegistry', 'runApplication', APP_NAME, {
        rootTag: ROOT_TAG,
        initialProps: {serverUrl},
        fabric: true,
      });
    },
    switchOff() {
      engine.stop();
      uiEngine.stop();
    },
  };
}
