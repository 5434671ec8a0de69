import {Readable} from 'node:stream';
import {ZipFile} from 'yazl';
import {stream} from './sending.js';

// A stream is not wrapped, since closing an unread wrapper would leave it open.
const asStream = content =>
  content instanceof Readable
    ? content
    : Readable.from(content, {objectMode: false});

/** Streams a ZIP of {name, open, compress?} entries. Each is opened when its turn comes. */
export async function sendZip(response, fileName, entries) {
  const zip = new ZipFile();
  const fail = error => zip.outputStream.destroy(error);
  let reading;
  async function start(open, done) {
    reading = asStream(await open()).on('error', fail);
    done(null, response.closed ? reading.destroy() : reading);
  }
  for (const {name, open, compress = false} of entries) {
    zip.addReadStreamLazy(name, {compress}, done =>
      start(open, done).catch(fail),
    );
  }
  zip.on('error', fail).end();
  await stream(zip.outputStream, response.attachment(fileName)).finally(() =>
    reading?.destroy(),
  );
}
