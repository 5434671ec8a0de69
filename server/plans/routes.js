import {purchase} from '@foredue/domain/schemas/workspaces';
import {Router} from 'express';
import {answer} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {describePlan, recordPurchase} from './entitlements.js';

export const planRoutes = Router()
  .get('/plan', answer(describePlan))
  .post(
    '/plan/purchases',
    answer((context, {body}) => recordPurchase(context, parse(purchase, body))),
  );
