import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {rm} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {promisify} from 'node:util';
import {FILE_TYPES, MAX_FILE_BYTES} from '@foredue/domain/files';
import {text} from '@foredue/domain/schemas/fields';
import {fileTypeFromBuffer} from 'file-type';
import multer from 'multer';
import {z} from 'zod';
import {requirePermission} from '../core/access/membership.js';
import {insertRecord} from '../core/database/records.js';
import {Refusal, invalid, parse} from '../core/http/refusals.js';
import {incomingStorage} from './incoming.js';
import {files} from './tables.js';
import {queueThumbnail} from './thumbnails.js';

const TELLING_BYTES = 4100;
const ROOM_FOR_PART_HEADERS = 16 * 1024;

const readForm = promisify(
  multer({
    storage: incomingStorage,
    defParamCharset: 'utf8',
    limits: {fileSize: MAX_FILE_BYTES, files: 1, fields: 4, fieldSize: 1024},
  }).single('file'),
);

const naming = z.object({name: text.min(1, 'required').max(255)});

async function receive(request, response) {
  const tooLarge = new Refusal(413, 'file_too_large');
  const announced = Number(request.get('Content-Length'));
  if (announced > MAX_FILE_BYTES + ROOM_FOR_PART_HEADERS) {
    throw tooLarge;
  }
  try {
    await readForm(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      throw tooLarge;
    }
    // Trouble with our own disk is not the caller's mistake.
    throw error.syscall ? error : invalid({file: 'invalid'});
  }
  if (!request.file) {
    throw invalid({file: 'required'});
  }
  return request.file;
}

// Some billing systems write stray bytes first. Viewers allow 1,024 of them.
const hasPdfHeader = start =>
  /^[^]{0,1024}%PDF-/.test(start.toString('latin1'));

// These can hold a PDF just as near their start.
const ARCHIVES = ['zip', 'tar', 'rar', '7z'];

/** The type is judged by the content, whatever the file is called. */
async function trueExtensionOf({path, size}) {
  if (size === 0) {
    throw new Refusal(400, 'file_empty');
  }
  const start = await buffer(createReadStream(path, {end: TELLING_BYTES}));
  const detected = (await fileTypeFromBuffer(start))?.ext;
  const extension =
    !FILE_TYPES[detected] && !ARCHIVES.includes(detected) && hasPdfHeader(start)
      ? 'pdf'
      : detected;
  if (!FILE_TYPES[extension]) {
    const values = extension && {
      context: 'known',
      type: extension.toUpperCase(),
    };
    throw new Refusal(415, 'file_type', {values});
  }
  return extension;
}

export async function uploadFile(context, request) {
  requirePermission(context, 'editItems');
  const received = await receive(request, request.res);
  try {
    // Phones mangle the name in the part's header, so it can come as a field.
    const {name} = parse(naming, {
      name: received.originalname,
      ...request.body,
    });
    const key = `${randomUUID()}.${await trueExtensionOf(received)}`;
    // The row comes first, so that a crash leaves no bytes that none knows of.
    await insertRecord(context, files, {
      key,
      name,
      size: received.size,
      heldBy: context.uid,
      unusedSince: context.now,
      createdAt: context.now,
    });
    await context.fileStore.write(
      key,
      'original',
      createReadStream(received.path),
    );
    await queueThumbnail(context, key);
    return {fileKey: key, name, size: received.size};
  } finally {
    await rm(received.path, {force: true});
  }
}
