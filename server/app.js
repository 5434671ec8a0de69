import querystring from 'node:querystring';
import {LANGUAGES} from '@foredue/domain/format';
import express from 'express';
import helmet from 'helmet';
import {accountPageRoutes} from './auth/pages.js';
import {accountRoutes, signInRoutes} from './auth/routes.js';
import {calendarRoutes, feedRoutes} from './calendar/routes.js';
import {categoryRoutes} from './categories/routes.js';
import {companyRoutes} from './companies/routes.js';
import {requireAccount, requireMember} from './core/access/guards.js';
import {answerError, answerNotFound} from './core/http/errors.js';
import {healthRoutes} from './core/jobs/health.js';
import {dashboardRoutes} from './dashboard/routes.js';
import {documentRoutes} from './documents/routes.js';
import {expenseRoutes} from './expenses/routes.js';
import {exportRoutes} from './exports/routes.js';
import {fileRoutes} from './files/routes.js';
import {historyRoutes} from './history/routes.js';
import {importRoutes} from './imports/routes.js';
import {linkRoutes} from './links/routes.js';
import {sharedPageRoutes} from './links/sharedPageRoutes.js';
import {messageRoutes} from './messages/routes.js';
import {notificationRoutes} from './notifications/routes.js';
import {paperRoutes} from './papers/routes.js';
import {planRoutes} from './plans/routes.js';
import {reminderLinkRoutes} from './reminders/linkRoutes.js';
import {reminderRoutes} from './reminders/routes.js';
import {unsubscribeRoutes} from './reminders/unsubscribing.js';
import {reportRoutes} from './reports/routes.js';
import {scanRoutes} from './scans/routes.js';
import {searchRoutes} from './search/routes.js';
import {invitationRoutes, memberRoutes} from './team/routes.js';
import {whatsAppRoutes} from './whatsapp/routes.js';
import {ownWorkspaceRoutes, workspaceRoutes} from './workspaces/routes.js';

const OPEN_ROUTES = [
  healthRoutes,
  signInRoutes,
  reminderLinkRoutes,
  feedRoutes,
];

const ACCOUNT_ROUTES = [accountRoutes, ownWorkspaceRoutes, invitationRoutes];

// Routers are tried in order, and every open app asks the first one every 15 seconds.
const MEMBER_ROUTES = [
  historyRoutes,
  documentRoutes,
  dashboardRoutes,
  calendarRoutes,
  expenseRoutes,
  fileRoutes,
  linkRoutes,
  scanRoutes,
  reminderRoutes,
  notificationRoutes,
  messageRoutes,
  reportRoutes,
  companyRoutes,
  categoryRoutes,
  memberRoutes,
  workspaceRoutes,
  planRoutes,
  exportRoutes,
  paperRoutes,
  importRoutes,
  searchRoutes,
];

// A body under another type's name must be read or refused, never passed over.
const isNoUpload = request => !request.is('multipart');

/** `?status=` means no filter by status. */
const withoutBlanks = query =>
  Object.fromEntries(
    Object.entries(querystring.parse(query)).filter(
      ([, value]) => value !== '',
    ),
  );

function askedLanguageOf(request) {
  const isNamed = request.acceptsLanguages().some(tag => tag !== '*');
  return (isNamed && request.acceptsLanguages(...LANGUAGES)) || undefined;
}

const startContext = services => (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  const askedLanguage = askedLanguageOf(request);
  response.locals.context = {
    ...services,
    now: services.clock.now(),
    askedLanguage,
    language: askedLanguage ?? LANGUAGES[0],
  };
  next();
};

export const createApp = services =>
  express()
    .set('trust proxy', services.settings.TRUSTED_PROXIES)
    .set('query parser', withoutBlanks)
    .disable('etag')
    .use(helmet(), startContext({...services, startedAt: services.clock.now()}))
    // These read their own bodies: a signed one, and those of pages' forms.
    .use(whatsAppRoutes, sharedPageRoutes, accountPageRoutes, unsubscribeRoutes)
    .use(express.json({limit: '200kb', type: isNoUpload}))
    .use(OPEN_ROUTES)
    .use(requireAccount, ACCOUNT_ROUTES)
    .use(requireMember, MEMBER_ROUTES)
    .use(answerNotFound, answerError);
