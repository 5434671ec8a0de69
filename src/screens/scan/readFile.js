import {SCAN_SECONDS} from '@foredue/domain/files';
import {fetchScan, startScan} from '../../api/files';
import {wait} from '../../utils/wait';

const POLL_EVERY_MS = 2000;
// Most PDFs are read well within this, so the first look comes early.
const FIRST_POLL_MS = 700;

/** Uploads a file and has it read. Rejects on a failure or after the time limit. */
export async function readFile({client, uploads}, localKey) {
  const {id} = await startScan(client, await uploads.upload(localKey));
  const deadline = Date.now() + SCAN_SECONDS * 1000;
  await wait(FIRST_POLL_MS);
  let scan = await fetchScan(client, id);
  while (scan.state === 'pending' && Date.now() < deadline) {
    await wait(POLL_EVERY_MS);
    scan = await fetchScan(client, id);
  }
  if (scan.state !== 'done') {
    throw new Error(`The scan is ${scan.state}`);
  }
  return scan;
}
