import {
  codeAnswer,
  codeRequest,
  refreshRequest,
} from '@foredue/domain/schemas/auth';
import {Router} from 'express';
import {answer} from '../http/handlers.js';
import {parse} from '../http/refusals.js';
import {deleteAccount} from './account.js';
import {sendCode, spendCode} from './codes.js';
import {endSession, refreshSession, startSession} from './sessions.js';

export const signInRoutes = Router()
  .post(
    '/auth/code',
    answer((context, {body, ip}) =>
      sendCode(context, parse(codeRequest, body), ip),
    ),
  )
  .post(
    '/auth/verify',
    answer(async (context, {body}) => {
      const input = parse(codeAnswer, body);
      await spendCode(context, input);
      return startSession(context, input.email);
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
      endSession(context, parse(refreshRequest, body)),
    ),
  );

export const accountRoutes = Router().delete('/account', answer(deleteAccount));
