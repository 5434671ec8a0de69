import {withTimeout} from 'es-toolkit';
import {Router} from 'express';
import {answer} from '../http/handlers.js';
import {Refusal} from '../http/refusals.js';
import {lastBeat} from './heartbeats.js';

const MINUTES_UNTIL_STALLED = 5;
// Something frozen neither answers nor fails.
const LONGEST_WAIT_MS = 3000;

async function checkHealth(context) {
  const {now, startedAt, checkFileStore} = context;
  const [database, fileStore] = await Promise.allSettled([
    withTimeout(() => lastBeat(context, 'sweep'), LONGEST_WAIT_MS),
    withTimeout(() => checkFileStore(context), LONGEST_WAIT_MS),
  ]);
  if (database.status === 'rejected') {
    throw new Refusal(503, 'database_unavailable');
  }
  if (fileStore.status === 'rejected') {
    throw new Refusal(503, 'files_unavailable');
  }
  const sweptAt = database.value;
  // A server that has just started has not had the time to sweep.
  const isRecent = instant =>
    Math.abs(now - instant) < MINUTES_UNTIL_STALLED * 60_000;
  if (!isRecent(sweptAt) && !isRecent(startedAt)) {
    throw new Refusal(503, 'sweep_stalled');
  }
  return {sweptAt};
}

export const healthRoutes = Router().get('/health', answer(checkHealth));
