// The `device` that docs/phone.md describes, in memory.
import {View} from 'react-native';
import {createHeldEvents} from '../../../src/device/heldEvents';
import {createFakeBilling} from '../../billing.fake';
import {createFakePush} from '../../push.fake';
import {createStorage} from '../memoryStorage';

function createKeychain() {
  let held = null;
  const save = async tokens => {
    held = tokens;
  };
  return {load: async () => held, save, clear: () => save(null)};
}

/** `disk` has each file's text, by path. */
function createFiles(disk) {
  function write(path, text) {
    disk.set(path, text);
    return {size: text.length};
  }
  async function remove(path) {
    [...disk.keys()]
      .filter(each => each === path || each.startsWith(`${path}/`))
      .forEach(each => disk.delete(each));
  }
  return {
    keep: async ({uri}, path) =>
      write(path, disk.get(uri.replace('file:///', ''))),
    async download({url, headers, path}) {
      const response = await fetch(url, {headers});
      const {status} = response;
      const text = await response.text();
      return status === 200
        ? {
            status,
            type: response.headers.get('Content-Type'),
            ...write(path, text),
          }
        : {status, size: 0};
    },
    uriOf: async path => (disk.has(path) ? `file:///${path}` : null),
    formPart: async ({path, name, type}) =>
      new File([disk.get(path)], name, {type}),
    remove,
    clearTemporary: () => Promise.all(['exports', 'picked'].map(remove)),
  };
}

/** Holds just what it is given, so that the app's own limits show. */
function createAlerts(tray) {
  return {
    permission: async () => 'granted',
    show: async alert => tray.shown.push(alert),
    replaceScheduled: async scheduled => Object.assign(tray, {scheduled}),
    clear: async () => Object.assign(tray, {scheduled: [], shown: []}),
    onOpen(listener) {
      tray.tapsBeforeLaunch.splice(0).forEach(data => listener(data));
      return () => {};
    },
  };
}

function createSignal() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    set(hasSignal) {
      isConnected = hasSignal;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}

/** `shareToApp([{name, type, text}])` plays another app that hands files over. */
function createSharing(disk) {
  const {emit, subscribe} = createHeldEvents();
  function putOnDisk({name, type, text}) {
    disk.set(`incoming/${name}`, text);
    return {uri: `file:///incoming/${name}`, name, type};
  }
  return {
    incomingFiles: {subscribe},
    shareToApp: files => emit(files.map(putOnDisk)),
  };
}

/** The `device`, and the parts of the phone's system that a test looks into. */
export function createMemoryDevice(serverUrl) {
  const disk = new Map();
  const tray = {scheduled: [], shown: [], tapsBeforeLaunch: []};
  const {subscribe, set: reportSignal} = createSignal();
  const {incomingFiles, shareToApp} = createSharing(disk);
  const device = {
    serverUrl,
    tokens: createKeychain(),
    storage: {
      cache: createStorage(),
      outbox: createStorage(),
      preferences: createStorage(),
    },
    connectivity: {subscribe, isOnWifi: async () => false},
    locale: {
      languageTag: 'en-US',
      currency: 'USD',
      timeZone: 'UTC',
      firstDayOfWeek: 0,
    },
    incomingFiles,
    files: createFiles(disk),
    PdfView: ({uri, style}) => <View testID={uri} style={style} />,
    alerts: createAlerts(tray),
    push: createFakePush(),
    billing: createFakeBilling(),
  };
  return {device, disk, tray, reportSignal, shareToApp};
}
