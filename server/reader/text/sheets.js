// A sheet is one page of a file that is open for reading:
// - `text`: `{page, width, height, words}`, from its text layer
// - `isPhoto`, `isScan` (it has no text layer to speak of) and `hasBackdrop`
// - `draw(bounds)`: its picture, as a bitmap
// - `recognise(options)`: its text as read from that picture, with the `turn` that sets it upright
import {range} from 'es-toolkit';
import {square} from '../files/bitmap.js';
import {withFile} from '../files/withFile.js';
import {MAX_PAGES, RECOGNITION_LONG_SIDE} from '../limits.js';
import {ReadError} from '../readError.js';
import {agree, combineWords} from './combineWords.js';
import {rescale} from './layout/boxes.js';
import {groupIntoLines} from './layout/lines.js';
import {recognisePage} from './recognition/recognisePage.js';

// Fewer words than this over a picture are a scanner's stamp or a form's values.
const MIN_WORDS_OVER_PICTURE = 25;

// A font without a character map gives control and private-use characters.
const UNMAPPED = /[\p{C}\uFFFD]/u;
const MAX_UNMAPPED_SHARE = 0.4;

/** Opens files for as long as `work` runs, and hands it their sheets, numbered across them. */
export function withSheets([first, ...rest], work, earlier = []) {
  return withFile(first, file => {
    if (earlier.length + file.pageCount > MAX_PAGES) {
      throw new ReadError('too_large');
    }
    const sheets = earlier.concat(
      range(1, file.pageCount + 1).map(page =>
        sheetOf(file, page, earlier.length),
      ),
    );
    return rest.length > 0 ? withSheets(rest, work, sheets) : work(sheets);
  });
}

export function sheetOf(file, page, pagesBefore = 0) {
  const {hasBackdrop, words, ...size} = file.textLayer(page);
  const text = {
    page: pagesBefore + page,
    ...size,
    words: isGarbled(words) ? [] : words,
  };
  const draw = bounds => file.draw(page, bounds);
  return {
    text,
    isPhoto: file.isPhoto,
    isScan: text.words.length < (hasBackdrop ? MIN_WORDS_OVER_PICTURE : 1),
    hasBackdrop,
    draw,
    recognise: async options =>
      recognise(text, await draw(square(RECOGNITION_LONG_SIDE)), options),
  };
}

function isGarbled(words) {
  const unmapped = words.filter(word => UNMAPPED.test(word.text));
  return unmapped.length > MAX_UNMAPPED_SHARE * words.length;
}

/** With `trustsLayer`, only what lies outside the text layer is read, which is far quicker. */
async function recognise(layer, bitmap, {stopAt, skimFor, trustsLayer}) {
  const known = trustsLayer
    ? groupIntoLines(layer.words).map(({box}) => rescale(box, layer, bitmap))
    : undefined;
  const recognised = await recognisePage(bitmap, {stopAt, skimFor, known});
  if (recognised.words.length === 0 && layer.words.length > 0) {
    return layer;
  }
  return known || agree(layer, recognised)
    ? combineWords(layer, recognised)
    : {page: layer.page, ...recognised};
}
