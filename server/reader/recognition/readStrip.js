const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 16;
const MAX_INPUT_WIDTH = 3200;

// The model seldom ranks a space first, but gives it this much where one is.
const MIN_SPACE_SCORE = 0.05;
const LABEL_END = /(?<!\d)[:：]$/;

/**
 * Recognises the words in a strip. Each has `from` and `to`, as fractions of
 * the strip's length, and the `certainty` of its least sure letter or digit.
 */
export async function readStrip(bitmap, strip, models) {
  const scores = await models.recognise(cutOut(bitmap, strip));
  return joinIntoWords(decode(scores, models.alphabet));
}

/** Samples the strip into level BGR planes, scaled to -1..1. */
function cutOut(bitmap, {x, y, length, thickness, angle}) {
  const height = INPUT_HEIGHT;
  const width = clamp(
    Math.round((height * length) / thickness),
    MIN_INPUT_WIDTH,
    MAX_INPUT_WIDTH,
  );
  const planes = new Float32Array(3 * width * height);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);

  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * thickness;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * length;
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

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
const mix = (a, b, share) => a + (b - a) * share;

/** Greedy CTC decoding: the best class at each step, with repeats merged. */
function decode(scores, alphabet) {
  const steps = scores.length / alphabet.length;
  const characters = [];
  let previous = 0;
  let spaceScore = 0;

  for (let step = 0; step < steps; step++) {
    const stepScores = scores.subarray(
      step * alphabet.length,
      (step + 1) * alphabet.length,
    );
    const best = indexOfMax(stepScores);
    const text = alphabet[best].trim();
    if (text === '') {
      spaceScore = Math.max(spaceScore, stepScores.at(-1));
    } else if (best === previous) {
      const repeated = characters.at(-1);
      repeated.score = Math.max(repeated.score, stepScores[best]);
    } else {
      characters.push({
        text,
        score: stepScores[best],
        startsWord: characters.length === 0 || spaceScore > MIN_SPACE_SCORE,
        position: (step + 0.5) / steps,
      });
      spaceScore = 0;
    }
    previous = best;
  }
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
      words.push({text: '', certainty: 1, from: Math.max(0, position - reach)});
    }
    const word = words.at(-1);
    word.text += text;
    word.to = Math.min(1, position + reach);
    // Doubt about punctuation is mostly between its Latin and Chinese forms.
    if (/[\p{L}\p{N}]/u.test(text)) {
      word.certainty = Math.min(word.certainty, score);
    }
  }
  return words;
}
