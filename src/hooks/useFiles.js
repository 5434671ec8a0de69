import {sharedFileName, typeOf} from '@foredue/domain/files';
import {useQuery} from '@tanstack/react-query';
import {originalOf, thumbnailOf} from '../api/files';
import {isLocalKey} from '../stores/uploads';
import {useServices} from './useServices';

const JPEG = 'image/jpeg';

/** Each resolves to a file on this phone, {path, uri, type}, downloading it if need be. */
export function useFiles() {
  const {device, downloads, uploads} = useServices();
  const fileAt = async (path, type) => ({
    path,
    type,
    uri: await device.files.uriOf(path),
  });
  const picture = async source => fileAt(await downloads.fetch(source), JPEG);

  async function original(fileKey) {
    const key = uploads.bestKeyOf(fileKey);
    const path = isLocalKey(key)
      ? uploads.pathOf(key)
      : await downloads.fetch(originalOf(key));
    return fileAt(path, typeOf(key));
  }

  return {
    original,
    picture,
    thumbnail: fileKey =>
      isLocalKey(fileKey) ? original(fileKey) : picture(thumbnailOf(fileKey)),
    /** With the name under which it leaves the app. */
    named: async (document, fileKey) => ({
      ...(await original(fileKey)),
      name: sharedFileName(document, fileKey),
    }),
  };
}

/** The cache can drop a file at any time, so each screen looks for it afresh. */
export const useFileQuery = (key, queryFn) =>
  useQuery({queryKey: ['file', ...key], queryFn, gcTime: 0});
