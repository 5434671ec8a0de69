import {jwtDecode} from 'jwt-decode';
import pLimit from 'p-limit';
import {createStore} from 'zustand';
import {ApiError, clientOver} from '../api/client';
import {downloadFile} from '../api/files';
import {createSignOuts} from './signOuts';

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

const bearerOf = ({accessToken}) => ({Authorization: `Bearer ${accessToken}`});

/** Who is signed in, and the tokens that their calls carry. */
export async function openSession(device, connection) {
  // With a keychain that cannot be read, the person can still sign in again.
  let tokens = await device.tokens.load().catch(() => null);
  const store = createStore(() => ({person: tokens && personIn(tokens)}));
  const anyone = clientOver(connection.attempt);
  const signOuts = createSignOuts(device, connection);
  // Apart, so that signing out never waits for the network.
  const keychainQueue = pLimit(1);
  const refreshQueue = pLimit(1);

  async function hold(pair, circumstances) {
    const next = {...pair, receivedAt: Date.now()};
    // If it cannot be saved, the session still lasts until the app closes.
    await device.tokens.save(next).catch(() => {});
    tokens = next;
    store.setState({person: personIn(next), ...circumstances}, true);
  }

  async function forget(endedBecause) {
    await device.tokens.clear();
    tokens = null;
    store.setState({person: null, endedBecause}, true);
  }

  async function rotate(workspaceId, circumstances) {
    const sent = tokens;
    if (!sent) {
      throw new ApiError('signed_out');
    }
    const unlessSignedOutSince = change =>
      keychainQueue(() => tokens === sent && change());
    try {
      const pair = await anyone.post('/auth/refresh', {
        refreshToken: sent.refreshToken,
        workspaceId,
      });
      await unlessSignedOutSince(() => hold(pair, circumstances));
    } catch (error) {
      // Only the server's own refusal signs a person out, never the network.
      if (error.code === 'signed_out') {
        await unlessSignedOutSince(() => forget('signedOut'));
      }
      throw error;
    }
  }

  function requireOnline() {
    if (!connection.isOnline()) {
      throw new ApiError('offline');
    }
  }

  /** Of the calls that find the same tokens too old, only the first asks. */
  const refresh = old =>
    refreshQueue(async () => {
      if (tokens === old) {
        requireOnline();
        // A person who is no longer in that workspace is given another, or none.
        await rotate(personIn(old).workspaceId).catch(error =>
          error.code === 'not_found'
            ? rotate(null, {endedBecause: 'removed'})
            : Promise.reject(error),
        );
      }
    });

  /** What was meant for one person and workspace must never reach another. */
  function tokensOf({scope}) {
    if (store.getState().person?.scope !== scope) {
      throw new ApiError('signed_out');
    }
    return tokens;
  }

  /** Runs `call(headers)` as the person, and once more if the token was too old. */
  async function callAs(person, call) {
    requireOnline();
    if (isRunningOut(tokensOf(person))) {
      await refresh(tokens);
    }
    const used = tokensOf(person);
    try {
      return await call(bearerOf(used));
    } catch (error) {
      if (!['signed_out', 'not_a_member'].includes(error.code)) {
        throw error;
      }
      await refresh(used);
      return call(bearerOf(tokensOf(person)));
    }
  }

  return {
    store,
    clientFor: person => ({
      ...clientOver(config =>
        callAs(person, bearer =>
          connection.send({...config, headers: {...config.headers, ...bearer}}),
        ),
      ),
      download: target =>
        callAs(person, headers => downloadFile(device, {...target, headers})),
    }),
    requestCode: email => anyone.post('/auth/code', {email}),
    async signIn(answer) {
      const pair = await anyone.post('/auth/verify', answer);
      await keychainQueue(() => hold(pair));
    },
    requireCurrent(person) {
      tokensOf(person);
    },
    /** `opensOn` is a route to show there, over the Dashboard. */
    switchWorkspace: (workspaceId, opensOn) =>
      refreshQueue(() => rotate(workspaceId, {opensOn})),
    async signOut() {
      const sessionId = tokens && jwtDecode(tokens.accessToken).sid;
      await keychainQueue(forget);
      signOuts.end(sessionId);
    },
  };
}
