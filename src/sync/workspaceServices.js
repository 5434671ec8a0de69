import {openDownloads} from '../stores/downloads';
import {openQueries, refetch} from '../stores/queries';
import {openRecords} from '../stores/records';
import {createUploads} from '../stores/uploads';
import {openOutbox} from './outbox';

const RESEND_EVERY_MS = 30_000;

// What failed is asked for again too, such as a file that was opened offline.
const isWorthAskingAgain = ({queryKey, state}) =>
  queryKey[0] === 'server' || state.status === 'error';

/**
 * All that the phone keeps for one person in one workspace. `closing` is a
 * signal that ends their calls when that person signs out or moves on.
 */
export async function openWorkspaceServices(base) {
  const closer = new AbortController();
  const services = {...base, closing: closer.signal};
  services.queries = await openQueries(services);
  services.records = await openRecords(services);
  services.downloads = await openDownloads(services);
  services.uploads = createUploads(services);
  services.outbox = await openOutbox(services, fetchChanges);
  const {connection, queries, downloads, outbox} = services;

  function fetchChanges() {
    downloads.followRenewals();
    return refetch(queries, {predicate: isWorthAskingAgain});
  }

  /** Sends what waits here, and fetches what changed elsewhere. */
  async function sync() {
    await connection.checkIfOffline();
    outbox.flush();
    await fetchChanges();
  }

  const timer = setInterval(outbox.flush, RESEND_EVERY_MS);
  const unsubscribe = connection.onReconnect(sync);
  outbox.flush();
  downloads.followRenewals();

  function close() {
    clearInterval(timer);
    unsubscribe();
    closer.abort();
    return queries.cancelQueries();
  }
  return {...services, sync, close};
}
