import {clamp} from 'es-toolkit';

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 16;
const MAX_INPUT_WIDTH = 6400;

// The model gives one result for each step along its input. It loses characters
// from long inputs, so those are read in overlapping windows.
const STEP_WIDTH = 8;
const WINDOW_STEPS = 80;
const OVERLAP_STEPS = 16;

// The model seldom ranks a space first, but gives it this much where one is.
const MIN_SPACE_SCORE = 0.03;
const LABEL_END = /(?<!\d)[:：]$/;

/**
 * Recognises the words in a strip. Each has `from` and `to`, as fractions of
 * the strip's length, and the `certainty` of its least sure letter or digit.
 */
export async function readStrip(bitmap, strip, models) {
  const fullWidth = clamp(
    Math.round((INPUT_HEIGHT * strip.length) / strip.thickness),
    MIN_INPUT_WIDTH,
    MAX_INPUT_WIDTH,
  );
  let steps = [];
  for (const window of windowsOver(fullWidth)) {
    const scores = await models.recognise(
      cutOut(bitmap, strip, {...window, fullWidth}),
    );
    steps = splice(steps, bestAtEachStep(scores, models.alphabet));
  }
  return joinIntoWords(decode(steps));
}

function windowsOver(fullWidth) {
  const stride = (WINDOW_STEPS - OVERLAP_STEPS) * STEP_WIDTH;
  const count = Math.max(
    1,
    Math.ceil((fullWidth - OVERLAP_STEPS * STEP_WIDTH) / stride),
  );
  return Array.from({length: count}, (_, index) => ({
    offset: index * stride,
    width: Math.min(WINDOW_STEPS * STEP_WIDTH, fullWidth - index * stride),
  }));
}

/** Joins two windows at a character that both saw, so that none is lost or doubled. */
function splice(earlier, later) {
  if (earlier.length === 0) {
    return later;
  }
  const start = earlier.length - OVERLAP_STEPS;
  const shared = later.findIndex(
    ({text}, index) =>
      index >= OVERLAP_STEPS / 3 &&
      text !== '' &&
      text === earlier[start + index]?.text,
  );
  const seam = shared === -1 ? OVERLAP_STEPS / 2 : shared;
  return [...earlier.slice(0, start + seam), ...later.slice(seam)];
}

/** Samples a window of the strip into level BGR planes, scaled to -1..1. */
function cutOut(
  bitmap,
  {x, y, length, thickness, angle},
  {offset, width, fullWidth},
) {
  const height = INPUT_HEIGHT;
  const planes = new Float32Array(3 * width * height);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);

  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * thickness;
    for (let column = 0; column < width; column++) {
      const along = ((offset + column + 0.5) / fullWidth - 0.5) * length;
      const sourceX = x + along * cos - across * sin - 0.5;
      const sourceY = y + along * sin + across * cos - 0.5;
      for (let plane = 0; plane < 3; plane++) {
        const level = levelAt(bitmap, sourceX, sourceY, 2 - plane);
        planes[(plane * height + row) * width + column] = level / 127.5 - 1;
      }
    }
  }
  return {planes, width, height};
}

/** One channel's level between pixels, by bilinear interpolation. */
function levelAt({data, width, height}, x, y, channel) {
  const left = clamp(Math.floor(x), 0, width - 2);
  const top = clamp(Math.floor(y), 0, height - 2);
  const upper = (top * width + left) * 3 + channel;
  const lower = upper + width * 3;
  const rightShare = clamp(x - left, 0, 1);
  return mix(
    mix(data[upper], data[upper + 3], rightShare),
    mix(data[lower], data[lower + 3], rightShare),
    clamp(y - top, 0, 1),
  );
}

const mix = (a, b, share) => a + (b - a) * share;

function bestAtEachStep(scores, alphabet) {
  return Array.from({length: scores.length / alphabet.length}, (_, step) => {
    const own = scores.subarray(
      step * alphabet.length,
      (step + 1) * alphabet.length,
    );
    const best = indexOfMax(own);
    return {
      text: alphabet[best].trim(),
      score: own[best],
      spaceScore: own.at(-1),
    };
  });
}

/** CTC decoding: steps that repeat a character are one character. */
function decode(steps) {
  const characters = [];
  let startsWord = true;
  steps.forEach(({text, score, spaceScore}, index) => {
    if (text === '') {
      startsWord ||= spaceScore > MIN_SPACE_SCORE;
    } else if (text === steps[index - 1]?.text) {
      const repeated = characters.at(-1);
      repeated.score = Math.max(repeated.score, score);
    } else {
      characters.push({
        text,
        score,
        startsWord,
        position: (index + 0.5) / steps.length,
      });
      startsWord = false;
    }
  });
  return characters;
}

function indexOfMax(values) {
  let best = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[best]) {
      best = index;
    }
  }
  return best;
}

function joinIntoWords(characters) {
  const words = [];
  // The model gives only each character's middle.
  const reach = 0.55 / characters.length;
  for (const {text, score, startsWord, position} of characters) {
    if (startsWord || LABEL_END.test(words.at(-1).text)) {
      words.push({
        text: '',
        certainty: 1,
        from: words.length === 0 ? 0 : position - reach,
      });
    }
    const word = words.at(-1);
    word.text += text;
    word.to = position === characters.at(-1).position ? 1 : position + reach;
    // Doubt about punctuation is mostly between its Latin and Chinese forms.
    if (/[\p{L}\p{N}]/u.test(text)) {
      word.certainty = Math.min(word.certainty, score);
    }
  }
  return words;
}
