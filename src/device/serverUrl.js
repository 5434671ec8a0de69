import {NativeModules} from 'react-native';

const DEV_SERVER_PORT = 3000;

export function chooseServerUrl(builtInUrl) {
  if (builtInUrl) {
    return builtInUrl.replace(/\/+$/, '');
  }
  // Only a debug build has no address: Gradle and Xcode refuse a release
  // without one. Its server is on the computer that served its JavaScript.
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  const metroHost = new URL(scriptURL).hostname || 'localhost';
  return `http://${metroHost}:${DEV_SERVER_PORT}`;
}
