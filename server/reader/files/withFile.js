import {openImage} from './image.js';
import {openPdf} from './pdf.js';

/**
 * Opens a PDF or an image for as long as `work` runs. Either kind offers:
 * - `pageCount` and `isPhoto`
 * - `draw(pageNumber, bounds)`: an RGB bitmap that fits the bounds
 * - `textLayer(pageNumber)`: `{width, height, words, hasBackdrop}`
 */
export async function withFile({bytes, type}, work) {
  const file =
    type === 'application/pdf' ? openPdf(bytes) : await openImage(bytes);
  try {
    return await work(file);
  } finally {
    file.close();
  }
}
