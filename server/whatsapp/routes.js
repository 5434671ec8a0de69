import {text} from '@foredue/domain/schemas/fields';
import express, {Router} from 'express';
import {z} from 'zod';
import {Refusal, notFound, parse} from '../core/http/refusals.js';
import {isSameSecret, signatureOf} from '../core/secrets.js';
import {reportStatuses} from './failures.js';

const PATH = '/webhooks/whatsapp';

const listOf = shape => z.array(z.object(shape)).default([]);

const report = z.object({
  entry: listOf({
    changes: listOf({
      value: z.object({
        statuses: listOf({
          id: text,
          status: z.string(),
          errors: listOf({code: z.int32()}),
        }),
      }),
    }),
  }),
});

const keepingRawBody = express.json({
  limit: '3mb',
  verify: (_request, response, raw) => {
    response.locals.rawBody = raw;
  },
});

function requireSecret(given, expected) {
  if (!isSameSecret(String(given), expected)) {
    throw new Refusal(403, 'forbidden');
  }
}

function confirmSubscription({query}, response) {
  const {settings} = response.locals.context;
  requireSecret(query['hub.verify_token'], settings.WHATSAPP_VERIFY_TOKEN);
  response.type('text').send(String(query['hub.challenge']));
}

async function receiveStatuses(request, response) {
  const {context, rawBody = ''} = response.locals;
  requireSecret(
    request.get('X-Hub-Signature-256'),
    `sha256=${signatureOf(context.settings.WHATSAPP_APP_SECRET, rawBody)}`,
  );
  const statuses = parse(report, request.body)
    .entry.flatMap(entry => entry.changes)
    .flatMap(change => change.value.statuses);
  await reportStatuses(context, statuses);
  response.sendStatus(200);
}

export const whatsAppRoutes = Router()
  .use(PATH, (_request, {locals}, next) =>
    locals.context.whatsApp ? next() : next(notFound()),
  )
  .get(PATH, confirmSubscription)
  .post(PATH, keepingRawBody, receiveStatuses);
