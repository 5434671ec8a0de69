// A box is {left, top, right, bottom}, measured from the page's top left corner.
import {clamp, mapValues, round} from 'es-toolkit';

export const widthOf = box => box.right - box.left;
export const heightOf = box => box.bottom - box.top;
export const centreOf = box => (box.left + box.right) / 2;
export const middleOf = box => (box.top + box.bottom) / 2;

export function enclose(boxes) {
  return boxes.reduce((all, box) => ({
    left: Math.min(all.left, box.left),
    top: Math.min(all.top, box.top),
    right: Math.max(all.right, box.right),
    bottom: Math.max(all.bottom, box.bottom),
  }));
}

/** The width that two boxes share; negative when there is a gap between them. */
export function sharedWidth(a, b) {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function sharedHeight(a, b) {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
}

export function onSameRow(a, b) {
  return sharedHeight(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));
}

export function overlap(a, b) {
  return (
    onSameRow(a, b) &&
    sharedWidth(a, b) > 0.5 * Math.min(widthOf(a), widthOf(b))
  );
}

/** A box on one picture of a page, placed on another of a different size. */
export function rescale(box, from, to) {
  const across = to.width / from.width;
  const down = to.height / from.height;
  return {
    left: box.left * across,
    top: box.top * down,
    right: box.right * across,
    bottom: box.bottom * down,
  };
}

/** A box as the app takes it: `{x, y, width, height}`, in fractions of its page. */
export function asFractions(box, page) {
  const inside = mapValues(rescale(box, page, {width: 1, height: 1}), edge =>
    clamp(edge, 0, 1),
  );
  return mapValues(
    {
      x: inside.left,
      y: inside.top,
      width: widthOf(inside),
      height: heightOf(inside),
    },
    fraction => round(fraction, 4),
  );
}
