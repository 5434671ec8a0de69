import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useDevice = () => useServices().device;

export const useIsOnline = () =>
  useStore(useServices().connection.store, state => state.isOnline);

/** [value, setValue] for something that only this phone knows. It outlives a restart. */
export function useKept(key) {
  const {kept} = useServices();
  return [
    useStore(kept.store, values => values[key]),
    value => kept.set(key, value),
  ];
}

export const useEdits = () =>
  useStore(useServices().outbox.store, state => state.edits);
