import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {fetchUnreadTotal} from '../../api/messages';
import Tag from '../../components/Tag';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useThread} from './useThreads';

const POLL_MS = 20_000;
const MAX_SHOWN = 99;

export function UnreadCount({count}) {
  const {t} = useTranslation();
  if (!count) {
    return null;
  }
  return (
    <View accessible aria-label={t('chat.unread', {count})}>
      <Tag tone="primary" title={count > MAX_SHOWN ? `${MAX_SHOWN}+` : count} />
    </View>
  );
}

function UnreadInThread({threadId}) {
  return <UnreadCount count={useThread(threadId, POLL_MS).data?.unread} />;
}

export const useUnreadTotal = options =>
  useServerQuery(['unreadTotal'], fetchUnreadTotal, {
    ...options,
    refetchInterval: POLL_MS,
  }).data?.unread ?? 0;

function UnreadInAll() {
  return <UnreadCount count={useUnreadTotal()} />;
}

/** How many messages are unread in the thread, or with no `threadId` in all. */
export default function UnreadTag({threadId}) {
  return threadId ? <UnreadInThread threadId={threadId} /> : <UnreadInAll />;
}
