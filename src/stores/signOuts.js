import {compact} from 'es-toolkit';
import pLimit from 'p-limit';
import {clientOver} from '../api/client';

const KEY = 'endedSessions';

/**
 * Ends sign-ins on the server, now or when it can next be reached. Only their
 * ids are kept meanwhile, which can end a sign-in but not use it.
 */
export function createSignOuts({storage: {preferences}}, connection) {
  const serially = pLimit(1);

  async function endOnServer(newIds) {
    const ids = [
      ...JSON.parse((await preferences.getItem(KEY)) ?? '[]'),
      ...newIds,
    ];
    if (ids.length > 0) {
      await preferences.setItem(KEY, JSON.stringify(ids));
      for (const sessionId of ids) {
        await clientOver(connection.attempt).post('/auth/sign-out', {
          sessionId,
        });
      }
      await preferences.setItem(KEY, '[]');
    }
  }
  const end = (...ids) =>
    serially(() => endOnServer(compact(ids))).catch(() => {});

  connection.onReconnect(end);
  end();
  return {end};
}
