import {createStore} from 'zustand';
import {ApiError, createSender} from '../api/client';

const CHECK_EVERY_MS = 5000;

/** Knows whether the server can be reached. One that times out cannot. */
export function createConnection({serverUrl, connectivity}) {
  const store = createStore(() => ({isOnline: true}));
  const isOnline = () => store.getState().isOnline;
  const sendOverHttp = createSender(serverUrl);

  async function attempt(config) {
    try {
      const body = await sendOverHttp(config);
      store.setState({isOnline: true});
      return body;
    } catch (error) {
      if (error.code === 'unavailable') {
        // Only this call may have failed, or a Wi-Fi sign-in page may answer them all.
        await checkHealth();
      } else if (error instanceof ApiError) {
        store.setState({isOnline: error.code !== 'offline'});
      }
      throw error;
    }
  }

  /**
   * Whether the server is well. Any answer of its own means online. No answer
   * changes nothing, since a later check may have got through while this one hung.
   */
  async function checkHealth() {
    const failure = await sendOverHttp({url: '/health'}).then(
      () => null,
      error => error,
    );
    if (failure?.code !== 'offline') {
      store.setState({isOnline: failure?.code !== 'unavailable'});
    }
    return !failure;
  }

  async function checkIfOffline() {
    if (!isOnline()) {
      await checkHealth();
    }
  }

  const timer = setInterval(checkIfOffline, CHECK_EVERY_MS);
  const unsubscribe = connectivity.subscribe(isConnected =>
    isConnected ? checkIfOffline() : store.setState({isOnline: false}),
  );

  return {
    store,
    isOnline,
    checkHealth,
    checkIfOffline,
    attempt,
    /** Fails at once while offline, so that no screen waits for a timeout. */
    send: config =>
      isOnline() ? attempt(config) : Promise.reject(new ApiError('offline')),
    onReconnect: listener =>
      store.subscribe(
        (now, before) => now.isOnline && !before.isOnline && listener(),
      ),
    close() {
      clearInterval(timer);
      unsubscribe();
    },
  };
}
