import {pick} from 'es-toolkit';

const isSame = (one, other) =>
  JSON.stringify(one ?? null) === JSON.stringify(other ?? null);

export const touches = (changes, fields) =>
  fields.some(field => changes[field] !== undefined);

/** Those of the values that differ from the record's. */
export const changesTo = (record, values) =>
  pick(
    values,
    Object.keys(values).filter(field => !isSame(record[field], values[field])),
  );

/** The values that an edit replaces although its author never saw them. */
export const overwrittenBy = (changes, previous, record) =>
  Object.keys(changes)
    .filter(field => field in previous && field in record)
    .filter(field => !isSame(previous[field], record[field]))
    .map(field => ({field, value: record[field]}));
