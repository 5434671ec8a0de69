import {element} from './element.js';
import {files} from './files.js';

function showSheet(label, rows) {
  const sheet = element(
    'dialog',
    {
      className: 'system-sheet',
      ariaLabel: label,
      onclose: () => sheet.remove(),
    },
    element('h2', {}, label),
    ...rows,
    element('button', {onclick: () => sheet.close()}, 'Close'),
  );
  document.body.append(sheet);
  sheet.showModal();
}

async function createDownloadLink({path, name}) {
  const href = await files.uriOf(path);
  if (!href) {
    throw new Error(`There is no file at ${path}`);
  }
  return element('a', {href, download: name}, name);
}

export const share = {
  async files(sharedFiles) {
    const links = await Promise.all(sharedFiles.map(createDownloadLink));
    showSheet('Share sheet', links);
  },

  async text({message}) {
    showSheet('Share sheet', [element('p', {}, message)]);
  },

  async link({title, url}) {
    showSheet('Share sheet', [
      element('p', {}, title),
      element('a', {href: url, target: '_blank'}, url),
    ]);
  },
};

export const viewer = {
  async open(file) {
    showSheet('Open in', [await createDownloadLink(file)]);
  },
};

export async function openSettings() {
  showSheet('System settings', [
    element('p', {}, 'A phone opens Foredue’s page in its settings here.'),
  ]);
}
