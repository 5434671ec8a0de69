import {withTypedAmounts} from '@foredue/domain/schemas/fields';

/** A request turned down. The code is also its key in locales/errors.json. */
export class Refusal extends Error {
  constructor(status, code, {values, fields} = {}) {
    super(code);
    Object.assign(this, {status, code, values, fields});
  }
}

/** Each field maps to a key of the domain's field problems. */
export const invalid = fields => new Refusal(400, 'invalid', {fields});

export const idTaken = () =>
  new Refusal(409, 'invalid', {fields: {id: 'idTaken'}});

export const nameTaken = () =>
  new Refusal(409, 'invalid', {fields: {name: 'nameTaken'}});

export const notFound = () => new Refusal(404, 'not_found');

export async function firstOrThrow(query) {
  const [row] = await query;
  if (!row) {
    throw notFound();
  }
  return row;
}

const problemsOf = issue =>
  issue.code === 'unrecognized_keys'
    ? issue.keys.map(key => [issue.path[0] ?? key, 'unknownField'])
    : [[issue.path[0] ?? 'body', issue.message]];

export function parse(schema, input = {}) {
  const {data, error} = schema.safeParse(input);
  if (error) {
    // Reversed, so that a field keeps the first of its problems.
    throw invalid(
      Object.fromEntries(error.issues.flatMap(problemsOf).reverse()),
    );
  }
  return data;
}

/** The same, for a body with amounts in its own currency or else in `record`'s. */
export const parseWithAmounts = (
  {askedLanguage: language},
  schema,
  body,
  {currency},
) => parse(withTypedAmounts(schema, {language, currency}), body);
