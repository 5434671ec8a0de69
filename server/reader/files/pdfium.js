import {init} from '@embedpdf/pdfium';

/** PDFium's C API, compiled to WebAssembly. */
export const api = await init();
api.PDFiumExt_Init();

export const {malloc, free} = api.pdfium.wasmExports;

/** PDFium's memory. Don't keep it: it is replaced whenever it grows. */
export const heap = () => api.pdfium.HEAPU8;

const FLOAT_BYTES = 4;
const MAX_FLOATS = 6;
const scratch = malloc(MAX_FLOATS * FLOAT_BYTES);
const slots = Array.from(
  {length: MAX_FLOATS},
  (_, i) => scratch + i * FLOAT_BYTES,
);

/** Hands `call` adjoining addresses, and returns the floats written there. */
export function readFloats(count, call) {
  call(...slots.slice(0, count));
  const first = scratch / FLOAT_BYTES;
  return Array.from(api.pdfium.HEAPF32.subarray(first, first + count));
}
