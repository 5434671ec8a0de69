import {
  fromBitmap,
  square,
  toBitmap,
} from '../../server/reader/files/bitmap.js';
import {withFile} from '../../server/reader/files/withFile.js';

const DESK = '#8A7B6A';

/**
 * A JPEG that looks like a phone's photo of a page lying on a desk.
 * - `turn`: degrees clockwise; a few for a skew, 90 or 180 for a turned phone
 * - `shade`: 0 to 1, how much light the darkest corner loses
 * - `blur`: the sigma of a blur in pixels, from 0.3
 * - `orientation`: an EXIF orientation to record, which moves no pixel
 * - `longSide`: the page's size in pixels
 * - `type`, `page`: for a source other than a PDF's first page
 */
export async function photoOf(
  bytes,
  {
    turn = 0,
    shade = 0.15,
    blur = false,
    orientation,
    longSide = 1800,
    type = 'application/pdf',
    page = 1,
  } = {},
) {
  const sheet = await withFile({bytes, type}, file =>
    file.draw(page, square(longSide)),
  );
  const margin = Math.round(longSide * 0.03);
  const scene = await toBitmap(
    fromBitmap(sheet).rotate(turn, {background: DESK}).extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: DESK,
    }),
  );
  castShadow(scene, shade);
  const jpeg = await fromBitmap(scene)
    .blur(blur)
    .jpeg({quality: 82})
    .toBuffer();
  return orientation === undefined ? jpeg : withOrientation(jpeg, orientation);
}

/** Written by hand, since sharp won't record the invalid 0 that some phones do. */
function withOrientation(jpeg, orientation) {
  const segment = [
    'ffe10022457869660000', // an APP1 segment of 34 bytes, named Exif
    '4d4d002a000000080001', // a big-endian TIFF header, and one entry:
    `0112000300000001000${orientation}0000`, // the orientation
    '00000000',
  ].join('');
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(segment, 'hex'),
    jpeg.subarray(2),
  ]);
}

function castShadow({data, width, height}, shade) {
  for (let index = 0; index < data.length; index++) {
    const pixel = Math.floor(index / 3);
    const towardsCorner =
      ((pixel % width) / width + pixel / width / height) / 2;
    data[index] *= 1 - shade * towardsCorner;
  }
}
