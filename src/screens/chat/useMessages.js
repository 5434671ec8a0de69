import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {fetchMessages, markThreadRead} from '../../api/messages';
import {useServerList} from '../../hooks/useServerQuery';
import {useServices} from '../../hooks/useServices';
import {refetch} from '../../stores/queries';

const messagesKey = threadId => ['server', 'messages', threadId];

const newestPageOf = loaded =>
  loaded && {
    pages: loaded.pages.slice(0, 1),
    pageParams: loaded.pageParams.slice(0, 1),
  };

function useMarkRead(threadId) {
  const {client, queries} = useServices();
  return useMutation({
    mutationFn: position => markThreadRead(client, threadId, position),
    onSuccess() {
      for (const name of ['thread', 'threads', 'unreadTotal', 'inbox']) {
        refetch(queries, {queryKey: ['server', name]});
      }
    },
  }).mutate;
}

/**
 * {data, error, loadMore} for a thread's messages, newest first. Only `thread`,
 * from useThread, is polled: they are fetched again when it tells of a new one,
 * and marked read once they are on show. With `landsOn`, a message's position,
 * they reach back to it, and only those given to `onSeen` count as on show.
 */
export function useMessages(threadId, thread, landsOn) {
  const {queries} = useServices();
  const isFocused = useIsFocused();
  const markRead = useMarkRead(threadId);
  const list = useServerList(['messages', threadId], (client, page) =>
    fetchMessages(client, {threadId, ...page}),
  );
  const newest = list.data?.[0]?.position ?? 0;
  const [lastSeen, setLastSeen] = useState(landsOn || Infinity);
  const readUpTo = Math.min(newest, lastSeen);
  const isShort = list.data?.at(-1)?.position > landsOn;
  const isBehind = thread.data?.lastMessage?.position > newest;
  const hasUnread = thread.data?.unread > 0;
  // What fails below is tried again after the next poll.
  const polledAt = thread.dataUpdatedAt;

  useEffect(() => {
    if (isBehind) {
      const queryKey = messagesKey(threadId);
      queries.invalidateQueries({queryKey}, {cancelRefetch: false});
    } else if (
      hasUnread &&
      readUpTo > 0 &&
      isFocused &&
      AppState.currentState === 'active'
    ) {
      markRead(readUpTo);
    }
  }, [
    hasUnread,
    isBehind,
    isFocused,
    markRead,
    readUpTo,
    polledAt,
    queries,
    threadId,
  ]);

  // Or each later visit would fetch every page that was ever scrolled through.
  useEffect(
    () => () => queries.setQueryData(messagesKey(threadId), newestPageOf),
    [queries, threadId],
  );
  const {loadMore, error} = list;
  useEffect(() => {
    if (isShort && !error) {
      loadMore();
    }
  }, [isShort, error, loadMore]);

  const isStillLooking = (isShort || newest < landsOn) && !error;
  return {
    ...list,
    data: isStillLooking ? undefined : list.data,
    onSeen: position => setLastSeen(seen => Math.max(seen, position)),
  };
}
