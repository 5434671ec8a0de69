import {distinguished, sharedFileName, typeOf} from '@foredue/domain/files';
import {documentsIn} from '@foredue/domain/lists';
import {useQuery} from '@tanstack/react-query';
import {downloadScannedPage, originalOf, thumbnailOf} from '../api/files';
import {isLocalKey} from '../stores/uploads';
import {useServices} from './useServices';
import {useWorkspace} from './useWorkspace';

const JPEG = 'image/jpeg';

/** Each resolves to a file on this phone, {path, uri, type}, downloading it if need be. */
export function useFiles() {
  const {device, client, downloads, uploads, outbox} = useServices();
  const {nameOf} = useWorkspace();
  const fileAt = async (path, type) => ({
    path,
    type,
    uri: await device.files.uriOf(path),
  });

  async function original(fileKey) {
    const key = uploads.bestKeyOf(fileKey);
    const path = isLocalKey(key)
      ? uploads.pathOf(key)
      : await downloads.fetch(originalOf(key));
    return fileAt(path, typeOf(key));
  }

  return {
    original,
    thumbnail: async fileKey =>
      isLocalKey(fileKey)
        ? original(fileKey)
        : fileAt(await downloads.fetch(thumbnailOf(fileKey)), JPEG),

    async scannedPage(scanId, page) {
      const path = `exports/${scanId}.${page}.jpg`;
      await downloadScannedPage(client, scanId, page, path);
      return fileAt(path, JPEG);
    },

    /** With the name under which it leaves the app. */
    named: async (document, fileKey) => ({
      ...(await original(fileKey)),
      name: sharedFileName(
        distinguished(document, documentsIn(outbox.shown.getState()), nameOf),
        fileKey,
      ),
    }),
  };
}

/** The cache can drop a file at any time, so each screen looks for it afresh. */
export const useFileQuery = (key, queryFn) =>
  useQuery({queryKey: ['file', ...key], queryFn, gcTime: 0});
