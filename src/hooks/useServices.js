import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useDevice = () => useServices().device;

export const useIsOnline = () =>
  useStore(useServices().connection.store, state => state.isOnline);

export const useEdits = () =>
  useStore(useServices().outbox.store, state => state.edits);
