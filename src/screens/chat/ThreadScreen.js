import {GENERAL} from '@foredue/domain/schemas/messages';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import {ReadOnlyBanner} from '../../components/RecordBanners';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import {useWorkspace} from '../../hooks/useWorkspace';
import Composer from './Composer';
import MessageList from './MessageList';
import {useMessages} from './useMessages';
import {useOutgoing} from './useOutgoing';
import {useThread} from './useThreads';

const NOTHING = [];

function NoMessages({query}) {
  const {t} = useTranslation();
  const {can} = useWorkspace();
  return (
    <Scroll>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="message-outline"
            title={t('chat.noMessages')}
            text={t(
              can('writeChat')
                ? 'chat.noMessagesText'
                : 'chat.noMessagesToRead',
            )}
          />
        )}
      </Loaded>
    </Scroll>
  );
}

function WhyReadOnly() {
  const {t} = useTranslation();
  return useWorkspace().me.role === 'viewer' ? (
    <Banner tone="neutral" icon="eye-outline" text={t('chat.viewersRead')} />
  ) : (
    <ReadOnlyBanner />
  );
}

function headingsOf(t, threadId, title) {
  if (threadId === GENERAL) {
    return {title: t('chat.general'), subtitle: t('chat.generalText')};
  }
  return {title: t('documents.thread'), subtitle: title};
}

export default function ThreadScreen({navigation, route}) {
  const {threadId, landsOn} = route.params;
  const {t} = useTranslation();
  const {me, can, members: team} = useWorkspace();
  const list = useRef(null);
  const thread = useThread(threadId);
  const history = useMessages(threadId, thread, landsOn);
  const fetched = history.data ?? NOTHING;
  const {outgoing, send} = useOutgoing(threadId, fetched);
  const messages = useMemo(
    () => [...fetched].reverse().concat(outgoing),
    [fetched, outgoing],
  );
  // With no signal anyone is offered, and the server leaves out who cannot see the thread.
  const {title, documentId, members = team} = thread.data ?? {};

  if (thread.error?.status === 404) {
    return (
      <Screen title={t('documents.thread')}>
        <NoMessages query={{error: thread.error}} />
      </Screen>
    );
  }

  function sendAndShow(message) {
    list.current?.scrollToEnd({animated: false});
    return send(message);
  }

  return (
    <Screen
      {...headingsOf(t, threadId, title)}
      actions={[
        documentId && {
          icon: 'file-document-outline',
          label: t('chat.openDocument'),
          onPress: () => navigation.push('Document', {id: documentId}),
        },
      ]}
      footer={
        can('writeChat') ? (
          <Composer
            threadId={threadId}
            members={members.filter(({uid}) => uid !== me.uid)}
            onSend={sendAndShow}
          />
        ) : (
          <WhyReadOnly />
        )
      }>
      {messages.length > 0 ? (
        <MessageList
          ref={list}
          messages={messages}
          landsOn={landsOn}
          onSeen={history.onSeen}
          onLoadEarlier={history.loadMore}
        />
      ) : (
        <NoMessages query={history} />
      )}
    </Screen>
  );
}
