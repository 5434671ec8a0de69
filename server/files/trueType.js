import {FILE_TYPES} from '@foredue/domain/files';
import {fileTypeFromBuffer} from 'file-type';
import {Refusal} from '../core/http/refusals.js';

const TELLING_BYTES = 4100;

// Some billing systems write stray bytes first. Viewers allow 1,024 of them.
const hasPdfHeader = start =>
  /^[^]{0,1024}%PDF-/.test(start.toString('latin1'));

// These can hold a PDF just as near their start.
const ARCHIVES = ['zip', 'tar', 'rar', '7z'];

async function startOf(content) {
  for await (const bytes of content) {
    if (bytes.length > 0) {
      return bytes.subarray(0, TELLING_BYTES);
    }
  }
  throw new Refusal(400, 'file_empty');
}

/** The type is judged by the content, whatever the file is called. */
export async function trueExtensionOf(content) {
  const start = await startOf(content);
  const detected = (await fileTypeFromBuffer(start))?.ext;
  const extension =
    !FILE_TYPES[detected] && !ARCHIVES.includes(detected) && hasPdfHeader(start)
      ? 'pdf'
      : detected;
  if (!FILE_TYPES[extension]) {
    const values = extension && {
      context: 'known',
      type: extension.toUpperCase(),
    };
    throw new Refusal(415, 'file_type', {values});
  }
  return extension;
}
