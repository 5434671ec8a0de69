/**
 * A PushService for tests and the preview. Set `token` and
 * `isPermissionGranted` to script its answers; `emit` delivers a message.
 */
export function createFakePush() {
  const listeners = new Set();

  const push = {
    token: null,
    isPermissionGranted: true,

    requestPermission: async () => push.isPermissionGranted,
    getToken: async () => push.token,

    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    emit(message) {
      listeners.forEach(listener => listener(message));
    },
  };

  return push;
}
