import {todayIn} from '@foredue/domain/dates';
import {
  NO_RECORDS,
  onDay,
  recordOf,
  withChanges,
} from '@foredue/domain/records';
import pLimit from 'p-limit';
import {createStore} from 'zustand';
import {fetchChanges} from '../api/changes';
import {openCopyStorage} from './copyStorage';

const byId = records => new Map(records.map(record => [record.id, record]));

/**
 * Every record that the person may see, as the server has it. Nothing but
 * GET /changes writes to it. Its store has the `records`, and:
 *   isWhole    whether the first copy has been finished
 *   copied     how many records have come so far, of about `total`
 *   syncedAt   when it was last known to be up to date
 *   error      why the last pull failed
 * `onGone(ids)` hears of records that have left it, and `onGone()` that all have.
 */
export async function openCopy(services, onGone) {
  const {person, closing} = services;
  const client = services.client.cancelledBy(closing);
  const disk = await openCopyStorage(services);
  const store = createStore(() => ({...disk.state, records: NO_RECORDS}));
  let unshown = byId(disk.records);

  /** Brings the records up to date with what has arrived, and with the day. */
  function show(state, earlier = store.getState().records) {
    const workspace = unshown.get(person.workspaceId) ?? earlier.workspace[0];
    const today = workspace && todayIn(workspace.timeZone, new Date());
    const records = today
      ? withChanges(onDay(today, earlier), unshown)
      : earlier;
    unshown = new Map();
    store.setState({...state, records});
  }

  function stateAfter({items, cursor, hasMore, startOver, total}) {
    const before = startOver ? {total, copied: 0} : store.getState();
    return {
      cursor,
      total: before.total,
      copied: before.copied + items.length,
      isWhole: before.isWhole || !hasMore,
      syncedAt: hasMore ? before.syncedAt : Date.now(),
    };
  }

  async function take(page) {
    const state = stateAfter(page);
    const changes = new Map(
      page.items.map(({kind, id, record}) => [
        id,
        record && recordOf(kind, record),
      ]),
    );
    if (page.startOver) {
      const hadCopy = Boolean(store.getState().cursor);
      disk.forgetAll();
      unshown = changes;
      show(state, NO_RECORDS);
      if (hadCopy) {
        onGone();
      }
    } else {
      changes.forEach((record, id) => unshown.set(id, record));
      // Showing takes a pass over every record, so a run of pages is shown once.
      (page.hasMore ? store.setState : show)(state);
      onGone(page.items.filter(({record}) => !record).map(({id}) => id));
    }
    await disk.save(changes, state);
  }

  async function pullEveryPage() {
    let error = null;
    try {
      let page;
      do {
        page = await fetchChanges(client, store.getState().cursor);
        await take(page);
      } while (page.hasMore);
    } catch (failure) {
      error = failure;
    }
    show({error});
    return !error;
  }

  const serially = pLimit(1);
  let queued = null;

  /** Resolves to whether the copy now has all that the server had at the call. */
  function pull() {
    queued ??= serially(() => {
      queued = null;
      return pullEveryPage();
    });
    return queued;
  }

  show();
  return {store, pull, followTheDay: () => show()};
}
