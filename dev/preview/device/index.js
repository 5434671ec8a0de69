import {createFakePush} from '../../push.fake.js';
import {createAlerts} from './alerts.js';
import {connectivity} from './connectivity.js';
import {files} from './files.js';
import {createIncomingFiles} from './incomingFiles.js';
import {readLocale} from './locale.js';
import {PdfView} from './PdfView.js';
import {createPickers} from './pickers.js';
import {openSettings, share, viewer} from './sheets.js';
import {storage, tokens} from './storage.js';
import {Viewfinder} from './Viewfinder.js';
import './system.css';

/** Browser stand-ins for the `device` that docs/phone.md describes. */
export function createBrowserDevice({serverUrl, billing}) {
  const denied = new Set();
  const push = createFakePush();
  const {alerts, tray} = createAlerts(() => push.isPermissionGranted);

  // How a journey plays the part of the phone's system.
  window.standIns = {
    alerts: tray,
    push,
    deny(what) {
      denied.add(what);
      push.isPermissionGranted = !denied.has('notifications');
    },
  };

  return {
    serverUrl,
    tokens,
    storage,
    connectivity,
    locale: readLocale(),
    openSettings,
    camera: {requestPermission: async () => !denied.has('camera'), Viewfinder},
    pickers: createPickers(() => !denied.has('photos')),
    incomingFiles: createIncomingFiles(),
    files,
    PdfView,
    viewer,
    share,
    alerts,
    push,
    billing,
  };
}
