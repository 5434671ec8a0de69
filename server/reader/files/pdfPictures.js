import {api, readFloats} from './pdfium.js';

// From PDFium's public headers.
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;

/** How much of a page its pictures cover, in square points. */
export function pictureArea(page) {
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
