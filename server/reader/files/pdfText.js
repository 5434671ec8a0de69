import {
  enclose,
  heightOf,
  onSameRow,
  sharedWidth,
} from '../text/layout/boxes.js';
import {api, readDoubles, readFloats} from './pdfium.js';
import {pictureArea} from './pdfPictures.js';

// From PDFium's public headers.
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;

// PDFium reports a hyphen that ends a line as this control character.
const LINE_END_HYPHEN = 2;

// Invisible text is what some scanner recognised, and may be wrong.
const INVISIBLE_TEXT_CERTAINTY = 0.8;

const MAX_TILT = Math.PI / 18;

// Some fonts claim a height of several lines. All three are in font sizes.
const MAX_CREDIBLE_HEIGHT = 2;
const USUAL_ASCENT = 0.95;
const USUAL_DESCENT = 0.25;

/** A page's level words, in points, placed as the page is shown. */
export function readTextLayer(page) {
  const width = api.FPDF_GetPageWidthF(page);
  const height = api.FPDF_GetPageHeightF(page);
  const textPage = api.FPDFText_LoadPage(page);
  const sheet = {
    textPage,
    place: placerFor(page),
    turn: (api.FPDFPage_GetRotation(page) * Math.PI) / 2,
  };
  const words = readRuns(sheet)
    .flatMap(run => toWord(sheet, run) ?? [])
    .filter(
      ({box}) =>
        box.right > 0 &&
        box.bottom > 0 &&
        box.left < width &&
        box.top < height &&
        heightOf(box) > 0,
    );
  api.FPDFText_ClosePage(textPage);
  return {
    width,
    height,
    words,
    hasBackdrop: pictureArea(page) > 0.4 * width * height,
  };
}

/** Characters with no space between them. `index` is that of a run's first. */
function readRuns({textPage, place}) {
  const runs = [];
  let run = null;
  const count = api.FPDFText_CountChars(textPage);
  for (let index = 0; index < count; index++) {
    const text = characterAt(textPage, index);
    if (text.trim() === '') {
      run = null;
      continue;
    }
    const box = place(
      readFloats(4, rect =>
        api.FPDFText_GetLooseCharBox(textPage, index, rect),
      ),
    );
    if (run && adjoins(run.box, box)) {
      run.text += text;
      run.box = enclose([run.box, box]);
    } else {
      run = {text, box, index};
      runs.push(run);
    }
  }
  return runs;
}

function characterAt(textPage, index) {
  const code = api.FPDFText_GetUnicode(textPage, index);
  return code === LINE_END_HYPHEN ? '-' : String.fromCharCode(code);
}

function adjoins(runBox, box) {
  return (
    onSameRow(runBox, box) && -sharedWidth(runBox, box) < 0.4 * heightOf(box)
  );
}

/** Null for a watermark or a margin note, which would run into the lines that it crosses. */
function toWord(sheet, {text, box, index}) {
  const {textPage, turn} = sheet;
  const fontSize = api.FPDFText_GetFontSize(textPage, index);
  const [alongX, alongY, upX, upY] = readFloats(6, matrix =>
    api.FPDFText_GetMatrix(textPage, index, matrix),
  ).map(value => value * fontSize);
  if (Math.cos(Math.atan2(alongY, alongX) - turn) < Math.cos(MAX_TILT)) {
    return null;
  }
  const size = Math.hypot(upX, upY);
  const isTooTall = heightOf(box) > MAX_CREDIBLE_HEIGHT * size;
  return {
    text,
    box: isTooTall ? {...box, ...usualExtent(sheet, index, size)} : box,
    certainty: certaintyAt(textPage, index),
  };
}

/** The top and bottom that text of this size has, judged by one character's ink. */
function usualExtent({textPage, place}, index, size) {
  const [left, right, bottom, top] = readDoubles(4, (...edges) =>
    api.FPDFText_GetCharBox(textPage, index, ...edges),
  );
  const ink = place([left, top, right, bottom]);
  return {
    top: Math.min(ink.top, ink.bottom - USUAL_ASCENT * size),
    bottom: ink.bottom + USUAL_DESCENT * size,
  };
}

function certaintyAt(textPage, index) {
  const mode = api.FPDFTextObj_GetTextRenderMode(
    api.FPDFText_GetTextObject(textPage, index),
  );
  return mode === FPDF_TEXTRENDERMODE_INVISIBLE ? INVISIBLE_TEXT_CERTAINTY : 1;
}

/** PDF measures from the bottom left of the sheet, before cropping and turning. */
function placerFor(page) {
  const [pageLeft, pageTop, pageRight, pageBottom] = readFloats(4, rect =>
    api.FPDF_GetPageBoundingBox(page, rect),
  );
  const placePoint = [
    (x, y) => [x - pageLeft, pageTop - y],
    (x, y) => [y - pageBottom, x - pageLeft],
    (x, y) => [pageRight - x, y - pageBottom],
    (x, y) => [pageTop - y, pageRight - x],
  ][api.FPDFPage_GetRotation(page)];

  return ([left, top, right, bottom]) => {
    const [x1, y1] = placePoint(left, top);
    const [x2, y2] = placePoint(right, bottom);
    return {
      left: Math.min(x1, x2),
      top: Math.min(y1, y2),
      right: Math.max(x1, x2),
      bottom: Math.max(y1, y2),
    };
  };
}
