/** Native methods that return nothing, and whose effect JavaScript never sees. */
export const ignoring = (...methods) =>
  Object.fromEntries(methods.map(method => [method, () => {}]));

/** What NativeEventEmitter asks of a module that sends events. */
export const EVENT_SOURCE = ignoring('addListener', 'removeListeners');
