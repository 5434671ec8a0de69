import {fetchWorkspaces} from '../api/workspaces';
import {eraseAll, eraseScope, scopesIn} from '../stores/scopedStorage';

/**
 * Leaves only the edits and files that have not reached the server. A part
 * that fails stops no other, and is tried again at each signed-out launch.
 */
export const eraseCaches = ({storage, files, alerts}) =>
  Promise.allSettled([
    eraseAll(storage.cache),
    files.remove('downloads'),
    files.clearTemporary(),
    alerts.clear(),
  ]);

/** Erases all that the phone holds of the person's workspaces, but for those that `listKept` gives. */
export async function eraseWorkspaces({device, person}, listKept = () => []) {
  const {cache, outbox} = device.storage;
  const theirs = [
    ...new Set([...(await scopesIn(cache)), ...(await scopesIn(outbox))]),
  ].filter(scope => scope.startsWith(person.uid));
  const workspaces = await listKept();
  const former = theirs.filter(
    scope => !workspaces.some(({id}) => scope.endsWith(id)),
  );
  for (const scope of former) {
    await device.files.remove(`downloads/${scope}`);
    await device.files.remove(`outbox/${scope}`);
    await device.files.clearTemporary();
    await eraseScope(outbox, scope);
    await eraseScope(cache, scope);
  }
}

export const eraseFormerWorkspaces = services =>
  eraseWorkspaces(services, () => fetchWorkspaces(services.client));
