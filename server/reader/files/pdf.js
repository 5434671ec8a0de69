import sharp from 'sharp';
import {ReadError} from '../readError.js';
import {toBitmap} from './bitmap.js';
import {api, free, heap, malloc} from './pdfium.js';
import {readTextLayer} from './pdfText.js';

// From PDFium's public headers.
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FLAT_NORMALDISPLAY = 0;
const FLATTEN_SUCCESS = 1;
const WHITE = 0xffffffff;

export function openPdf(bytes) {
  const address = malloc(bytes.length);
  heap().set(bytes, address);
  const pdf = api.FPDF_LoadMemDocument(address, bytes.length, '');
  if (!pdf) {
    const locked = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(
      api.FPDF_GetLastError(),
    );
    free(address);
    throw new ReadError(locked ? 'password' : 'broken');
  }
  const formInfo = api.PDFiumExt_OpenFormFillInfo();
  const form = api.PDFiumExt_InitFormFillEnvironment(pdf, formInfo);
  return {
    pageCount: api.FPDF_GetPageCount(pdf),
    isPhoto: false,
    draw: (pageNumber, bounds) =>
      withPage({pdf, form}, pageNumber, page => draw(page, bounds)),
    textLayer: pageNumber => withPage({pdf, form}, pageNumber, readTextLayer),
    close() {
      api.PDFiumExt_ExitFormFillEnvironment(form);
      api.PDFiumExt_CloseFormFillInfo(formInfo);
      api.FPDF_CloseDocument(pdf);
      free(address);
    },
  };
}

function withPage({pdf, form}, pageNumber, work) {
  let page = loadPage(pdf, pageNumber);
  // What was typed into a form joins the page's text only once the form has drawn
  // it, and the page is flattened and loaded again. Only our copy in memory changes.
  api.FORM_OnAfterLoadPage(page, form);
  api.FORM_OnBeforeClosePage(page, form);
  if (api.FPDFPage_Flatten(page, FLAT_NORMALDISPLAY) === FLATTEN_SUCCESS) {
    api.FPDF_ClosePage(page);
    page = loadPage(pdf, pageNumber);
  }
  try {
    return work(page);
  } finally {
    api.FPDF_ClosePage(page);
  }
}

function loadPage(pdf, pageNumber) {
  const page = api.FPDF_LoadPage(pdf, pageNumber - 1);
  if (!page) {
    throw new ReadError('broken');
  }
  return page;
}

function draw(page, bounds) {
  const pageWidth = api.FPDF_GetPageWidthF(page);
  const pageHeight = api.FPDF_GetPageHeightF(page);
  const scale = Math.min(bounds.width / pageWidth, bounds.height / pageHeight);
  const width = Math.max(1, Math.round(pageWidth * scale));
  const height = Math.max(1, Math.round(pageHeight * scale));

  const canvas = api.FPDFBitmap_Create(width, height, 0);
  api.FPDFBitmap_FillRect(canvas, 0, 0, width, height, WHITE);
  api.FPDF_RenderPageBitmap(
    canvas,
    page,
    0,
    0,
    width,
    height,
    0,
    FPDF_REVERSE_BYTE_ORDER,
  );
  const start = api.FPDFBitmap_GetBuffer(canvas);
  const pixels = heap().slice(start, start + width * height * 4);
  api.FPDFBitmap_Destroy(canvas);
  return toBitmap(sharp(pixels, {raw: {width, height, channels: 4}}));
}
