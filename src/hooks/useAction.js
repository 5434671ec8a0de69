import {useMutation} from '@tanstack/react-query';
import {showError} from '../components/toasts';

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
