// A bitmap is {data, width, height}, with three bytes (RGB) for each pixel.
import sharp from 'sharp';

// No file is read twice, so the cache would only hold on to memory.
sharp.cache(false);

export const square = side => ({width: side, height: side});

export function fromBitmap({data, width, height}) {
  return sharp(data, {raw: {width, height, channels: 3}});
}

export async function toBitmap(image) {
  const {data, info} = await image
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
}

/** Turns clockwise on a canvas that grows to hold the corners. */
export function rotate(bitmap, radians) {
  const degrees = (radians * 180) / Math.PI;
  return toBitmap(fromBitmap(bitmap).rotate(degrees, {background: 'white'}));
}

export async function toJpeg(bitmap, bounds) {
  const {data, info} = await fromBitmap(bitmap)
    .resize({...bounds, fit: 'inside'})
    .jpeg({quality: 80})
    .toBuffer({resolveWithObject: true});
  return {width: info.width, height: info.height, jpeg: data};
}
