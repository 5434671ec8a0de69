import {errorCodes, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoName} from './photoName';
import {toPickedFile} from './pickedFile';

// Both turn HEIC into JPEG. iOS is only sure to when the quality is below 1;
// Android does by default, and mislabels the result if a quality is set.
const GALLERY_OPTIONS = Platform.select({
  ios: {assetRepresentationMode: 'compatible', quality: 0.9},
  android: {
    restrictMimeTypes: ['image/jpeg', 'image/png', 'image/heic', 'image/heif'],
  },
});

const FILE_TYPES = Platform.select({
  ios: [types.pdf, 'public.jpeg', 'public.png'],
  android: [types.pdf, 'image/jpeg', 'image/png'],
});

function fromGalleryAsset(asset, index) {
  // iOS says "image/jpg", which is not a registered type.
  const type = asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  return {uri: asset.uri, name: photoName(type, index + 1), type};
}

const pickUnlessCancelled = options =>
  pick(options).catch(error =>
    error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error),
  );

// File pickers and older Android galleries ignore the limit. All that was picked
// is given, so that the app can say what it leaves out.
export const pickers = {
  async pickImages({limit}) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      ...GALLERY_OPTIONS,
    });
    if (errorCode) {
      throw Object.assign(new Error(errorMessage ?? 'The gallery failed'), {
        code: errorCode === 'permission' ? 'access_denied' : errorCode,
      });
    }
    return assets.map(fromGalleryAsset);
  },

  async pickFiles({limit}) {
    const chosen = await pickUnlessCancelled({
      type: FILE_TYPES,
      allowMultiSelection: limit > 1,
    });
    return chosen.map(toPickedFile);
  },

  // Providers give a spreadsheet many different types, so the server judges by content.
  async pickSpreadsheet() {
    const [chosen] = await pickUnlessCancelled({type: [types.allFiles]});
    return chosen && toPickedFile(chosen);
  },
};
