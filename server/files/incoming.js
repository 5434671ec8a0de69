// An upload waits here until it is whole and its type is known.
import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {callbackify} from 'node:util';
import {addTime} from '@foredue/domain/dates';
import multer from 'multer';

async function incomingFolder({settings}) {
  const folder = path.join(settings.FILES_DIR, 'incoming');
  await mkdir(folder, {recursive: true, mode: 0o700});
  return folder;
}

// Names start with the time, so they sort by age.
const nameAt = instant => `${instant.getTime()}-${randomUUID()}`;

export const incomingStorage = multer.diskStorage({
  destination: callbackify(({res}) => incomingFolder(res.locals.context)),
  filename: ({res}, _file, done) => done(null, nameAt(res.locals.context.now)),
});

/** Removes what a server that was killed during an upload left behind. */
export async function removeAbandonedUploads(context) {
  const folder = await incomingFolder(context);
  const oldestKept = nameAt(addTime(context.now, -1, 'hours'));
  for (const name of await readdir(folder)) {
    if (name < oldestKept) {
      await rm(path.join(folder, name), {force: true});
    }
  }
}
