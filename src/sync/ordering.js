// Edits are sent in the order in which they were made. One that cannot go yet
// is passed over, along with the edits that need it.
import {compact, intersection, partition} from 'es-toolkit';
import {undoes} from './attachments';
import {isAboutRecord, isTakenBack} from './edits';

const isWaiting = edit => edit.state === 'waiting';

const isUploaded = ({file}) => !file || Boolean(file.fileKey);

const isUndone = (attachment, edits) =>
  edits.some(
    edit =>
      isWaiting(edit) && undoes(edit, attachment) && !isTakenBack(edit, edits),
  );

/** Whether the edit is about a record that the earlier one makes, or is its file. */
const buildsOn = (edit, earlier) =>
  [edit.id, edit.seriesId].some(id => earlier.makes.includes(id)) ||
  (earlier.batch === edit.batch && !earlier.file);

/** As an expense or a message may refer to a document that is still to be made. */
const refersTo = ({body = {}}, {makes}) =>
  [body.documentId, body.threadId, ...(body.ids ?? [])].some(id =>
    makes.includes(id),
  );

/** The edits to one series keep their order, as do the messages of one thread. */
const subjectsOf = ({id, seriesId, body}) =>
  compact([
    id,
    seriesId,
    ...(body?.ids ?? []),
    body?.threadId && `thread ${body.threadId}`,
  ]);

const sharesSubject = (edit, earlier) =>
  intersection(subjectsOf(edit), subjectsOf(earlier)).length > 0;

// Files keep their order, and a renewed or deleted version takes no more of them.
// Any other edit may overtake a file.
const mayOvertake = (edit, earlier) =>
  Boolean(earlier.file) &&
  !edit.file &&
  !['renew', 'delete', 'deleteMany'].includes(edit.action);

function mustFollow(edit, earlier) {
  if (!isWaiting(earlier)) {
    return earlier.state === 'refused' && buildsOn(edit, earlier);
  }
  return (
    buildsOn(edit, earlier) ||
    refersTo(edit, earlier) ||
    (sharesSubject(edit, earlier) && !mayOvertake(edit, earlier))
  );
}

const stillWanted = edits =>
  edits.filter(edit => !edit.file || !isUndone(edit, edits));

export const nextToSend = (edits, failedKeys) =>
  stillWanted(edits).find(
    (edit, place, wanted) =>
      isWaiting(edit) &&
      isUploaded(edit) &&
      !failedKeys.includes(edit.key) &&
      !wanted.slice(0, place).some(earlier => mustFollow(edit, earlier)),
  );

/** A document's file does not wait behind a hundred papers for the tray. */
export const nextToUpload = (edits, now) =>
  partition(stillWanted(edits), isAboutRecord)
    .flat()
    .find(
      edit =>
        isWaiting(edit) && !isUploaded(edit) && (edit.retryAt ?? 0) <= now,
    );
