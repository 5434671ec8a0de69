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
