import {useServices} from './useServices';

/**
 * Gives `write(call, ...values)`, for the writes that need a connection. It
 * resolves once the screens have been brought up to date.
 */
export function useWrite() {
  const {client, connection, sync} = useServices();
  return async (call, ...values) => {
    await connection.checkIfOffline();
    const result = await call(client, ...values);
    await sync();
    return result;
  };
}
