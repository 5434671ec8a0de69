import {Router} from 'express';
import {answer, idIn} from '../core/http/handlers.js';
import {listNeedingAttention} from './attention.js';
import {listComingDays} from './coming.js';
import {listReminders} from './history.js';
import {sendTestReminder} from './testReminder.js';

export const reminderRoutes = Router()
  .get(
    '/documents/:id/reminders',
    answer((context, request) => listReminders(context, idIn(request))),
  )
  .get('/reminders/coming', answer(listComingDays))
  .get(
    '/reminders/attention',
    answer((context, {query}) => listNeedingAttention(context, query)),
  )
  .post('/reminders/test', answer(sendTestReminder));
