const PICKED_FROM = {
  ios: 'file:///inbox',
  android: 'content://com.android.providers.downloads.documents/document',
};

/** The system's file picker and share sheet. */
export function createSheets({platform}, disk) {
  const toPick = [];
  const shared = [];

  return {
    /** The options of each share sheet that has opened. */
    shared,
    /** Says what the person will choose when the picker next opens. */
    willPick({name, type, bytes}) {
      const uri = `${PICKED_FROM[platform]}/${encodeURIComponent(name)}`;
      disk.offer(uri, bytes);
      toPick.push({uri, name, type, size: bytes.length});
    },
    modules: {
      RNDocumentPicker: {pick: async () => toPick.splice(0)},
      RNShare: {
        getConstants: () => ({}),
        isBase64File: async url => url.startsWith('data:'),
        async open(options) {
          shared.push(structuredClone(options));
          return {success: true, message: 'OK'};
        },
      },
    },
  };
}
