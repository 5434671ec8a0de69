import {fetchWorkspaces} from '../api/workspaces';
import {eraseScope, scopesIn} from '../stores/shelf';

/** Leaves only the edits and files that have not reached the server. */
export const eraseCaches = ({storage, files, alerts}) =>
  Promise.all([
    storage.cache.clear(),
    files.remove('downloads'),
    files.remove('exports'),
    alerts.clear(),
  ]);

/** Erases all that the phone holds of workspaces that the person has left. */
export async function eraseFormerWorkspaces({device, person, client}) {
  const {cache, outbox} = device.storage;
  const theirs = [
    ...(await scopesIn(cache)),
    ...(await scopesIn(outbox)),
  ].filter(scope => scope.startsWith(person.uid));
  const workspaces = await fetchWorkspaces(client);
  const former = theirs.filter(
    scope => !workspaces.some(({id}) => scope.endsWith(id)),
  );
  for (const scope of former) {
    await device.files.remove(`downloads/${scope}`);
    await device.files.remove(`outbox/${scope}`);
    await device.files.remove('exports');
    await eraseScope(outbox, scope);
    await eraseScope(cache, scope);
  }
}
