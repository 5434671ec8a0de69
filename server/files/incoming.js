// An upload waits on this server's own disk until it is whole and its type is known.
import {randomUUID} from 'node:crypto';
import {access, constants, mkdir, readdir, rm, statfs} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {addTime} from '@foredue/domain/dates';
import {MAX_FILE_BYTES} from '@foredue/domain/files';
import multer from 'multer';
import {Refusal, invalid} from '../core/http/refusals.js';
import {filesUnavailable} from './fileStore.js';

const ROOM_FOR_PART_HEADERS = 16 * 1024;

async function incomingFolder({settings}) {
  const folder = path.join(settings.FILES_DIR, 'incoming');
  await mkdir(folder, {recursive: true, mode: 0o700});
  return folder;
}

// Names start with the time, so they sort by age.
const nameAt = instant => `${instant.getTime()}-${randomUUID()}`;

const formReaderInto = location =>
  promisify(
    multer({
      storage: multer.diskStorage({
        destination: (_request, _file, done) =>
          done(null, path.dirname(location)),
        filename: (_request, _file, done) =>
          done(null, path.basename(location)),
      }),
      defParamCharset: 'utf8',
      limits: {fileSize: MAX_FILE_BYTES, files: 1, fields: 4, fieldSize: 1024},
    }).single('file'),
  );

async function receive(context, request, location) {
  const tooLarge = new Refusal(413, 'file_too_large');
  const announced = Number(request.get('Content-Length'));
  if (announced > MAX_FILE_BYTES + ROOM_FOR_PART_HEADERS) {
    throw tooLarge;
  }
  try {
    await formReaderInto(location)(request, request.res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      throw tooLarge;
    }
    // Trouble with our own disk is not the caller's mistake.
    throw error.syscall
      ? filesUnavailable(context, error)
      : invalid({file: 'invalid'});
  }
  if (!request.file) {
    throw invalid({file: 'required'});
  }
  return request.file;
}

async function locationForUpload(context) {
  try {
    // A sweep reaches only the disk of the server that happens to run it.
    await removeAbandonedUploads(context);
    return path.join(await incomingFolder(context), nameAt(context.now));
  } catch (error) {
    throw filesUnavailable(context, error);
  }
}

/** Holds a form's `file` on disk while `work({path, size, originalname})` runs. */
export async function withReceivedFile(context, request, work) {
  const location = await locationForUpload(context);
  try {
    return await work(await receive(context, request, location));
  } finally {
    await rm(location, {force: true});
  }
}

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

/** The largest upload must fit twice, since a folder store copies it. */
export async function requireRoomForUpload(context) {
  const folder = await incomingFolder(context);
  await access(folder, constants.W_OK);
  const {bavail, bsize} = await statfs(folder);
  if (bavail * bsize < 2 * MAX_FILE_BYTES) {
    throw new Error(`The disk that holds ${folder} is full`);
  }
}
