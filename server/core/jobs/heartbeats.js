import {eq} from 'drizzle-orm';
import {heartbeats} from './tables.js';

export async function beat({db, clock}, name) {
  const beatAt = clock.now();
  await db
    .insert(heartbeats)
    .values({name, beatAt})
    .onConflictDoUpdate({target: heartbeats.name, set: {beatAt}});
}

export async function lastBeat({db}, name) {
  const [heartbeat] = await db
    .select()
    .from(heartbeats)
    .where(eq(heartbeats.name, name));
  return heartbeat?.beatAt ?? null;
}
