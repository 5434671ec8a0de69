import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {MAX_FILE_BYTES} from '@foredue/domain/files';
import {startBusiness} from '../../dev/testing/business.js';
import {shareFileServer} from '../../dev/testing/fileServer.js';
import {until} from '../../dev/testing/until.js';

const server = await shareFileServer();
const {fileStore} = server.services;
const {owner, addDocument} = await startBusiness(server);
const large = Buffer.concat([Buffer.from('%PDF-1.7\n')], MAX_FILE_BYTES);
const key = await owner.upload(large, 'large.pdf');
await addDocument({fileKeys: [key]});
const headers = {Authorization: `Bearer ${await owner.getAccessToken()}`};

async function assertClosesItsStream(reads) {
  const stream = await (await until(() => reads.calls[0])).result;
  assert.ok(await until(() => stream.destroyed, {seconds: 5}));
}

for (const [name, path] of [
  ['a download', `/files/${key}`],
  ['an export', '/export'],
]) {
  test(`${name} that is dropped half-way lets go of the stored file`, async t => {
    const reads = t.mock.method(fileStore, 'read').mock;
    const {body} = await fetch(server.url + path, {headers});
    await until(() => reads.callCount());

    await body.cancel();

    await assertClosesItsStream(reads);
  });

  test(`${name} that is dropped before the store answers lets go of the stored file`, async t => {
    const phone = new AbortController();
    const {read} = fileStore;
    const reads = t.mock.method(fileStore, 'read', async (...all) => {
      phone.abort();
      await sleep(100);
      return read(...all);
    }).mock;

    await assert.rejects(
      fetch(server.url + path, {headers, signal: phone.signal}).then(answer =>
        answer.arrayBuffer(),
      ),
    );

    await assertClosesItsStream(reads);
  });
}
