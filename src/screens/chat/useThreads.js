import {fetchThread, fetchThreads} from '../../api/messages';
import {useServerList, useServerQuery} from '../../hooks/useServerQuery';

const THREAD_POLL_MS = 3000;
const LIST_POLL_MS = 5000;

export const useThreads = () =>
  useServerList(['threads'], fetchThreads, {refetchInterval: LIST_POLL_MS});

/** A thread's title, last message, unread count and members. */
export const useThread = (threadId, refetchInterval = THREAD_POLL_MS) =>
  useServerQuery(
    ['thread', threadId],
    client => fetchThread(client, threadId),
    {
      refetchInterval,
    },
  );
