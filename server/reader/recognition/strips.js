// A strip is the turned rectangle round one run of text:
// {x, y, length, thickness, angle}, from its centre, in radians clockwise.

// Shorter runs are too round to show which way they point.
const MIN_TELLING_ASPECT = 4;
const MAX_ANGLE_FROM_PAGE = Math.PI / 9;

// The detector marks only the core of a run; this grows it back.
const GROWTH = 1.5;

const OPENING_ASPECT = 8;

/**
 * Fits a strip to each patch, and finds the angle at which the page's text
 * runs. That angle may be half a turn out: shapes don't show which way is up.
 */
export function fitStrips(patches) {
  const cores = patches.map(points => fitAt(points, mainAxis(points)));
  const angle = commonAngle(cores.filter(showsDirection));
  const strips = cores
    .map((core, index) =>
      showsDirection(core)
        ? {...core, angle: angle + angleBetween(core.angle, angle)}
        : fitAt(patches[index], angle),
    )
    // What runs across the page's text is a watermark or a margin note.
    .filter(strip => Math.abs(strip.angle - angle) < MAX_ANGLE_FROM_PAGE);
  return {angle, strips: strips.map(grow)};
}

export function turnOver(strip) {
  return {...strip, angle: strip.angle + Math.PI};
}

/** The part of a strip that holds its first three or four words. */
export function openingOf(strip) {
  const length = Math.min(strip.length, OPENING_ASPECT * strip.thickness);
  const shift = (length - strip.length) / 2;
  return {
    ...strip,
    length,
    x: strip.x + shift * Math.cos(strip.angle),
    y: strip.y + shift * Math.sin(strip.angle),
  };
}

/** A point's coordinates along and across the direction `angle`. */
export function project({x, y}, angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {x: x * cos + y * sin, y: y * cos - x * sin};
}

function showsDirection(strip) {
  return strip.length > MIN_TELLING_ASPECT * strip.thickness;
}

function sum(items, valueOf) {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** The direction in which the points are most spread out. */
function mainAxis(points) {
  const meanX = sum(points, ({x}) => x) / points.length;
  const meanY = sum(points, ({y}) => y) / points.length;
  const xx = sum(points, ({x}) => (x - meanX) ** 2);
  const yy = sum(points, ({y}) => (y - meanY) ** 2);
  const xy = sum(points, ({x, y}) => (x - meanX) * (y - meanY));
  return Math.atan2(2 * xy, xx - yy) / 2;
}

function fitAt(points, angle) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const {x, y} = project(point, angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const centre = project(
    {x: (left + right) / 2, y: (top + bottom) / 2},
    -angle,
  );
  return {
    ...centre,
    length: right - left + 1,
    thickness: bottom - top + 1,
    angle,
  };
}

/** The smaller angle between two undirected lines, with its sign. */
function angleBetween(a, b) {
  return a - b - Math.PI * Math.round((a - b) / Math.PI);
}

function commonAngle(strips) {
  // Doubling the angles makes opposite directions count as the same.
  const mean =
    Math.atan2(
      sum(strips, ({angle, length}) => length * Math.sin(2 * angle)),
      sum(strips, ({angle, length}) => length * Math.cos(2 * angle)),
    ) / 2;
  // The median round that mean ignores stamps and watermarks.
  const offsets = strips
    .map(strip => angleBetween(strip.angle, mean))
    .sort((a, b) => a - b);
  return mean + (offsets[Math.floor(offsets.length / 2)] ?? 0);
}

function grow(strip) {
  const {length, thickness} = strip;
  const margin = (GROWTH * length * thickness) / (length + thickness);
  return {...strip, length: length + margin, thickness: thickness + margin};
}
