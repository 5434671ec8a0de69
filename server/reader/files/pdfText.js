import {enclose, heightOf, onSameRow, sharedWidth} from '../layout/boxes.js';
import {api, readFloats} from './pdfium.js';

// From PDFium's public headers.
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;

// PDFium reports a hyphen that ends a line as this control character.
const LINE_END_HYPHEN = 2;

// Invisible text is what some scanner recognised, and may be wrong.
const INVISIBLE_TEXT_CERTAINTY = 0.8;

/** A page's words, in points, placed as the page is shown. */
export function readTextLayer(page) {
  const width = api.FPDF_GetPageWidthF(page);
  const height = api.FPDF_GetPageHeightF(page);
  const textPage = api.FPDFText_LoadPage(page);
  const words = readWords(textPage, placerFor(page)).filter(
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

function readWords(textPage, place) {
  const words = [];
  let word = null;
  const count = api.FPDFText_CountChars(textPage);
  for (let index = 0; index < count; index++) {
    const text = characterAt(textPage, index);
    if (text.trim() === '') {
      word = null;
      continue;
    }
    const box = place(
      readFloats(4, rect =>
        api.FPDFText_GetLooseCharBox(textPage, index, rect),
      ),
    );
    if (word && adjoins(word.box, box)) {
      word.text += text;
      word.box = enclose([word.box, box]);
    } else {
      word = {text, box, certainty: certaintyAt(textPage, index)};
      words.push(word);
    }
  }
  return words;
}

function characterAt(textPage, index) {
  const code = api.FPDFText_GetUnicode(textPage, index);
  return code === LINE_END_HYPHEN ? '-' : String.fromCharCode(code);
}

function certaintyAt(textPage, index) {
  const mode = api.FPDFTextObj_GetTextRenderMode(
    api.FPDFText_GetTextObject(textPage, index),
  );
  return mode === FPDF_TEXTRENDERMODE_INVISIBLE ? INVISIBLE_TEXT_CERTAINTY : 1;
}

function adjoins(wordBox, box) {
  return (
    onSameRow(wordBox, box) && -sharedWidth(wordBox, box) < 0.4 * heightOf(box)
  );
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

function pictureArea(page) {
  let area = 0;
  const count = api.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) {
    const object = api.FPDFPage_GetObject(page, index);
    if (holdsPicture(object)) {
      const [left, bottom, right, top] = readFloats(4, (...edges) =>
        api.FPDFPageObj_GetBounds(object, ...edges),
      );
      area += (right - left) * (top - bottom);
    }
  }
  return area;
}

function holdsPicture(object) {
  const type = api.FPDFPageObj_GetType(object);
  if (type !== FPDF_PAGEOBJ_FORM) {
    return type === FPDF_PAGEOBJ_IMAGE;
  }
  const parts = Array.from(
    {length: api.FPDFFormObj_CountObjects(object)},
    (_, index) => api.FPDFFormObj_GetObject(object, index),
  );
  return parts.some(holdsPicture);
}
