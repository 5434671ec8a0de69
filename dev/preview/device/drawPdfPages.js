import {init} from '@embedpdf/pdfium';
import wasmUrl from '@embedpdf/pdfium/pdfium.wasm?url';
import {element} from './element.js';

const PAGE_WIDTH = 900;
const WITH_ALPHA = 1;
const WHITE = 0xffffffff;
const RGBA_BYTE_ORDER = 0x10;

// Loaded before the app starts, since the browser may be offline by the time
// the first PDF opens.
const wasm = await fetch(wasmUrl);
const engine = await init({wasmBinary: await wasm.arrayBuffer()});
engine.PDFiumExt_Init();

function drawPage(pdf, index) {
  const page = engine.FPDF_LoadPage(pdf, index);
  const width = PAGE_WIDTH;
  const height = Math.round(
    (width * engine.FPDF_GetPageHeightF(page)) /
      engine.FPDF_GetPageWidthF(page),
  );
  const area = [0, 0, width, height];
  const bitmap = engine.FPDFBitmap_Create(width, height, WITH_ALPHA);
  engine.FPDFBitmap_FillRect(bitmap, ...area, WHITE);
  engine.FPDF_RenderPageBitmap(bitmap, page, ...area, 0, RGBA_BYTE_ORDER);

  const image = new ImageData(width, height);
  const start = engine.FPDFBitmap_GetBuffer(bitmap);
  image.data.set(
    engine.pdfium.HEAPU8.subarray(start, start + image.data.length),
  );
  engine.FPDFBitmap_Destroy(bitmap);
  engine.FPDF_ClosePage(page);

  const canvas = element('canvas', {width, height});
  canvas.getContext('2d').putImageData(image, 0, 0);
  return canvas;
}

/** Returns one canvas for each page. */
export function drawPdfPages(bytes) {
  const {malloc, free} = engine.pdfium.wasmExports;
  const address = malloc(bytes.length);
  engine.pdfium.HEAPU8.set(bytes, address);
  const pdf = engine.FPDF_LoadMemDocument(address, bytes.length, '');
  try {
    if (!pdf) {
      throw new Error('The PDF is damaged or needs a password');
    }
    const length = engine.FPDF_GetPageCount(pdf);
    return Array.from({length}, (_, index) => drawPage(pdf, index));
  } finally {
    engine.FPDF_CloseDocument(pdf);
    free(address);
  }
}
