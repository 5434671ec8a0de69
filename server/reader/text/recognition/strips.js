// A strip is the turned rectangle round one run of text:
// {x, y, length, thickness, angle}, from its centre, in radians clockwise.
import {sumBy} from 'es-toolkit';

// Shorter runs are too round to show which way they point.
const MIN_TELLING_ASPECT = 4;
const MAX_ANGLE_FROM_PAGE = Math.PI / 9;

// The detector marks only the core of a run; this grows it back.
const GROWTH = 1.7;

const OPENING_ASPECT = 8;

// A slice along a patch with under this share of the fullest one's points is a gap.
const SLICE_PIXELS = 2;
const GAP_SHARE = 0.1;

/**
 * Fits a strip to each patch, and finds the angle at which the page's text
 * runs. That angle may be half a turn out: shapes don't show which way is up.
 */
export function fitStrips(detected) {
  const patches = detected.flatMap(separateLines);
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

/** The direction in which the points are most spread out. */
function mainAxis(points) {
  const meanX = sumBy(points, ({x}) => x) / points.length;
  const meanY = sumBy(points, ({y}) => y) / points.length;
  const xx = sumBy(points, ({x}) => (x - meanX) ** 2);
  const yy = sumBy(points, ({y}) => (y - meanY) ** 2);
  const xy = sumBy(points, ({x, y}) => (x - meanX) * (y - meanY));
  return Math.atan2(2 * xy, xx - yy) / 2;
}

/** The detector sometimes bridges two lines of a paragraph; this cuts them apart. */
function separateLines(points) {
  const angle = mainAxis(points);
  const slices = new Map();
  for (const point of points) {
    const depth = Math.floor(project(point, angle).y / SLICE_PIXELS);
    if (!slices.has(depth)) {
      slices.set(depth, []);
    }
    slices.get(depth).push(point);
  }
  const ordered = [...slices]
    .sort(([a], [b]) => a - b)
    .map(([, slice]) => slice);
  const fullest = Math.max(...ordered.map(slice => slice.length));

  const bands = [[]];
  for (const slice of ordered) {
    if (slice.length < GAP_SHARE * fullest) {
      bands.push([]);
    } else {
      bands.at(-1).push(slice);
    }
  }
  const lines = bands.filter(band => band.length > 1).map(band => band.flat());
  return lines.length > 1 ? lines : [points];
}

function fitAt(points, angle) {
  const level = points.map(point => project(point, angle));
  const left = level.reduce((least, {x}) => Math.min(least, x), Infinity);
  const right = level.reduce((most, {x}) => Math.max(most, x), -Infinity);
  const middle = sumBy(level, ({y}) => y) / level.length;
  // An even band's thickness follows from its variance. Its outermost points
  // would give too much, and take in parts of a paragraph's other lines.
  const variance = sumBy(level, ({y}) => (y - middle) ** 2) / level.length;
  return {
    ...project({x: (left + right) / 2, y: middle}, -angle),
    length: right - left + 1,
    thickness: Math.sqrt(12 * variance + 2),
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
      sumBy(strips, ({angle, length}) => length * Math.sin(2 * angle)),
      sumBy(strips, ({angle, length}) => length * Math.cos(2 * angle)),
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
