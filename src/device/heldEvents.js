/** Events that can come before any screen listens. They wait for the first that does. */
export function createHeldEvents() {
  const listeners = new Set();
  const waiting = [];

  return {
    emit(event) {
      if (listeners.size === 0) {
        waiting.push(event);
      }
      listeners.forEach(listener => listener(event));
    },

    subscribe(listener) {
      listeners.add(listener);
      waiting.splice(0).forEach(event => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
