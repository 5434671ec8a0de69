// What an edit will do to the records, so that it can be shown at once.
import {changeFileKeys} from '@foredue/domain/files';
import {renewedVersion} from '@foredue/domain/renewal';
import {omit} from 'es-toolkit';

const NEW_RECORDS = {
  document: id => ({lastingId: id, version: 1, fileKeys: [], reminderDays: []}),
  expense: () => ({status: 'unpaid', recurrence: 'none'}),
};

// The parts of a change that tell the server what to do, and are no fields.
const INSTRUCTIONS = [
  'previous',
  'addFileKeys',
  'removeFileKeys',
  'renewalStarted',
  'pastPaid',
];

// The server works out the later dates and statuses of a series.
const OWN_TO_AN_INSTANCE = ['dueDate', 'status', 'paidAt', 'receiptKey'];

const laterInSeries = (byId, record, {scope}) =>
  scope === 'future' && record.seriesId
    ? [...byId.values()].filter(
        other =>
          other.seriesId === record.seriesId &&
          other.seriesIndex > record.seriesIndex &&
          other.status !== 'paid',
      )
    : [];

const versionsOf = (byId, {lastingId}) =>
  [...byId.values()].filter(other => other.lastingId === lastingId);

function changed(record, {body, madeAt, authorUid}) {
  const next = {...record, ...omit(body, INSTRUCTIONS)};
  if (record.kind === 'document') {
    next.fileKeys = changeFileKeys(record.fileKeys, body);
  } else if (next.status !== 'paid') {
    next.paidAt = null;
  }
  if (body.renewalStarted !== undefined) {
    next.renewalStartedAt = body.renewalStarted ? madeAt : null;
    next.renewalStartedBy = body.renewalStarted ? authorUid : null;
  }
  return next;
}

/** Gives {seen, gone}: the records as they become, and the ids that go. */
function effectOf(edit, byId) {
  const {kind, action, id, body, file} = edit;
  const record = byId.get(id);
  if (action === 'create') {
    return {
      seen: NEW_RECORDS[kind]
        ? [{...NEW_RECORDS[kind](id), ...body, kind}]
        : [],
    };
  }
  if (!record || action === 'restore') {
    return {};
  }
  const later = laterInSeries(byId, record, edit);
  const staysPaid =
    edit.scope === 'future' && record.status === 'paid' && !body?.status;
  if (action === 'delete') {
    const going =
      kind === 'document'
        ? versionsOf(byId, record)
        : [...(staysPaid ? [] : [record]), ...later];
    return {gone: going.map(each => each.id)};
  }
  if (action === 'renew') {
    const version = {...renewedVersion(record, body), nextVersionId: null};
    return {seen: [{...record, nextVersionId: version.id}, version]};
  }
  // When only its reply was lost, a list can bring the file while it still waits.
  if (file && record.fileKeys?.includes(file.fileKey)) {
    return {seen: [record]};
  }
  const repeated = omit(body, [...INSTRUCTIONS, ...OWN_TO_AN_INSTANCE]);
  return {
    seen: [
      staysPaid ? record : changed(record, edit),
      ...later.map(each => ({...each, ...repeated})),
    ],
  };
}

/** The same for an edit that the server has taken, with the record that it gave. */
export function confirmedEffectOf(edit, saved, byId) {
  const {seen = [], gone} = effectOf(edit, byId);
  const isRecord = Boolean(saved.id) && edit.kind in NEW_RECORDS;
  return {
    seen: [
      ...(isRecord ? [{...saved, kind: edit.kind}] : []),
      ...seen.filter(({id}) => id !== saved.id),
    ],
    gone,
  };
}

/** The records as they will be once every waiting edit has been sent. */
export function withWaitingEdits(byId, edits) {
  const result = new Map(byId);
  const waiting = edits.filter(({state}) => state === 'waiting');
  const isUndone = ({action, id, order}) =>
    action === 'delete' &&
    waiting.some(
      other =>
        other.action === 'restore' && other.id === id && other.order > order,
    );
  for (const edit of waiting.filter(each => !isUndone(each))) {
    const {seen = [], gone = []} = effectOf(edit, result);
    seen.forEach(record => result.set(record.id, {...record, isWaiting: true}));
    gone.forEach(id => result.delete(id));
  }
  return result;
}
