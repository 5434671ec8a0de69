// What an edit will do to the records, so that it can be shown at once.
import {pick} from '@foredue/domain/changes';
import {changeFileKeys} from '@foredue/domain/files';
import {renewedVersion} from '@foredue/domain/renewal';

const NEW_RECORDS = {
  document: id => ({lastingId: id, version: 1, fileKeys: [], reminderDays: []}),
  expense: () => ({status: 'unpaid', recurrence: 'none'}),
};

// The server works out the later dates and statuses of a series.
const OWN_TO_AN_INSTANCE = ['dueDate', 'status', 'paidAt', 'receiptKey'];

const laterInSeries = (byId, record, {scope}) =>
  scope === 'future'
    ? [...byId.values()].filter(
        other =>
          other.seriesId === record.seriesId &&
          other.seriesIndex > record.seriesIndex &&
          other.status !== 'paid',
      )
    : [];

function changed(record, {body, madeAt, authorUid}) {
  const next = {...record, ...pick(body, Object.keys(body))};
  if (record.kind === 'document') {
    next.fileKeys = changeFileKeys(record.fileKeys, body);
  }
  if (body.renewalStarted !== undefined) {
    next.renewalStartedAt = body.renewalStarted ? madeAt : null;
    next.renewalStartedBy = body.renewalStarted ? authorUid : null;
  }
  return next;
}

/** Gives {seen, gone}: the records as they become, and the ids that go. */
export function effectOf(edit, byId) {
  const {kind, action, id, body} = edit;
  if (action === 'create') {
    return {
      seen: NEW_RECORDS[kind]
        ? [{...NEW_RECORDS[kind](id), ...body, kind}]
        : [],
    };
  }
  const record = byId.get(id);
  if (!record) {
    return {};
  }
  const later = laterInSeries(byId, record, edit);
  if (action === 'delete') {
    return {gone: [record, ...later].map(each => each.id)};
  }
  if (action === 'renew') {
    const version = {...renewedVersion(record, body), nextVersionId: null};
    return {seen: [{...record, nextVersionId: version.id}, version]};
  }
  const repeated = Object.keys(body).filter(
    field => !OWN_TO_AN_INSTANCE.includes(field),
  );
  return {
    seen: [
      changed(record, edit),
      ...later.map(each => ({...each, ...pick(body, repeated)})),
    ],
  };
}

/** The records as they will be once every waiting edit has been sent. */
export function withWaitingEdits(byId, edits) {
  const result = new Map(byId);
  for (const edit of edits.filter(({state}) => state === 'waiting')) {
    const {seen = [], gone = []} = effectOf(edit, result);
    seen.forEach(record => result.set(record.id, {...record, isWaiting: true}));
    gone.forEach(id => result.delete(id));
  }
  return result;
}
