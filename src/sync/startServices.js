import pLimit from 'p-limit';
import {createStore} from 'zustand';
import {createConnection} from '../stores/connection';
import {createQueries, refetch} from '../stores/queries';
import {openSession} from '../stores/session';
import {eraseCaches, eraseFormerWorkspaces} from './erasing';
import {openWorkspaceServices} from './workspaceServices';

function servicesOutsideWorkspaces(base) {
  const queries = createQueries();
  return {
    ...base,
    queries,
    sync: () => base.connection.checkIfOffline().then(() => refetch(queries)),
    close: () => queries.cancelQueries(),
  };
}

async function openServices(base) {
  const {device, person} = base;
  if (person) {
    // With no signal this is left until the next launch.
    eraseFormerWorkspaces(base).catch(() => {});
  }
  if (person?.workspaceId) {
    return openWorkspaceServices(base);
  }
  await eraseCaches(device);
  return servicesOutsideWorkspaces(base);
}

/** What to tell a person who did not choose to leave these services. */
function farewellTo({session, copy, outbox}) {
  const {endedBecause: reason} = session.store.getState();
  return (
    reason && {
      reason,
      workspaceName: copy?.store.getState().records.workspace[0]?.name,
      unsent: outbox?.unsent() ?? [],
    }
  );
}

/**
 * Starts the app's workings. The store holds the services for whoever is signed
 * in, and gets a whole new set when the person or their workspace changes.
 */
export async function startServices(device) {
  const connection = createConnection(device);
  const session = await openSession(device, connection);

  function openForCurrentPerson(farewell) {
    const {person, opensOn} = session.store.getState();
    const client = person && session.clientFor(person);
    return openServices({
      device,
      connection,
      session,
      person,
      client,
      opensOn,
      farewell,
    });
  }

  const first = await openForCurrentPerson();
  const store = createStore(() => first);

  async function followSession() {
    const current = store.getState();
    if (current.person?.scope !== session.store.getState().person?.scope) {
      await current.close();
      // The last workspace's alerts name its documents, and lead nowhere now.
      device.alerts.clear().catch(() => {});
      store.setState(await openForCurrentPerson(farewellTo(current)), true);
    }
  }
  const serially = pLimit(1);
  const unsubscribe = session.store.subscribe(() => serially(followSession));
  serially(followSession);

  function stop() {
    unsubscribe();
    connection.close();
    return serially(() => store.getState().close());
  }
  return {store, stop};
}
