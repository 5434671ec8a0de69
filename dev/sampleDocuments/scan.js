import {square, toJpeg} from '../../server/reader/files/bitmap.js';
import {withFile} from '../../server/reader/files/withFile.js';
import {makePdf} from './pdf.js';

const BOUNDS = square(1750);
const A4_WIDTH = 595;

/**
 * A PDF as a scanner would return it: pictures of its pages, with no text.
 * `overlay` may then draw on the last page, as when a printed form is filled in.
 */
export async function scanOf(bytes, {overlay} = {}) {
  const pictures = [];
  await withFile({bytes, type: 'application/pdf'}, async file => {
    for (let page = 1; page <= file.pageCount; page++) {
      pictures.push(await toJpeg(await file.draw(page, BOUNDS), BOUNDS));
    }
  });
  return makePdf(
    pdf => {
      for (const {jpeg, width, height} of pictures) {
        pdf
          .addPage({size: [A4_WIDTH, (A4_WIDTH * height) / width], margin: 0})
          .image(jpeg, 0, 0, {width: A4_WIDTH});
      }
      overlay?.(pdf);
    },
    {autoFirstPage: false},
  );
}
