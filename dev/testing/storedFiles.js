import {buffer} from 'node:stream/consumers';

export const isStored = ({services}, key, part = 'original') =>
  services.fileStore
    .read(key, part)
    .then(buffer)
    .then(
      () => true,
      () => false,
    );
