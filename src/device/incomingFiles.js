// Files that another app hands over. Both systems report them as links.
import {CachesDirectoryPath, moveFile} from '@dr.pogodin/react-native-fs';
import {FILE_TYPES, extensionOf} from '@foredue/domain/files';
import {Linking, Platform} from 'react-native';
import {v4 as uuid} from 'uuid';
import {fromUri, makeRoomAt, removeIfThere, toFileUri} from './disk';
import {createHeldEvents} from './heldEvents';
import {toPickedFile} from './pickedFile';

// SharedFiles.kt makes these links.
const ANDROID_PREFIX = 'foredue-files:';
const IOS_FOLDER = `${CachesDirectoryPath}/incoming`;
const TYPES = {...FILE_TYPES, jpeg: FILE_TYPES.jpg};

async function filesInAndroidLink(url) {
  if (!url.startsWith(ANDROID_PREFIX)) {
    return [];
  }
  const listed = JSON.parse(
    decodeURIComponent(url.slice(ANDROID_PREFIX.length)),
  );
  // Any app can write such a link, and must not name a path of ours in it.
  return listed.filter(({uri}) => uri.startsWith('content://'));
}

async function filesInIosLink(url) {
  if (!url.startsWith('file://')) {
    return [];
  }
  const name = fromUri(url).split('/').pop();
  // iOS puts its copy in an inbox that is backed up and never emptied.
  const location = `${IOS_FOLDER}/${uuid()}/${name}`;
  await makeRoomAt(location);
  await moveFile(fromUri(url), location);
  const type = TYPES[extensionOf(name).toLowerCase()];
  return [{uri: toFileUri(location), name, type}];
}

export function createIncomingFiles() {
  const {emit, subscribe} = createHeldEvents();
  const filesIn = Platform.OS === 'ios' ? filesInIosLink : filesInAndroidLink;
  const lastRunCleared = removeIfThere(IOS_FOLDER).catch(() => {});
  let lastHeard;

  async function receive(url) {
    await lastRunCleared;
    // Another app's malformed link is no reason for this one to fail.
    const files = await filesIn(url).catch(() => []);
    if (files.length > 0) {
      emit(files.map(toPickedFile));
    }
  }

  Linking.addEventListener('url', ({url}) => {
    lastHeard = url;
    receive(url);
  });
  // A share that comes while the app starts can be reported both ways.
  Linking.getInitialURL().then(url => url && url !== lastHeard && receive(url));

  return {subscribe};
}
