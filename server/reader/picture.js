import {rotate, square, toJpeg} from './files/bitmap.js';
import {PICTURE_LONG_SIDE} from './limits.js';

export const PICTURE_BOUNDS = square(PICTURE_LONG_SIDE);

/** A page as the review shows it: a JPEG, set upright by `turn`. */
export async function pictureOf(bitmap, turn = 0) {
  return toJpeg(turn ? await rotate(bitmap, turn) : bitmap, PICTURE_BOUNDS);
}
