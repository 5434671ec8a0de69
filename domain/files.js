import {compact} from 'es-toolkit';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_FILES = 10;
export const MAX_PICKED_PAPERS = 100;
export const MAX_FILE_MATCHES = 30;
export const SCAN_SECONDS = 60;

export const FILE_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
};

// A file key is a UUID and the extension of the file's true type, so a list of
// documents is enough to know how to show their files.
export const extensionOf = fileKey => fileKey.split('.').pop();

export const typeOf = fileKey => FILE_TYPES[extensionOf(fileKey)];

export const changeFileKeys = (
  fileKeys,
  {addFileKeys = [], removeFileKeys = []},
) =>
  [...new Set([...fileKeys, ...addFileKeys])].filter(
    key => !removeFileKeys.includes(key),
  );

/** File systems refuse some characters, and names over 255 bytes. */
export function safeFileName(words) {
  const safe = words.replace(/[\s\p{Cc}/\\:*?"<>|]+/gu, ' ');
  const name = [...safe]
    .slice(0, 60)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return name || 'Foredue';
}

/** A shared file is named after its document: "Trade licence (2).pdf". */
export function sharedFileName(
  {title, holder, distinction, fileKeys},
  fileKey,
) {
  const place =
    fileKeys.length > 1 ? ` (${fileKeys.indexOf(fileKey) + 1})` : '';
  return `${compact([title, holder, distinction]).map(safeFileName).join(' - ')}${place}.${extensionOf(fileKey)}`;
}

/** Gives a document whose files would be named like another's its place, or else its number, as a `distinction`. */
export function distinguished(document, others, nameOf) {
  const placeOf = ({companyId, branchId}) => nameOf(branchId ?? companyId);
  const namesakes = others.filter(
    ({lastingId, title, holder}) =>
      title === document.title &&
      holder === document.holder &&
      lastingId !== document.lastingId,
  );
  const sharesPlace = namesakes.some(
    other => placeOf(other) === placeOf(document),
  );
  return namesakes.length === 0
    ? document
    : {
        ...document,
        distinction: (sharesPlace && document.number) || placeOf(document),
      };
}

/** Gives a function that numbers a file's name if it has been given that name before. */
export function createUniqueNamer() {
  const timesGiven = new Map();
  return function unique(name) {
    const times = (timesGiven.get(name.toLowerCase()) ?? 0) + 1;
    timesGiven.set(name.toLowerCase(), times);
    return times === 1 ? name : unique(name.replace(/(?=\.\w+$)/, ` ${times}`));
  };
}
