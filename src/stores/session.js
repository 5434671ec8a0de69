import {jwtDecode} from 'jwt-decode';
import {createStore} from 'zustand';
import {ApiError, clientOver} from '../api/client';

const RENEW_EARLY_MS = 30_000;

/** A `scope` names one person in one workspace, on the phone's disk too. */
function personIn({accessToken}) {
  const {sub: uid, email, workspaceId} = jwtDecode(accessToken);
  return {uid, email, workspaceId, scope: `${uid}.${workspaceId}`};
}

// Counted from when it arrived, so a phone whose clock is wrong still works.
function isRunningOut({accessToken, receivedAt}) {
  const {exp, iat} = jwtDecode(accessToken);
  return Date.now() > receivedAt + (exp - iat) * 1000 - RENEW_EARLY_MS;
}

export async function openSession(device, connection) {
  let tokens = await device.tokens.load();
  let refreshing = null;
  const store = createStore(() => ({person: tokens && personIn(tokens)}));
  const open = clientOver(connection.attempt);

  async function hold(pair) {
    const next = pair && {...pair, receivedAt: Date.now()};
    await (next ? device.tokens.save(next) : device.tokens.clear());
    tokens = next;
    store.setState({person: tokens && personIn(tokens)});
  }

  async function rotate(workspaceId) {
    const {refreshToken} = tokens;
    const isStillHeld = () => tokens?.refreshToken === refreshToken;
    try {
      const pair = await open.post('/auth/refresh', {
        refreshToken,
        workspaceId,
      });
      if (isStillHeld()) {
        await hold(pair);
      }
    } catch (error) {
      // Only the server's own refusal signs a person out, never the network.
      if (error.code === 'signed_out' && isStillHeld()) {
        await hold(null);
      }
      throw error;
    }
  }

  /** However many calls need a new token at once, one request fetches it. */
  function refresh(workspaceId) {
    refreshing ??= rotate(workspaceId).finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  /** Runs a call with an access token, and once more if that was too old. */
  async function withToken({scope}, call) {
    function current() {
      // What was meant for one workspace must never reach another.
      if (store.getState().person?.scope !== scope) {
        throw new ApiError('signed_out');
      }
      return tokens;
    }

    if (isRunningOut(current()) && connection.isOnline()) {
      await refresh();
    }
    const used = current();
    try {
      return await call(used.accessToken);
    } catch (error) {
      // A refresh also moves a removed person out of the workspace.
      if (!['signed_out', 'not_a_member'].includes(error.code)) {
        throw error;
      }
      if (current() === used) {
        await refresh();
      }
      return call(current().accessToken);
    }
  }

  const bearer = token => ({Authorization: `Bearer ${token}`});

  async function download({url, path}, token) {
    if (!connection.isOnline()) {
      throw new ApiError('offline');
    }
    const {status, size} = await device.files
      .download({url: device.serverUrl + url, path, headers: bearer(token)})
      .catch(() => Promise.reject(new ApiError('offline')));
    if (status !== 200) {
      throw new ApiError(
        {401: 'signed_out', 404: 'not_found'}[status] ?? 'unavailable',
      );
    }
    return {size};
  }

  return {
    store,
    clientFor: person => ({
      ...clientOver(config =>
        withToken(person, token =>
          connection.send({
            ...config,
            headers: {...config.headers, ...bearer(token)},
          }),
        ),
      ),
      download: target => withToken(person, token => download(target, token)),
    }),
    requestCode: email => open.post('/auth/code', {email}),
    signIn: async answer => hold(await open.post('/auth/verify', answer)),
    async switchWorkspace(workspaceId) {
      await refreshing;
      await refresh(workspaceId);
    },
    async signOut() {
      const {refreshToken} = tokens;
      await hold(null);
      // With no signal the session stays on the server, but its token is gone.
      open.post('/auth/sign-out', {refreshToken}).catch(() => {});
    },
  };
}
