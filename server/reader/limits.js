export const MAX_FILES = 10;
export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 65_000_000;
export const MAX_PAGES = 300;
export const MAX_RECOGNISED_PAGES = 20;
export const MAX_SHOWN_PAGES = 12;

// Lengths in pixels.
export const RECOGNITION_LONG_SIDE = 2000;
export const PICTURE_LONG_SIDE = 1400;
export const THUMBNAIL_BOUNDS = {width: 900, height: 2700};
