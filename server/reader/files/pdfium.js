import {init} from '@embedpdf/pdfium';

/** PDFium's C API, compiled to WebAssembly. */
export const api = await init();
api.PDFiumExt_Init();

export const {malloc, free} = api.pdfium.wasmExports;

/** PDFium's memory. Don't keep it: it is replaced whenever it grows. */
export const heap = () => api.pdfium.HEAPU8;

const MAX_NUMBERS = 6;
const scratch = malloc(MAX_NUMBERS * Float64Array.BYTES_PER_ELEMENT);

/** A function that hands `call` adjoining addresses, and returns the numbers written there. */
function numberReader(heapName) {
  const bytes = api.pdfium[heapName].BYTES_PER_ELEMENT;
  const slots = Array.from(
    {length: MAX_NUMBERS},
    (_, index) => scratch + index * bytes,
  );
  return (count, call) => {
    const addresses = slots.slice(0, count);
    call(...addresses);
    return addresses.map(address => api.pdfium[heapName][address / bytes]);
  };
}

export const readFloats = numberReader('HEAPF32');
export const readDoubles = numberReader('HEAPF64');
