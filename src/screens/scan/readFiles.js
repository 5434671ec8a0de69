import {SCAN_SECONDS} from '@foredue/domain/files';
import {fetchScan, startScan} from '../../api/files';
import {isLocalKey} from '../../stores/uploads';
import {wait} from '../../utils/wait';

const POLL_EVERY_MS = 2000;
// Most PDFs are read well within this, so the first look comes early.
const FIRST_POLL_MS = 700;

/** The scan once it has ended, or nothing after the time limit. A lost poll is only a poll too few. */
async function untilRead({client, connection}, id, signal) {
  const deadline = Date.now() + SCAN_SECONDS * 1000;
  await wait(FIRST_POLL_MS);
  while (Date.now() < deadline && !signal.aborted) {
    await connection.checkIfOffline();
    const scan = await fetchScan(client, id).catch(() => null);
    if (scan && scan.state !== 'pending') {
      return scan;
    }
    await wait(POLL_EVERY_MS);
  }
}

/** Has the files read as one paper. Gives {scan}, or {failure, error} with the step that failed. */
export async function readFiles(services, fileKeys, purpose, signal) {
  const {client, uploads} = services;
  let failure = 'uploadFailed';
  try {
    const keys = await Promise.all(
      fileKeys.map(key => (isLocalKey(key) ? uploads.upload(key) : key)),
    );
    failure = 'failed';
    const {id} = await startScan(client.cancelledBy(signal), keys, purpose);
    const scan = await untilRead(services, id, signal);
    return scan?.state === 'done' ? {scan} : {failure};
  } catch (error) {
    return {failure, error};
  }
}
