import {Router} from 'express';
import {z} from 'zod';
import {answer, idIn, write} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {
  deleteNotification,
  findNotificationOrThrow,
  listNotifications,
  markAllRead,
  markNotification,
} from './notifications.js';

const marking = z.strictObject({read: z.boolean()});

export const notificationRoutes = Router()
  .get(
    '/notifications',
    answer((context, {query}) => listNotifications(context, query)),
  )
  .post('/notifications/read', write(markAllRead))
  .get(
    '/notifications/:id',
    answer((context, request) =>
      findNotificationOrThrow(context, idIn(request)),
    ),
  )
  .patch(
    '/notifications/:id',
    write((context, request) =>
      markNotification(context, idIn(request), parse(marking, request.body)),
    ),
  )
  .delete(
    '/notifications/:id',
    write((context, request) => deleteNotification(context, idIn(request))),
  );
