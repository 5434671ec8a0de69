import {translatorFor} from '../locales/index.js';
import {Refusal, idTaken, notFound} from './refusals.js';

const UNIQUE_VIOLATION = '23505';

function asRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  // Callers may choose a new record's id, and can choose one that is taken.
  const {code, constraint} = error.cause ?? {};
  if (code === UNIQUE_VIOLATION && constraint.endsWith('_pkey')) {
    return idTaken();
  }
  // Express and its body parsers put the status on their own errors.
  if (error.status >= 400 && error.status < 500) {
    const cause = error.status === 413 ? 'body_too_large' : 'malformed';
    return new Refusal(error.status, cause);
  }
  return null;
}

export const answerNotFound = (_request, _response, next) => next(notFound());

export function answerError(error, request, response, _next) {
  const {log, language} = response.locals.context;
  let refusal = asRefusal(error);
  if (!refusal) {
    // The route's pattern is logged, since an address can hold a secret.
    log.error({err: error, route: request.route?.path}, 'request failed');
    refusal = new Refusal(500, 'server_error');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }

  const t = translatorFor(language);
  const fields =
    refusal.fields &&
    Object.fromEntries(
      Object.entries(refusal.fields).map(([field, problem]) => [
        field,
        t([`problems.${problem}`, 'problems.invalid']),
      ]),
    );
  const message = t(`errors.${refusal.code}`, refusal.values);
  response
    .status(refusal.status)
    .type('json')
    .json({error: {code: refusal.code, message, fields}});
}
