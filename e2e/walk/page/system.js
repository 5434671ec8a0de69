// The part of the phone's system, for the preview's stand-ins.

/** The file picker gives this PDF, and the photo picker is cancelled. */
export function answerPickers(pdfBytes) {
  const type = 'application/pdf';
  document.addEventListener('click', event => {
    const picker = event.target;
    if (picker.type !== 'file') {
      return;
    }
    event.preventDefault();
    const picked = new DataTransfer();
    if (picker.accept.includes(type)) {
      picked.items.add(
        new File([new Uint8Array(pdfBytes)], 'licence.pdf', {type}),
      );
    }
    picker.files = picked.files;
    picker.dispatchEvent(new Event('change'));
  });
}

export function ignoreLinksToOtherApps() {
  window.open = () => null;
}

export function closeSystemSheets() {
  document.querySelectorAll('body > dialog').forEach(sheet => sheet.remove());
}

export function setOnline(value) {
  Object.defineProperty(navigator, 'onLine', {value, configurable: true});
  window.dispatchEvent(new Event(value ? 'online' : 'offline'));
}

export const chosenLanguage = () =>
  localStorage.getItem('preferences:language');

/** Gives a function that erases the phone, but for the keychain as it is now. */
export function createEraser() {
  const keychain = Object.entries(localStorage).filter(([key]) =>
    key.startsWith('keychain:'),
  );
  return async () => {
    await Promise.all((await caches.keys()).map(name => caches.delete(name)));
    localStorage.clear();
    keychain.forEach(([key, value]) => localStorage.setItem(key, value));
  };
}

/** Or the app would fetch every file after each restart. */
export function stayOffWifi() {
  Object.defineProperty(navigator.connection, 'type', {value: 'cellular'});
}
