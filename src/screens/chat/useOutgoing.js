import {useEffect, useMemo, useState} from 'react';
import {useServices} from '../../hooks/useServices';
import {creating} from '../../sync/edits';
import {followQueue, stillToFetch} from './outgoing';

/** Gives `send({text, mentions})`, and the messages to show after the fetched ones. */
export function useOutgoing(threadId, fetched) {
  const {outbox} = useServices();
  const [written, setWritten] = useState(() =>
    followQueue([], threadId, outbox.store.getState().edits),
  );
  useEffect(
    () =>
      outbox.store.subscribe(({edits}) =>
        setWritten(earlier => followQueue(earlier, threadId, edits)),
      ),
    [outbox, threadId],
  );
  useEffect(() => {
    setWritten(earlier => stillToFetch(earlier, fetched));
  }, [fetched]);

  const send = ({text, mentions}) =>
    outbox.save(creating('message', {threadId, text, mentions}, text));
  const outgoing = useMemo(
    () => stillToFetch(written, fetched),
    [written, fetched],
  );
  return {outgoing, send};
}
