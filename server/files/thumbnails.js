import {addTime} from '@foredue/domain/dates';
import {and, eq, lt} from 'drizzle-orm';
import {queueJob} from '../core/jobs/queue.js';
import {ReadError} from '../reader/readError.js';
import {contentOf} from './files.js';
import {storePart} from './fileStore.js';
import {files} from './tables.js';

const isPending = eq(files.thumbnail, 'pending');

export const queueThumbnail = (context, key) =>
  queueJob(context, 'thumbnail', key);

/** Gives the thumbnail's state. Only the file's own fault is final. */
async function drawThumbnail(context, key) {
  const {reader, log} = context;
  try {
    const jpeg = await reader.thumbnail(await contentOf(context, key));
    await storePart(context, key, 'thumbnail', jpeg);
    return 'ready';
  } catch (error) {
    log.info({err: error}, 'a file has no thumbnail');
    return error instanceof ReadError ? 'none' : 'pending';
  }
}

export async function makeThumbnail(context, key) {
  const thumbnail = await drawThumbnail(context, key);
  await context.db
    .update(files)
    .set({thumbnail})
    .where(and(eq(files.key, key), isPending));
}

/** Queues again the thumbnails whose job died with its server, or found the store away. */
export async function queueLostThumbnails(context) {
  const isLost = and(
    isPending,
    lt(files.createdAt, addTime(context.now, -2, 'minutes')),
  );
  for (const {key} of await context.db.select().from(files).where(isLost)) {
    await queueThumbnail(context, key);
  }
}
