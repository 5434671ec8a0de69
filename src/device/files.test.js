import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {files} from './files';

// A real temporary folder which, like iOS, refuses to copy over a file.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const {constants, existsSync, promises} = require('node:fs');
  const prefix = `${require('node:os').tmpdir()}/foredue phone ${process.pid}`;
  return {
    DocumentDirectoryPath: `${prefix} documents`,
    TemporaryDirectoryPath: `${prefix} tmp/`,
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path, {recursive: true}),
    unlink: path => promises.rm(path, {recursive: true}),
    copyFile: (from, to) =>
      promises.copyFile(from, to, constants.COPYFILE_EXCL),
    moveFile: promises.rename,
    stat: promises.stat,
  };
});
jest.mock('react-native-blob-util', () => ({config: jest.fn()}));

const download = {url: 'https://foredue.test/files/a', path: 'downloads/a.pdf'};

function pickedFile(content, name = 'licence.pdf') {
  const location = TemporaryDirectoryPath + name;
  fs.writeFileSync(location, content);
  return {uri: pathToFileURL(location).href};
}

const contentAt = async path =>
  fs.readFileSync(fileURLToPath(await files.uriOf(path)), 'utf8');

/** Starts a download whose transfer has written `body` and is still open. */
async function startDownload(body) {
  const transfer = {};
  await new Promise(onStarted => {
    ReactNativeBlobUtil.config.mockImplementation(({path}) => ({
      fetch() {
        fs.writeFileSync(path, body);
        const request = new Promise((resolve, reject) => {
          transfer.end = status =>
            resolve({info: () => ({status, headers: {}})});
          transfer.fail = message => reject(new Error(message));
        });
        request.cancel = () => transfer.fail('canceled');
        request.progress = listener => (transfer.reportProgress = listener);
        onStarted();
        return request;
      },
    }));
    transfer.result = files.download(download);
  });
  return transfer;
}

beforeEach(() => {
  jest.useFakeTimers();
  fs.mkdirSync(TemporaryDirectoryPath);
});

afterEach(() => {
  fs.rmSync(DocumentDirectoryPath, {recursive: true, force: true});
  fs.rmSync(TemporaryDirectoryPath, {recursive: true, force: true});
});

test('a picked file is kept whatever its name holds', async () => {
  const kept = await files.keep(
    pickedFile('bytes', 'رخصة Łódź #1 50%.pdf'),
    'outbox/a.pdf',
  );

  expect(kept).toEqual({size: 5});
  expect(await contentAt('outbox/a.pdf')).toBe('bytes');
});

test('keeping a file again replaces it', async () => {
  await files.keep(pickedFile('old'), 'outbox/a.pdf');
  await files.keep(pickedFile('new'), 'outbox/a.pdf');

  expect(await contentAt('outbox/a.pdf')).toBe('new');
});

test('only exports go when the system clears temporary storage', async () => {
  await files.keep(pickedFile('upload'), 'outbox/a.pdf');
  await files.keep(pickedFile('report'), 'exports/a.pdf');

  fs.rmSync(TemporaryDirectoryPath, {recursive: true});

  expect(await contentAt('outbox/a.pdf')).toBe('upload');
  expect(await files.uriOf('exports/a.pdf')).toBeNull();
});

test('removing a folder removes its files', async () => {
  await files.keep(pickedFile('bytes'), 'downloads/a.pdf');

  await files.remove('downloads');

  expect(await files.uriOf('downloads/a.pdf')).toBeNull();
});

test('removing what is not there is no error', async () => {
  await expect(files.remove('downloads/a.pdf')).resolves.toBeUndefined();
});

test('an upload of a missing file names the cause', async () => {
  await expect(files.formPart({path: 'outbox/a.pdf'})).rejects.toMatchObject({
    code: 'file_missing',
  });
});

test('a download appears only once it has arrived whole', async () => {
  const transfer = await startDownload('bytes');
  expect(await files.uriOf(download.path)).toBeNull();

  transfer.end(200);

  expect(await transfer.result).toEqual({status: 200, size: 5});
  expect(await contentAt(download.path)).toBe('bytes');
});

test("a refusal's body is not kept as the file", async () => {
  const transfer = await startDownload('{"error": {}}');

  transfer.end(401);

  expect(await transfer.result).toEqual({status: 401, size: 0});
  expect(await files.uriOf(download.path)).toBeNull();
});

test('a download that is cut off leaves nothing behind', async () => {
  const transfer = await startDownload('byt');

  transfer.fail('Download interrupted.');

  await expect(transfer.result).rejects.toThrow('interrupted');
  expect(await files.uriOf(download.path)).toBeNull();
  expect(fs.readdirSync(`${TemporaryDirectoryPath}exports`)).toEqual([]);
});

test('a download that is silent for 30 seconds fails', async () => {
  const transfer = await startDownload('byt');

  jest.advanceTimersByTime(30_000);

  await expect(transfer.result).rejects.toThrow('canceled');
});

test('a slow download goes on while bytes arrive', async () => {
  const transfer = await startDownload('bytes');

  jest.advanceTimersByTime(20_000);
  transfer.reportProgress();
  jest.advanceTimersByTime(20_000);
  transfer.end(200);

  expect(await transfer.result).toMatchObject({status: 200});
});
