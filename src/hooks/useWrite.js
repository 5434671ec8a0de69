import {useServices} from './useServices';

export function useWrite() {
  const {client, connection, sync} = useServices();
  return async (call, ...values) => {
    await connection.checkIfOffline();
    const result = await call(client, ...values);
    await sync();
    return result;
  };
}
