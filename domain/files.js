export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_FILES = 10;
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

/** A shared file is named after its document: "Trade licence (2).pdf". */
export function sharedFileName({title, fileKeys}, fileKey) {
  // File systems refuse these characters, and names over 255 bytes.
  const safe = title.replace(/[\s\p{Cc}/\\:*?"<>|]+/gu, ' ');
  const name = [...safe]
    .slice(0, 60)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  const place =
    fileKeys.length > 1 ? ` (${fileKeys.indexOf(fileKey) + 1})` : '';
  return `${name || 'Foredue'}${place}.${extensionOf(fileKey)}`;
}
