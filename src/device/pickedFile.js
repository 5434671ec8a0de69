/** An Android file provider may leave out the name or the type. */
export const toPickedFile = ({uri, name, type}) => ({
  uri,
  name: name ?? 'file',
  type: type ?? 'application/octet-stream',
});
