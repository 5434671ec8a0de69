import {calendarFilters, calendarRange} from '@foredue/domain/schemas/calendar';
import {Router} from 'express';
import {answer, writeSecret} from '../core/http/handlers.js';
import {untilChanged} from '../core/http/untilChanged.js';
import {parse} from '../core/http/refusals.js';
import {stream} from '../files/sending.js';
import {countCalendar, countOverdue} from './counts.js';
import {openFeedOrThrow, resetFeed} from './feed.js';
import {listCalendarItems} from './items.js';

export const calendarRoutes = Router()
  .get(
    '/calendar',
    answer(
      untilChanged((context, {query}) =>
        countCalendar(context, parse(calendarRange, query)),
      ),
    ),
  )
  .get(
    '/calendar/items',
    answer((context, {query}) =>
      listCalendarItems(context, parse(calendarFilters, query), query),
    ),
  )
  .get(
    '/calendar/overdue',
    answer((context, {query}) =>
      countOverdue(context, parse(calendarFilters, query)),
    ),
  )
  .post('/calendar/feed', writeSecret(resetFeed));

export const feedRoutes = Router().get(
  '/feeds/:token.ics',
  async ({params}, response) => {
    const feed = await openFeedOrThrow(response.locals.context, params.token);
    await stream(feed, response.type('text/calendar'));
  },
);
