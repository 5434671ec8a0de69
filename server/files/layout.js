/** Where a key's parts are. A bucket is laid out as a folder is, so a plain copy moves a store. */
export const placeOf = key => `${key.slice(0, 2)}/${key}`;
