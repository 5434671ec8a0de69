import {addTime} from '@foredue/domain/dates';
import {Router} from 'express';
import {answer} from '../http/handlers.js';
import {Refusal} from '../http/refusals.js';
import {heartbeats} from './tables.js';

const MINUTES_UNTIL_STALLED = 5;

async function checkHealth({db, now, startedAt}) {
  const [heartbeat] = await db
    .select()
    .from(heartbeats)
    .catch(() => {
      throw new Refusal(503, 'database_unavailable');
    });
  const sweptAt = heartbeat?.beatAt ?? null;
  // A server that has just started has not had the time to sweep.
  const isRecent = instant =>
    instant > addTime(now, -MINUTES_UNTIL_STALLED, 'minutes');
  if (!isRecent(sweptAt) && !isRecent(startedAt)) {
    throw new Refusal(503, 'sweep_stalled');
  }
  return {sweptAt};
}

export const healthRoutes = Router().get('/health', answer(checkHealth));
