import {useTranslation} from 'react-i18next';
import {messageOf, showToast} from '../../components/toasts';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import Camera from './Camera';

export function useStartUpload() {
  const {uploads} = useServices();
  // A failure shows on the file's row.
  return localKey => uploads.upload(localKey).catch(() => {});
}

/** Gives `pickFiles({title, limit})`, which resolves to the files' local keys. */
export function usePickFiles() {
  const {t} = useTranslation();
  const {device, connection, uploads} = useServices();
  const sheets = useSheets();
  const startUpload = useStartUpload();

  function pick({title, limit}) {
    const fromFiles = {
      icon: 'file-pdf-box',
      title: t('files.fromFiles'),
      onPress: () => device.pickers.pickFiles({limit}),
    };
    const explainDenied = what =>
      sheets.menu(
        {title: t(`files.denied.${what}`), text: t(`files.denied.${what}Text`)},
        [
          fromFiles,
          {
            icon: 'cog-outline',
            title: t('files.openSettings'),
            onPress: async () => {
              await device.openSettings();
            },
          },
        ],
      );
    const takePhotos = async () =>
      (await device.camera.requestPermission())
        ? sheets.open(Camera, {limit})
        : explainDenied('camera');
    const pickImages = () =>
      device.pickers
        .pickImages({limit})
        .catch(error =>
          error.code === 'access_denied'
            ? explainDenied('photos')
            : Promise.reject(error),
        );

    return sheets.menu({title}, [
      {
        icon: 'camera-outline',
        title: t('files.fromCamera'),
        onPress: takePhotos,
      },
      {
        icon: 'image-outline',
        title: t('files.fromPhotos'),
        onPress: pickImages,
      },
      fromFiles,
    ]);
  }

  return async ({title, limit}) => {
    const picked = (await pick({title, limit})) ?? [];
    const localKeys = [];
    const leftOut = picked.slice(limit).map(({name}) => name);
    const problems =
      leftOut.length > 0
        ? [t('files.leftOut', {names: leftOut.join(', ')})]
        : [];
    for (const file of picked.slice(0, limit)) {
      try {
        localKeys.push(await uploads.keep(file));
      } catch (error) {
        problems.push(`${file.name}: ${messageOf(error)}`);
      }
    }
    if (problems.length > 0) {
      showToast(problems.join('\n'));
    }
    if (connection.isOnline()) {
      localKeys.forEach(startUpload);
    }
    return localKeys;
  };
}
