// An edit is one write, as it waits in the outbox:
//   kind    'document', 'expense' or 'message'
//   action  'create', 'change', 'renew' or 'delete'
//   id      the record that it is about
//   title   what to call it when it is listed
//   body    what is sent
//   scope   'future' when it reaches the rest of an expense's series
//   file    {localKey, name} when a file must be uploaded first
import {changesTo, pick} from '@foredue/domain/changes';
import {v4 as uuid} from 'uuid';
import {isLocalKey} from '../stores/uploads';

const about = ({kind, id, title}, action) => ({kind, id, title, action});

export function creating(kind, values, title = values.title) {
  const id = uuid();
  return {...about({kind, id, title}, 'create'), body: {...values, id}};
}

/** Only the fields that differ are sent, with the values that their author saw. */
export function changing(record, {fileKeys, ...values}, scope) {
  const changes = changesTo(record, values);
  const without = (keys, others) => keys.filter(key => !others.includes(key));
  const fileChanges = fileKeys && {
    addFileKeys: without(fileKeys, record.fileKeys),
    removeFileKeys: without(record.fileKeys, fileKeys),
  };
  const previous = pick(record, Object.keys(changes));
  return {
    ...about(record, 'change'),
    scope,
    body: {...changes, ...fileChanges, previous},
  };
}

export const renewing = (document, values) => ({
  ...about(document, 'renew'),
  body: {...values, id: uuid()},
});

export const deleting = (record, scope) => ({
  ...about(record, 'delete'),
  scope,
});

/** The id of the record that an edit leaves behind: a renewal's is new. */
export const resultIdOf = edit => edit.body?.id ?? edit.id;

const FILE_LISTS = ['fileKeys', 'addFileKeys', 'removeFileKeys'];

/** A copy of the body with its file keys put through `convert(keys)`. */
export function withFileKeys(body, convert) {
  if (!body) {
    return body;
  }
  const converted = {...body};
  for (const field of FILE_LISTS.filter(each => body[each])) {
    converted[field] = convert(body[field], field);
  }
  if (body.receiptKey) {
    [converted.receiptKey] = convert([body.receiptKey], 'receiptKey');
  }
  return converted;
}

/**
 * Gives each file that is not yet uploaded an edit of its own, so that a slow
 * or failing upload never keeps an expiry date from reaching the server.
 */
export function splitOffFiles(edit, uploads) {
  const localKeys = [];
  const body = withFileKeys(edit.body, (keys, field) => {
    const bestKeys = keys.map(uploads.bestKeyOf);
    if (field === 'removeFileKeys') {
      return bestKeys;
    }
    localKeys.push(...bestKeys.filter(isLocalKey));
    return bestKeys.filter(key => !isLocalKey(key));
  });
  const attachments = localKeys.map(localKey => ({
    ...about({...edit, id: resultIdOf(edit)}, 'change'),
    body:
      edit.kind === 'expense'
        ? {receiptKey: localKey}
        : {addFileKeys: [localKey]},
    file: {localKey, name: uploads.store.getState()[localKey].name},
  }));
  return [{...edit, body}, ...attachments];
}

/** Whether an edit takes off again a file that an earlier one waits to attach. */
export const undoesAttachment = ({id, body}, earlier) =>
  Boolean(earlier.file) &&
  earlier.id === id &&
  (!body ||
    body.receiptKey !== undefined ||
    Boolean(body.removeFileKeys?.includes(earlier.file.localKey)));
