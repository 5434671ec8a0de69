import {create} from 'zustand';
import {useServices} from '../../hooks/useServices';

const useDrafts = create(() => ({}));

/** What is typed and not yet sent, which is still there on coming back. */
export function useDraft(threadId) {
  const key = `${useServices().person.scope} ${threadId}`;
  return {
    text: useDrafts(drafts => drafts[key] ?? ''),
    setText: text => useDrafts.setState({[key]: text}),
    /** Puts a refused message back, before whatever was typed since. */
    restore: text =>
      useDrafts.setState(drafts => ({
        [key]: [text, drafts[key]].filter(Boolean).join('\n'),
      })),
  };
}
