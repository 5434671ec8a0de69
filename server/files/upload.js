import {createHash, randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {text} from '@foredue/domain/schemas/fields';
import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {requirePermission} from '../core/access/membership.js';
import {insertRecord} from '../core/database/records.js';
import {invalid, parse} from '../core/http/refusals.js';
import {withRoomForFile} from '../plans/fairUse.js';
import {discardFile, leavingAnHour} from './cleanup.js';
import {withFileStore} from './fileStore.js';
import {withReceivedFile} from './incoming.js';
import {files} from './tables.js';
import {queueThumbnail} from './thumbnails.js';
import {trueExtensionOf} from './trueType.js';

const naming = z.object({name: text.min(1, 'required').max(255)});

async function hashOfContent(content) {
  const hash = createHash('sha256');
  for await (const part of content) {
    hash.update(part);
  }
  return hash.digest('hex');
}

/** Phones mangle the name in the part's header, so it can come as a field. */
export const uploadedNameOf = ({file, body}) =>
  parse(naming, {name: file.originalname, ...body}).name;

/**
 * Stores a new PDF or picture, and refuses anything else. Each call of `open`
 * gives the content from its start, as the store takes it.
 */
export const storeFile = (context, file) =>
  withRoomForFile(context, file.size, () => writeNewFile(context, file));

async function writeNewFile(context, {name, size, open}) {
  const {db, clock, now, uid} = context;
  const key = `${randomUUID()}.${await trueExtensionOf(open())}`;

  // The row comes first, so that the clean-up soon finds what a crash leaves.
  await insertRecord(context, files, {
    key,
    name,
    size,
    contentHash: await hashOfContent(open()),
    heldBy: uid,
    unusedSince: leavingAnHour(clock.now()),
    createdAt: now,
  });
  try {
    await withFileStore(context, store => store.write(key, 'original', open()));
  } catch (error) {
    await discardFile(context, key);
    throw error;
  }
  await queueThumbnail(context, key);
  await db.update(files).set({unusedSince: now}).where(eq(files.key, key));
  return {fileKey: key, name, size};
}

// The file opens only when it is read, so a store that fails first leaves none open.
async function* contentAt(path) {
  yield* createReadStream(path);
}

export async function uploadFile(context, request) {
  requirePermission(context, 'editItems');
  const stored = await withReceivedFile(context, request, ({path, size}) =>
    storeFile(context, {
      name: uploadedNameOf(request),
      size,
      open: () => contentAt(path),
    }),
  );
  // A caller that has gone never learns the key, and sends the file again.
  if (request.res.closed) {
    await discardFile(context, stored.fileKey);
    throw invalid({file: 'invalid'});
  }
  return stored;
}
