import {followQueue, stillToFetch} from './outgoing';

const edit = (id, state, threadId = 'general') => ({
  kind: 'message',
  state,
  body: {id, threadId},
});

/** What is outgoing in the channel once the queue has been each of these. */
const after = (...queues) =>
  queues.reduce(
    (outgoing, edits) => followQueue(outgoing, 'general', edits),
    [],
  );

test("only the thread's own messages are taken from the queue", () => {
  const others = [edit('b', 'waiting', 'lease'), {kind: 'document'}];
  expect(after([edit('a', 'waiting'), ...others])).toMatchObject([{id: 'a'}]);
});

test('a sent message keeps its place until it is fetched', () => {
  const second = edit('b', 'waiting');
  const outgoing = after([edit('a', 'waiting'), second], [second]);
  expect(stillToFetch(outgoing, [])).toMatchObject([
    {id: 'a', state: 'sent'},
    {id: 'b', state: 'waiting'},
  ]);
});

test('a refused message goes when it is discarded', () => {
  expect(after([edit('a', 'refused')], [])).toEqual([]);
});

test('a message whose answer was lost does not show twice', () => {
  expect(stillToFetch(after([edit('a', 'waiting')]), [{id: 'a'}])).toEqual([]);
});

test('sent messages that the newest page has no room for do not stay at the foot', () => {
  const outgoing = after([edit('a', 'waiting'), edit('b', 'waiting')], []);
  expect(stillToFetch(outgoing, [{id: 'b'}])).toEqual([]);
});

test('a refused message stays when a later one gets through', () => {
  const outgoing = after([edit('a', 'refused'), edit('b', 'waiting')]);
  expect(stillToFetch(outgoing, [{id: 'b'}])).toMatchObject([{id: 'a'}]);
});
