import {
  codeAnswer,
  codeRequest,
  refreshRequest,
  signOutRequest,
} from '@foredue/domain/schemas/auth';
import {Router} from 'express';
import {answer} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {deleteAccount} from './account.js';
import {sendCode, spendCode} from './codes.js';
import {
  endAllSessions,
  endSession,
  refreshSession,
  startSession,
} from './sessions.js';

export const signInRoutes = Router()
  .post(
    '/auth/code',
    answer((context, {body, ip}) =>
      sendCode(context, {...parse(codeRequest, body), source: ip}),
    ),
  )
  .post(
    '/auth/verify',
    answer(async (context, {body, ip}) => {
      const {email, code} = parse(codeAnswer, body);
      await spendCode(context, {email, source: ip}, code);
      return startSession(context, email);
    }),
  )
  .post(
    '/auth/refresh',
    answer((context, {body}) =>
      refreshSession(context, parse(refreshRequest, body)),
    ),
  )
  .post(
    '/auth/sign-out',
    answer((context, {body}) =>
      endSession(context, parse(signOutRequest, body)),
    ),
  );

export const accountRoutes = Router()
  .post('/auth/sign-out-everywhere', answer(endAllSessions))
  .delete('/account', answer(deleteAccount));
