import {fromBitmap, toBitmap} from '../../files/bitmap.js';

const LONG_SIDE = 1280;
const SIDE_MULTIPLE = 32;
const MEAN = [0.485, 0.456, 0.406];
const DEVIATION = [0.229, 0.224, 0.225];
const MIN_PIXEL_SCORE = 0.3;
const MIN_PATCH_SCORE = 0.5;
const MIN_PATCH_PIXELS = 12;

/** Finds the patches that hold text, each as a list of the bitmap's points. */
export async function detectText(bitmap, models) {
  const scale = LONG_SIDE / Math.max(bitmap.width, bitmap.height);
  const [width, height] = [bitmap.width, bitmap.height].map(
    side =>
      Math.max(1, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE,
  );
  const small = await toBitmap(
    fromBitmap(bitmap).resize({width, height, fit: 'fill'}),
  );
  const scores = await models.detect({
    planes: toBgrPlanes(small),
    width,
    height,
  });

  return findPatches(scores, width).map(pixels =>
    pixels.map(pixel => ({
      x: (((pixel % width) + 0.5) * bitmap.width) / width,
      y: ((Math.floor(pixel / width) + 0.5) * bitmap.height) / height,
    })),
  );
}

function toBgrPlanes({data, width, height}) {
  const size = width * height;
  const planes = new Float32Array(3 * size);
  for (let plane = 0; plane < 3; plane++) {
    for (let pixel = 0; pixel < size; pixel++) {
      const level = data[pixel * 3 + 2 - plane] / 255;
      planes[plane * size + pixel] = (level - MEAN[plane]) / DEVIATION[plane];
    }
  }
  return planes;
}

function findPatches(scores, width) {
  const unvisited = scores.map(score => (score > MIN_PIXEL_SCORE ? 1 : 0));
  const patches = [];
  for (let pixel = 0; pixel < scores.length; pixel++) {
    if (unvisited[pixel]) {
      patches.push(floodFill(pixel, unvisited, width));
    }
  }
  return patches.filter(pixels => {
    const total = pixels.reduce((sum, pixel) => sum + scores[pixel], 0);
    return (
      pixels.length >= MIN_PATCH_PIXELS &&
      total / pixels.length >= MIN_PATCH_SCORE
    );
  });
}

function floodFill(start, unvisited, width) {
  const pixels = [];
  const visit = pixel => {
    if (unvisited[pixel]) {
      unvisited[pixel] = 0;
      pixels.push(pixel);
    }
  };
  visit(start);
  // The loop also reaches the pixels that are added while it runs.
  for (const pixel of pixels) {
    visit(pixel - width);
    visit(pixel + width);
    if (pixel % width > 0) {
      visit(pixel - 1);
    }
    if (pixel % width < width - 1) {
      visit(pixel + 1);
    }
  }
  return pixels;
}
