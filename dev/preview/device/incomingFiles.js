import {createHeldEvents} from '../../../src/device/heldEvents.js';
import {toPickedFile} from './pickers.js';

/** Dropping files on the page plays sharing them from another app. */
export function createIncomingFiles() {
  const {emit, subscribe} = createHeldEvents();
  // Or else the browser opens the file itself.
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    const dropped = [...event.dataTransfer.files];
    if (dropped.length > 0) {
      event.preventDefault();
      emit(dropped.map(toPickedFile));
    }
  });
  return {subscribe};
}
