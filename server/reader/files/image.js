import sharp from 'sharp';
import {MAX_IMAGE_PIXELS} from '../limits.js';
import {ReadError} from '../readError.js';
import {toBitmap} from './bitmap.js';

export async function openImage(bytes) {
  const {width, height} = await decoding(() =>
    sharp(bytes, {limitInputPixels: false}).metadata(),
  );
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ReadError('too_large');
  }
  return {
    pageCount: 1,
    isPhoto: true,
    draw: (_pageNumber, bounds) => decoding(() => draw(bytes, bounds)),
    textLayer: () => ({width, height, words: [], hasBackdrop: true}),
    close() {},
  };
}

function draw(bytes, bounds) {
  // Many phones write JPEGs that decode with a warning, which sharp refuses by default.
  const image = sharp(bytes, {autoOrient: true, failOn: 'error'})
    .resize({...bounds, fit: 'inside'})
    .flatten({background: 'white'});
  return toBitmap(image);
}

async function decoding(decode) {
  try {
    return await decode();
  } catch (cause) {
    throw new ReadError('broken', {cause});
  }
}
