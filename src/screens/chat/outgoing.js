// A message is outgoing from when it is written until it is fetched back. Its
// state is its edit's, 'waiting' or 'refused', and then 'sent'.

const queuedIn = (threadId, edits) =>
  edits
    .filter(({kind, body}) => kind === 'message' && body.threadId === threadId)
    .map(({body, state, authorUid, madeAt}) => ({
      ...body,
      state,
      authorUid,
      createdAt: madeAt,
    }));

const isAmong = (messages, {id}) => messages.some(each => each.id === id);

/** A message that left the queue was sent, unless it was refused and discarded. */
export function followQueue(outgoing, threadId, edits) {
  const queued = queuedIn(threadId, edits);
  const sent = outgoing
    .filter(message => message.state !== 'refused' && !isAmong(queued, message))
    .map(message => ({...message, state: 'sent'}));
  return [...sent, ...queued];
}

/** What was sent before a fetched message is on one of the pages before it. */
export function stillToFetch(outgoing, fetched) {
  const lastFetched = outgoing.findLastIndex(each => isAmong(fetched, each));
  return outgoing.filter(
    (message, index) => index > lastFetched || message.state === 'refused',
  );
}
