import {element} from './element.js';

const IMAGE_TYPES = 'image/jpeg,image/png';

export const toPickedFile = file => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  type: file.type,
});

async function chooseFiles(accept, limit) {
  const input = element('input', {
    type: 'file',
    accept,
    multiple: limit > 1,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return [...input.files].map(toPickedFile);
}

export function createPickers(hasPhotoAccess) {
  return {
    async pickImages({limit}) {
      if (!hasPhotoAccess()) {
        throw Object.assign(new Error('Photo access is denied'), {
          code: 'access_denied',
        });
      }
      return chooseFiles(IMAGE_TYPES, limit);
    },

    pickFiles: ({limit}) =>
      chooseFiles(`application/pdf,${IMAGE_TYPES}`, limit),
    pickSpreadsheet: async () =>
      (await chooseFiles('.xlsx,.xls,.ods,.csv', 1))[0],
  };
}
