import {Router} from 'express';
import {answer} from '../http/handlers.js';
import {Refusal} from '../http/refusals.js';
import {lastBeat} from './heartbeats.js';

const MINUTES_UNTIL_STALLED = 5;

async function checkHealth(context) {
  const {now, startedAt} = context;
  const sweptAt = await lastBeat(context, 'sweep').catch(() => {
    throw new Refusal(503, 'database_unavailable');
  });
  // A server that has just started has not had the time to sweep.
  const isRecent = instant =>
    Math.abs(now - instant) < MINUTES_UNTIL_STALLED * 60_000;
  if (!isRecent(sweptAt) && !isRecent(startedAt)) {
    throw new Refusal(503, 'sweep_stalled');
  }
  return {sweptAt};
}

export const healthRoutes = Router().get('/health', answer(checkHealth));
