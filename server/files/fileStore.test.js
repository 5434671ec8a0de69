// What a folder and a bucket must both do.
import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {shareFileServer} from '../../dev/testing/fileServer.js';
import {isStored} from '../../dev/testing/storedFiles.js';

const server = await shareFileServer();
const {fileStore, settings} = server.services;

const newKey = () => `${randomUUID()}.pdf`;
const write = (key, part, words) =>
  fileStore.write(key, part, [Buffer.from(words)]);
const read = async (key, part) => text(await fileStore.read(key, part));

async function* breakingOff() {
  yield Buffer.from('half');
  throw new Error('broke off');
}

test('a stream is stored whole', async () => {
  const key = newKey();
  const content = Readable.from([Buffer.from('one '), Buffer.from('two')]);

  await fileStore.write(key, 'original', content);

  assert.equal(await read(key, 'original'), 'one two');
});

test('a part that is written again is replaced', async () => {
  const key = newKey();
  await write(key, 'page-1', 'first scan');

  await write(key, 'page-1', 'second');

  assert.equal(await read(key, 'page-1'), 'second');
});

test('a write that breaks off leaves the part as it was', async () => {
  const key = newKey();
  await write(key, 'page-1', 'whole');

  await assert.rejects(fileStore.write(key, 'page-1', breakingOff()));

  assert.equal(await read(key, 'page-1'), 'whole');
});

test('a write that breaks off leaves no bytes on the disk', async () => {
  const key = newKey();
  await write(key, 'original', 'whole');
  const onDisk = () => readdir(settings.FILES_DIR, {recursive: true});
  const before = await onDisk();

  await assert.rejects(fileStore.write(key, 'page-1', breakingOff()));

  assert.deepEqual(await onDisk(), before);
});

test('a missing part is refused before any stream is given', async () => {
  await assert.rejects(fileStore.read(newKey(), 'original'));
});

test('removing a key takes all of its parts, and no other key’s', async () => {
  const key = newKey();
  const longerKey = `${key}x`;
  await write(key, 'original', 'a');
  await write(key, 'thumbnail', 'b');
  await write(longerKey, 'original', 'c');

  await fileStore.remove(key);

  assert.equal(await isStored(server, key), false);
  assert.equal(await isStored(server, key, 'thumbnail'), false);
  assert.equal(await isStored(server, longerKey), true);
});

test('removing a key that has no parts is no error', async () => {
  await assert.doesNotReject(fileStore.remove(newKey()));
});

test('sixty unread streams hold up no other read', async t => {
  const key = newKey();
  await fileStore.write(key, 'original', [randomBytes(1_000_000)]);
  await write(key, 'thumbnail', 'small');
  const unread = await Promise.all(
    Array.from({length: 60}, () => fileStore.read(key, 'original')),
  );
  t.after(() => unread.forEach(stream => stream.destroy()));

  assert.equal(await read(key, 'thumbnail'), 'small');
});
