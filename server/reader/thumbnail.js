import {toJpeg} from './files/bitmap.js';
import {withFile} from './files/withFile.js';
import {THUMBNAIL_BOUNDS} from './limits.js';

export function thumbnail({bytes, type}) {
  return withFile({bytes, type}, async file => {
    const {jpeg} = await toJpeg(
      await file.draw(1, THUMBNAIL_BOUNDS),
      THUMBNAIL_BOUNDS,
    );
    return jpeg;
  });
}
