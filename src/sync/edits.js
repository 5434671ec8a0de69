import {changesTo} from '@foredue/domain/changes';
import {renewalExpenseIdOf, seriesIdOf} from '@foredue/domain/derivedIds';
import {documentFields} from '@foredue/domain/schemas/documents';
import {expenseFields} from '@foredue/domain/schemas/expenses';
import {compact, difference, omit, pick, without} from 'es-toolkit';
import {v4 as uuid} from 'uuid';
import {isLocalKey} from '../stores/uploads';

// An edit is one write, as it waits in the outbox:
//   kind      'document', 'expense', 'message' or 'paper'
//   action    'create', 'change', 'renew', 'delete' or 'restore'. 'changeMany'
//             and 'deleteMany' are about the documents in `body.ids`
//   id        the record that it is about
//   lastingId that record's first version
//   seriesId  that record's series
//   binnedId  the first record that a deletion takes, by which it is restored
//   makes     the ids of the records and series that it brings about
//   title     what to call it when it is listed
//   body      what is sent. Its `previous` has the values that its author saw
//   scope     'future' when it reaches the rest of an expense's series
//   file      {localKey, name, fileKey} when it attaches one: see ./attachments

export const about = ({kind, id, lastingId, seriesId, title}, action) => ({
  kind,
  id,
  lastingId,
  seriesId,
  title,
  action,
});

const seriesStartedBy = (record, {recurrence = 'none'}) =>
  recurrence !== 'none' && !record.seriesId ? [seriesIdOf(record)] : [];

export const creating = (
  kind,
  {id = uuid(), ...values},
  title = values.title,
) => ({
  ...about({kind, id, title}, 'create'),
  makes: [id, ...seriesStartedBy({id}, values)],
  body: {...values, id},
});

/** A picked file on its way to the tray. */
export const addingPaper = (localKey, name) => ({
  ...about({kind: 'paper', id: uuid(), title: name}, 'create'),
  file: {localKey, name},
});

export const isAboutRecord = ({kind}) =>
  kind === 'document' || kind === 'expense';

/** Only the fields that differ are sent. */
export function changing(record, {fileKeys, ...values}, scope) {
  const changes = changesTo(record, values);
  const fileChanges = fileKeys && {
    addFileKeys: difference(fileKeys, record.fileKeys),
    removeFileKeys: difference(record.fileKeys, fileKeys),
  };
  const previous = pick(record, Object.keys(changes));
  return {
    ...about(record, 'change'),
    makes: seriesStartedBy(record, changes),
    scope,
    body: {...changes, ...fileChanges, previous},
  };
}

/** A number or cost that was left as it stood is not sent, so a colleague's correction stays. */
export const renewing = (
  document,
  {
    id = uuid(),
    number = document.number,
    cost = document.renewalCost,
    ...values
  },
) => ({
  ...about(document, 'renew'),
  makes: [id, renewalExpenseIdOf(id)],
  body: {
    ...values,
    ...changesTo(
      {number: document.number, cost: document.renewalCost},
      {number, cost},
    ),
    id,
    previous: pick(document, [
      'expiryDate',
      'number',
      'renewalCost',
      'notRenewing',
      'noticeDecision',
    ]),
  },
});

/** The renewal that a newer paper's values make. A cost in another currency makes no expense, and not a wrong one. */
export function renewingWith(
  document,
  {expiryDate, fileKeys, number, issueDate = null, renewalCost, currency},
) {
  const isForeign =
    Boolean(renewalCost && currency) && currency !== document.currency;
  return renewing(document, {
    expiryDate,
    fileKeys,
    issueDate,
    number: number ?? undefined,
    ...(isForeign ? {noExpense: true} : {cost: renewalCost ?? undefined}),
  });
}

const WATCHED_FIELDS = {
  document: [
    ...Object.keys(documentFields.shape),
    'fileKeys',
    'notRenewing',
    'noticeDecision',
  ],
  // A renewal moves the link, and cutting a series short moves its end.
  expense: without(
    Object.keys(expenseFields.shape),
    'documentId',
    'recurrenceEnd',
  ),
};

/** The values that a colleague could change. A file that is only here has no key to compare. */
export const seenValuesOf = record =>
  omit(
    pick(record, WATCHED_FIELDS[record.kind]),
    compact(record.fileKeys ?? [record.receiptKey]).some(isLocalKey)
      ? ['fileKeys', 'receiptKey']
      : [],
  );

export const deleting = (record, scope, binnedId = record.id) => ({
  ...about(record, 'delete'),
  binnedId,
  scope,
  body: {previous: seenValuesOf(record)},
});

export const restoring = deletion =>
  about({...deletion, id: deletion.binnedId}, 'restore');

export const aboutMany = (action, title, body) => ({
  ...about({kind: 'document', id: uuid(), title}, action),
  body,
});

export const changingMany = (documents, title, values) =>
  aboutMany('changeMany', title, {
    ...values,
    ids: documents.map(({id}) => id),
    previous: documents.map(each => pick(each, Object.keys(values))),
  });

/** Whether the edit is a deletion that a later one takes back. */
export const isTakenBack = (edit, edits) =>
  edit.action === 'delete' &&
  edits.some(
    ({action, id, order}) =>
      action === 'restore' && id === edit.binnedId && order > edit.order,
  );

/** The id of the record that an edit leaves behind: a renewal's is new. */
export const resultIdOf = edit => edit.body?.id ?? edit.id;
