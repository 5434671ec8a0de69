import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import {createIncomingFiles} from './incomingFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  exists: async location => location === '/Caches/incoming',
  mkdir: async () => {},
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('uuid', () => ({v4: () => 'id'}));

const LICENCE = {
  uri: 'content://mail/1',
  name: 'رخصة 50%.pdf',
  type: 'application/pdf',
};
const PHOTO = {uri: 'content://chat/2', name: 'IMG.jpg', type: 'image/jpeg'};

const androidLinkTo = (...files) =>
  `foredue-files:${encodeURIComponent(JSON.stringify(files))}`;

const settle = () => new Promise(resolve => setTimeout(resolve));

async function launch(system, launchLink = null) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', system);
  Linking.getInitialURL.mockResolvedValue(launchLink);
  const incomingFiles = createIncomingFiles();
  await settle();
  return incomingFiles;
}

function open(url) {
  const [, report] = Linking.addEventListener.mock.lastCall;
  report({url});
  return settle();
}

function listenTo(incomingFiles) {
  const shares = [];
  incomingFiles.subscribe(files => shares.push(files));
  return shares;
}

test('files shared together on Android come as one list', async () => {
  const shares = listenTo(await launch('android'));

  await open(androidLinkTo(LICENCE, PHOTO));

  expect(shares).toEqual([[LICENCE, PHOTO]]);
});

test('the share that launched the app waits for the first listener only', async () => {
  const incomingFiles = await launch('android', androidLinkTo(LICENCE));

  expect(listenTo(incomingFiles)).toEqual([[LICENCE]]);
  expect(listenTo(incomingFiles)).toEqual([]);
});

test('a share that is also reported as the launch comes once', async () => {
  const link = androidLinkTo(LICENCE);
  const reportedLate = Promise.resolve()
    .then(() => open(link))
    .then(() => link);
  const shares = listenTo(await launch('android', reportedLate));

  await reportedLate.then(settle);

  expect(shares).toEqual([[LICENCE]]);
});

test('a listener that has left hears nothing', async () => {
  const listener = jest.fn();
  const unsubscribe = (await launch('android')).subscribe(listener);

  unsubscribe();
  await open(androidLinkTo(LICENCE));

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'foredue://documents/1'],
  ['android', 'foredue://documents/1'],
  ['android', 'foredue-files:%5Bbroken'],
  ['android', 'file:///data/data/com.foredue.app/files/a.pdf'],
  ['android', androidLinkTo({uri: 'file:///data/data/com.foredue.app/a'})],
])('on %s, %s brings no files', async (system, link) => {
  const shares = listenTo(await launch(system));

  await open(link);

  expect(shares).toEqual([]);
});

test('a file opened on iOS is named and typed from its address', async () => {
  const shares = listenTo(await launch('ios'));

  await open('file:///Documents/Inbox/Van%20permit.JPEG');

  expect(shares).toEqual([
    [
      {
        uri: 'file:///Caches/incoming/id/Van%20permit.JPEG',
        name: 'Van permit.JPEG',
        type: 'image/jpeg',
      },
    ],
  ]);
});

test('a file opened on iOS leaves the inbox', async () => {
  await launch('ios', 'file:///Documents/Inbox/a.pdf');

  expect(moveFile.mock.calls).toEqual([
    ['/Documents/Inbox/a.pdf', '/Caches/incoming/id/a.pdf'],
  ]);
});

test('files that an earlier run received are removed at launch', async () => {
  await launch('ios');

  expect(unlink.mock.calls).toEqual([['/Caches/incoming']]);
});
