import {listen} from '../server/start.js';

// Windows says EACCES of a port that it has set aside.
const TAKEN = ['EADDRINUSE', 'EACCES'];

/** The port, or another if some program has it. */
export async function freePortLike(port, host) {
  const tryPort = each =>
    listen((_, response) => response.end(), {port: each, host});
  const trial = await tryPort(port).catch(error =>
    TAKEN.includes(error.code) ? tryPort(0) : Promise.reject(error),
  );
  await trial.close();
  return trial.port;
}
