import {openDownloads} from '../stores/downloads';
import {openKeptValues} from '../stores/keptValues';
import {openQueries, refetch} from '../stores/queries';
import {createUploads} from '../stores/uploads';
import {openCopy} from './copy';
import {createFileKeeper} from './fileKeeper';
import {openOutbox} from './outbox';
import {upgradeCaches} from './upgrade';

const PULL_EVERY_MS = 15_000;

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
  services.kept = await openKeptValues(services);
  await upgradeCaches(services);
  const {queries, forgetAnswers} = await openQueries(services);
  services.copy = await openCopy(services, forgetAnswers);
  services.downloads = await openDownloads(services);
  services.uploads = createUploads(services);
  services.outbox = await openOutbox(services, refresh);
  const {connection, copy, outbox} = services;
  const keepFiles = createFileKeeper(services);
  const askAgain = () => refetch(queries, {predicate: isWorthAskingAgain});

  /** Gives whether anything has changed. */
  async function pull() {
    const {records} = copy.store.getState();
    await outbox.settleSentBy(copy.pull);
    return copy.store.getState().records !== records;
  }

  async function refresh() {
    await Promise.all([pull(), askAgain()]);
    keepFiles();
  }

  /** Sends what waits here, and fetches what changed elsewhere. */
  async function sync() {
    copy.followTheDay();
    await connection.checkIfOffline();
    outbox.flush();
    await refresh();
  }

  async function poll() {
    outbox.flush();
    if (await pull()) {
      askAgain();
    }
    // Also with no change, since Wi-Fi may have come, or a download failed.
    keepFiles();
  }

  const timer = setInterval(poll, PULL_EVERY_MS);
  const unsubscribe = connection.onReconnect(sync);
  outbox.flush();
  pull().then(keepFiles);

  function close() {
    clearInterval(timer);
    unsubscribe();
    closer.abort();
    return queries.cancelQueries();
  }

  return {...services, queries, keepFiles, sync, close};
}
