import {detectText} from './detectText.js';
import {loadModels} from './models.js';
import {readStrip} from './readStrip.js';
import {fitStrips, openingOf, project, turnOver} from './strips.js';

const QUARTER_TURN = Math.PI / 2;
const UNNOTICED_SKEW = 0.003;
const ORIENTATION_SAMPLES = 8;
const MIN_CERTAINTY = 0.5;
const SURE_FIGURE = 0.8;
const TIGHTER_CUT = 0.85;

/**
 * Recognises a bitmap's words, from the top down until the time `stopAt`.
 * They are placed on the upright page, which is the bitmap turned by `turn`.
 * With `skimFor`, a test of a paragraph's opening words, a page where none
 * passes is not read any further. With `known`, the boxes of an upright page's
 * text layer, only what lies outside them is read.
 */
export async function recognisePage(bitmap, {stopAt, skimFor, known}) {
  const models = await loadModels();
  const fitted = fitStrips(await detectText(bitmap, models));
  const {angle, strips} = known
    ? {angle: 0, strips: fitted.strips.filter(strip => !liesIn(known, strip))}
    : await setUpright(bitmap, fitted, models);
  const page = uprightPage(bitmap, angle);
  strips.sort((a, b) => page.place(a).y - page.place(b).y);

  const upright = {width: page.width, height: page.height, turn: -angle};
  if (
    skimFor &&
    !(await someLineOpensWith(
      skimFor,
      bitmap,
      paragraphStarts(strips, page),
      models,
    ))
  ) {
    return {...upright, words: []};
  }

  const words = [];
  for (const strip of strips) {
    if (Date.now() > stopAt) {
      break;
    }
    const found = await readWithCare(bitmap, strip, models);
    if (found.some(looksLikeText)) {
      words.push(...found.map(word => placeWord(word, strip, page)));
    }
  }
  return {...upright, words};
}

/** Signatures, ornaments and unknown scripts come out as a few doubtful letters. */
function looksLikeText({text, certainty}) {
  return certainty > MIN_CERTAINTY || /\d{2}|\w{8}/.test(text);
}

/** A doubtful figure gets a second look through a tighter cut. */
async function readWithCare(bitmap, strip, models) {
  const first = await readStrip(bitmap, strip, models);
  if (
    !first.some(word => word.certainty < SURE_FIGURE && /\d\d/.test(word.text))
  ) {
    return first;
  }
  const second = await readStrip(
    bitmap,
    {...strip, thickness: TIGHTER_CUT * strip.thickness},
    models,
  );
  return legibilityOf(second) > legibilityOf(first) ? second : first;
}

/** The strips, sorted from the top, that come after a short line or a gap. */
function paragraphStarts(strips, page) {
  const fullLength = Math.max(...strips.map(strip => strip.length));
  return strips.filter((strip, index) => {
    const previous = strips[index - 1];
    return (
      !previous ||
      previous.length < 0.85 * fullLength ||
      page.place(strip).y - page.place(previous).y > 1.5 * strip.thickness
    );
  });
}

async function someLineOpensWith(test, bitmap, strips, models) {
  for (const strip of strips) {
    const words = await readStrip(bitmap, openingOf(strip), models);
    if (test(words.map(word => word.text).join(' '))) {
      return true;
    }
  }
  return false;
}

/** Whether both ends of a level strip's text are in the boxes. */
function liesIn(boxes, {x, y, length, thickness}) {
  const reach = Math.max(0, length / 2 - thickness);
  return [x - reach, x + reach].every(end =>
    boxes.some(
      box => box.left < end && end < box.right && box.top < y && y < box.bottom,
    ),
  );
}

async function setUpright(bitmap, {angle, strips}, models) {
  const samples = orientationSamples(strips);
  const asFitted = await readAll(bitmap, samples, models);
  const turnedOver = await readAll(bitmap, samples.map(turnOver), models);
  return legibilityOf(turnedOver) > legibilityOf(asFitted)
    ? {angle: snap(angle + Math.PI), strips: strips.map(turnOver)}
    : {angle: snap(angle), strips};
}

/** Short pieces from all over the page, since part may be in another script. */
function orientationSamples(strips) {
  const long = strips.filter(strip => strip.length > 3 * strip.thickness);
  const stride = Math.ceil(long.length / ORIENTATION_SAMPLES);
  return long.filter((_, index) => index % stride === 0).map(openingOf);
}

async function readAll(bitmap, strips, models) {
  const words = [];
  for (const strip of strips) {
    words.push(...(await readStrip(bitmap, strip, models)));
  }
  return words;
}

/** How many characters were read, weighted by their certainty. */
function legibilityOf(words) {
  return words.reduce(
    (total, {text, certainty}) => total + text.length * certainty ** 2,
    0,
  );
}

/** Leaves a straight scan straight, since turning it would only blur it. */
function snap(angle) {
  const square = QUARTER_TURN * Math.round(angle / QUARTER_TURN);
  return Math.abs(angle - square) < UNNOTICED_SKEW ? square : angle;
}

function uprightPage(bitmap, angle) {
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const width = bitmap.width * cos + bitmap.height * sin;
  const height = bitmap.width * sin + bitmap.height * cos;
  const place = point => {
    const {x, y} = project(
      {x: point.x - bitmap.width / 2, y: point.y - bitmap.height / 2},
      angle,
    );
    return {x: x + width / 2, y: y + height / 2};
  };
  return {width, height, place};
}

function placeWord({text, certainty, from, to}, strip, page) {
  const along = ((from + to) / 2 - 0.5) * strip.length;
  const {x, y} = page.place({
    x: strip.x + along * Math.cos(strip.angle),
    y: strip.y + along * Math.sin(strip.angle),
  });
  const halfWidth = ((to - from) * strip.length) / 2;
  const halfHeight = strip.thickness / 2;
  return {
    text,
    certainty,
    box: {
      left: x - halfWidth,
      top: y - halfHeight,
      right: x + halfWidth,
      bottom: y + halfHeight,
    },
  };
}
