// Each picked file gets an edit of its own, an attachment, so that a slow or
// failing upload never keeps an expiry date from reaching the server. Its body
// names the file by its local key, and `file.fileKey` is set once it is uploaded.
import {isLocalKey} from '../stores/uploads';
import {about, resultIdOf} from './edits';

const isServerKey = key => !isLocalKey(key);

/** {rest, attached}: a document's body without its picked files, and theirs. */
function splitDocument(body, {bestKeyOf}) {
  const {fileKeys, addFileKeys, removeFileKeys} = body;
  return {
    rest: {
      ...body,
      ...(fileKeys && {fileKeys: fileKeys.filter(isServerKey)}),
      ...(addFileKeys && {addFileKeys: addFileKeys.filter(isServerKey)}),
      // By both its keys, as its attachment may or may not have been sent.
      ...(removeFileKeys && {
        removeFileKeys: [
          ...new Set([...removeFileKeys, ...removeFileKeys.map(bestKeyOf)]),
        ],
      }),
    },
    attached: (fileKeys ?? addFileKeys ?? [])
      .filter(isLocalKey)
      .map(localKey => ({localKey, body: {addFileKeys: [localKey]}})),
  };
}

/** The same for an expense and its receipt. */
function splitExpense(body) {
  const {receiptKey, ...values} = body;
  const {receiptKey: seen, ...previous} = body.previous ?? {};
  // The server would take a local key for somebody else's receipt.
  const sawReceipt = seen && isLocalKey(seen) ? {} : {receiptKey: seen};
  const withPrevious = saw => body.previous && {previous: saw};

  if (receiptKey && isLocalKey(receiptKey)) {
    return {
      rest: {...values, ...withPrevious(previous)},
      attached: [
        {localKey: receiptKey, body: {receiptKey, previous: sawReceipt}},
      ],
    };
  }
  return {
    rest: {...body, ...withPrevious({...previous, ...sawReceipt})},
    attached: [],
  };
}

/** The edit without its picked files, followed by an attachment for each. */
export function splitOffFiles(edit, uploads) {
  if (!edit.body) {
    return [edit];
  }
  const split = edit.kind === 'expense' ? splitExpense : splitDocument;
  const {rest, attached} = split(edit.body, uploads);
  const attachments = attached.map(({localKey, body}) => {
    const {name, fileKey} = uploads.find(localKey);
    return {
      ...about({...edit, id: resultIdOf(edit)}, 'change'),
      body,
      file: {localKey, name, fileKey},
    };
  });
  return [{...edit, body: rest}, ...attachments];
}

/** The body with no local key in it. */
export function bodyToSend({kind, body, file}) {
  if (kind === 'paper') {
    return {fileKey: file.fileKey};
  }
  if (file) {
    return kind === 'expense'
      ? {...body, receiptKey: file.fileKey}
      : {addFileKeys: [file.fileKey]};
  }
  return body?.removeFileKeys
    ? {...body, removeFileKeys: body.removeFileKeys.filter(isServerKey)}
    : body;
}

/** Whether an edit takes off again the file that an earlier one attaches. */
export const undoes = (edit, attachment) =>
  Boolean(attachment.file) &&
  attachment.id === edit.id &&
  attachment.order < edit.order &&
  (edit.action === 'delete' ||
    edit.body?.receiptKey !== undefined ||
    Boolean(edit.body?.removeFileKeys?.includes(attachment.file.localKey)));
