import {
  GENERAL,
  messageFilters,
  newMessage,
  readMark,
} from '@foredue/domain/schemas/messages';
import {Router} from 'express';
import {CREATED, answer, idIn, write} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {findThreadOrThrow} from './access.js';
import {createMessage, listMessages} from './messages.js';
import {describeThread, listThreads} from './threads.js';
import {countAllUnread, markThreadRead} from './unread.js';

const threadIn = (context, request) =>
  findThreadOrThrow(
    context,
    request.params.id === GENERAL ? GENERAL : idIn(request),
  );

export const messageRoutes = Router()
  .get(
    '/messages',
    answer(async (context, {query}) => {
      const {threadId} = parse(messageFilters, query);
      return listMessages(
        context,
        await findThreadOrThrow(context, threadId),
        query,
      );
    }),
  )
  .post(
    '/messages',
    write(
      (context, {body}) => createMessage(context, parse(newMessage, body)),
      CREATED,
    ),
  )
  .get('/messages/unread', answer(countAllUnread))
  .get(
    '/threads',
    answer((context, {query}) => listThreads(context, query)),
  )
  .get(
    '/threads/:id',
    answer(async (context, request) =>
      describeThread(context, await threadIn(context, request)),
    ),
  )
  .post(
    '/threads/:id/read',
    write(async (context, request) =>
      markThreadRead(
        context,
        await threadIn(context, request),
        parse(readMark, request.body),
      ),
    ),
  );
