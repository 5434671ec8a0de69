import {compact} from 'es-toolkit';
import {useKept, useServices} from '../../hooks/useServices';

/** What is typed and not yet sent, which is still there after a restart. */
export function useDraft(threadId) {
  const {kept} = useServices();
  const key = `draft ${threadId}`;
  const [text = '', setText] = useKept(key);
  return {
    text,
    setText,
    /** Puts a refused message back, before whatever was typed since. */
    restore: refused => setText(compact([refused, kept.get(key)]).join('\n')),
  };
}
