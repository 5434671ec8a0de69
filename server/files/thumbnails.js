import {addTime} from '@foredue/domain/dates';
import {and, eq, lt} from 'drizzle-orm';
import {queueJob} from '../core/jobs/queue.js';
import {contentOf} from './files.js';
import {files} from './tables.js';

export const queueThumbnail = (context, key) =>
  queueJob(context, 'thumbnail', key);

export async function makeThumbnail(context, key) {
  const {db, reader, fileStore, log} = context;
  let thumbnail = 'ready';
  try {
    const jpeg = await reader.thumbnail(await contentOf(context, key));
    await fileStore.write(key, 'thumbnail', [jpeg]);
  } catch (error) {
    log.info({err: error}, 'a file has no thumbnail');
    thumbnail = 'none';
  }
  await db.update(files).set({thumbnail}).where(eq(files.key, key));
}

/** Queues again the thumbnails whose job died with its server. */
export async function queueLostThumbnails(context) {
  const isLost = and(
    eq(files.thumbnail, 'pending'),
    lt(files.createdAt, addTime(context.now, -2, 'minutes')),
  );
  for (const {key} of await context.db.select().from(files).where(isLost)) {
    await queueThumbnail(context, key);
  }
}
