// An edit is one write, as it waits in the outbox:
//   kind    'document', 'expense' or 'message'
//   action  'create', 'change', 'renew', 'delete' or 'restore'
//   id      the record that it is about
//   title   what to call it when it is listed
//   body    what is sent
//   scope   'future' when it reaches the rest of an expense's series
//   file    {localKey, name, fileKey} when it attaches one: see ./attachments
import {changesTo} from '@foredue/domain/changes';
import {difference, pick} from 'es-toolkit';
import {v4 as uuid} from 'uuid';

export const about = ({kind, id, title}, action) => ({kind, id, title, action});

export function creating(kind, values, title = values.title) {
  const id = uuid();
  return {...about({kind, id, title}, 'create'), body: {...values, id}};
}

/** Only the fields that differ are sent, with the values that their author saw. */
export function changing(record, {fileKeys, ...values}, scope) {
  const changes = changesTo(record, values);

  const fileChanges = fileKeys && {
    addFileKeys: difference(fileKeys, record.fileKeys),
    removeFileKeys: difference(record.fileKeys, fileKeys),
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
