// How values cross between the app's engine and the one that runs worklets. A
// value is packed as an opaque reference, and unpacked anew in either engine.
import {mapValues, memoize, once, zip} from 'es-toolkit';

export function createSerializables({appEngine, uiEngine}) {
  const makers = new WeakMap();
  const cells = new WeakMap();

  /** `make(global)` builds the value in the engine that has that global object. */
  function pack(make, reference = {__serializableRef: true}) {
    makers.set(reference, make);
    return reference;
  }
  // A hole in an array has no reference.
  const unpack = (reference, global) =>
    reference && makers.get(reference)(global);

  const unpackList = (items, global) =>
    global.Array.from(items, item => unpack(item, global));
  const unpackFields = (fields, global) =>
    Object.assign(
      new global.Object(),
      mapValues(fields, field => unpack(field, global)),
    );

  const packAsItIs = value => pack(() => value);
  const packList = items => pack(global => unpackList(items, global));

  function packObject(fields, isRetained) {
    const make = global => unpackFields(fields, global);
    return pack(isRetained ? memoize(make) : make);
  }

  const packWorklet = fields =>
    pack(
      memoize(global => global.__valueUnpacker(unpackFields(fields, global))),
    );

  function packAppFunction(appFunction) {
    const make = global =>
      global === appEngine.global
        ? appFunction
        : pack(make, global.__remoteFunctionUnpacker(appFunction.name));
    return pack(make);
  }

  /** One value that both engines read and write. Only a fixed one is held unpacked. */
  function createSynchronizable(value, isFixed) {
    const cell = {value, isFixed};
    function newReference() {
      const reference = pack(make, {});
      cells.set(reference, cell);
      return reference;
    }
    const make = global =>
      global.__synchronizableUnpacker(newReference(), isFixed);
    return newReference();
  }

  /** A value that lives in the UI engine, and that the app's engine asks for. */
  function createShareable(hostId, initial, _isEager, forHost, forGuest) {
    const ui = uiEngine.global;
    const hosted = once(() =>
      ui.__shareableHostUnpacker(unpack(initial, ui), unpack(forHost, ui)),
    );
    const make = global =>
      global === ui
        ? hosted()
        : global.__shareableGuestUnpacker(
            hostId,
            pack(make),
            unpack(forGuest, global),
          );
    return pack(make);
  }

  function methodsFor(ownGlobal) {
    function readCell(reference) {
      const {value, isFixed} = cells.get(reference);
      return isFixed ? value : unpack(value, ownGlobal);
    }
    function writeCell(reference, value) {
      cells.get(reference).value = value;
    }

    return {
      createSerializableUndefined: () => packAsItIs(undefined),
      createSerializableNull: () => packAsItIs(null),
      createSerializableBoolean: packAsItIs,
      createSerializableNumber: packAsItIs,
      createSerializableString: packAsItIs,
      createSerializableArray: packList,
      createSerializableObject: packObject,
      createSerializableWorklet: packWorklet,
      createSerializableNonWorkletFunction: packAppFunction,
      createSerializableLEGACY: fields =>
        fields.__workletHash ? packWorklet(fields) : packObject(fields),
      createSerializableRegExp: (pattern, flags) =>
        pack(global => new global.RegExp(pattern, flags)),
      createSerializableSet: items =>
        pack(global => new global.Set(unpackList(items, global))),
      createSerializableMap: (keys, values) =>
        pack(
          global =>
            new global.Map(
              zip(unpackList(keys, global), unpackList(values, global)),
            ),
        ),
      createShareable,
      createSynchronizable,
      synchronizableGetDirty: readCell,
      synchronizableGetBlocking: readCell,
      synchronizableSetDirty: writeCell,
      synchronizableSetBlocking: writeCell,
    };
  }

  return {unpack, methodsFor};
}
