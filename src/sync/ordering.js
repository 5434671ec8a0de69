// Edits are sent in the order in which they were made. One that cannot go yet
// is passed over, along with the edits that need it.
import {undoes} from './attachments';

const isWaiting = edit => edit.state === 'waiting';

const isUploaded = ({file}) => !file || Boolean(file.fileKey);

const isUndone = (attachment, edits) =>
  edits.some(edit => isWaiting(edit) && undoes(edit, attachment));

/** Whether the edit is about a record that the earlier one makes, or is its file. */
const buildsOn = (edit, earlier) =>
  earlier.body?.id === edit.id ||
  (earlier.batch === edit.batch && !earlier.file);

/** As an expense or a message may refer to a document that is still to be made. */
const refersTo = ({body = {}}, {body: {id} = {}}) =>
  Boolean(id) && [body.documentId, body.threadId].includes(id);

// Files keep their order, and a renewed version takes no more of them. Any other
// edit may overtake a file.
const mayOvertake = (edit, earlier) =>
  Boolean(earlier.file) && !edit.file && edit.action !== 'renew';

function mustFollow(edit, earlier) {
  if (!isWaiting(earlier)) {
    return earlier.state === 'refused' && buildsOn(edit, earlier);
  }
  return (
    buildsOn(edit, earlier) ||
    refersTo(edit, earlier) ||
    (earlier.id === edit.id && !mayOvertake(edit, earlier))
  );
}

const stillWanted = edits =>
  edits.filter(edit => !edit.file || !isUndone(edit, edits));

export const nextToSend = edits =>
  stillWanted(edits).find(
    (edit, place, wanted) =>
      isWaiting(edit) &&
      isUploaded(edit) &&
      !wanted.slice(0, place).some(earlier => mustFollow(edit, earlier)),
  );

export const nextToUpload = (edits, now) =>
  stillWanted(edits).find(
    edit => isWaiting(edit) && !isUploaded(edit) && (edit.retryAt ?? 0) <= now,
  );
