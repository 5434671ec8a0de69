import {useMutation} from '@tanstack/react-query';
import {showError} from '../components/toasts';
import {useServices} from './useServices';

/** Something that a tap sets off with `run(argument)`. A failure is a toast. */
export function useAction(action) {
  const {mutate, isPending, variables} = useMutation({
    mutationFn: action,
    onError: showError,
  });
  return {
    run: argument => mutate(argument),
    isRunning: isPending,
    runningWith: isPending ? variables : undefined,
  };
}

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
