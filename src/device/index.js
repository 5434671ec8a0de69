import {Linking} from 'react-native';
import {alerts} from './alerts';
import {billing} from './billing';
import {camera} from './camera';
import {createConnectivity} from './connectivity';
import {files} from './files';
import {createIncomingFiles} from './incomingFiles';
import {readLocale} from './locale';
import {PdfView} from './PdfView';
import {pickers} from './pickers';
import {push} from './push';
import {chooseServerUrl} from './serverUrl';
import {share} from './share';
import {storage} from './storage';
import {tokens} from './tokens';
import {viewer} from './viewer';

export {listenForAlertTaps} from './alertTaps';

/** The phone's services, as docs/phone.md describes them. */
export function createDevice(builtInServerUrl) {
  const serverUrl = chooseServerUrl(builtInServerUrl);

  return {
    serverUrl,
    tokens,
    storage,
    connectivity: createConnectivity(serverUrl),
    locale: readLocale(),
    openSettings: () => Linking.openSettings(),
    camera,
    pickers,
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
