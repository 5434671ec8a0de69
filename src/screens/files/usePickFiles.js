import {useTranslation} from 'react-i18next';
import {messageOf, showToast} from '../../components/toasts';
import {useDevice, useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import Camera from './Camera';

/** Gives `keepFiles(picked, limit)`, which resolves to their local keys and names any that it leaves out. */
export function useKeepFiles() {
  const {t} = useTranslation();
  const {uploads} = useServices();

  return async (picked, limit) => {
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
    return localKeys;
  };
}

/** Gives `pickFiles({title, limit}, others)`, which resolves to file keys. `others` are further menu actions that do. */
export function usePickFiles() {
  const {t} = useTranslation();
  const device = useDevice();
  const sheets = useSheets();
  const keepFiles = useKeepFiles();

  return async ({title, limit}, others = []) => {
    const keep = (picked = []) => keepFiles(picked, limit);
    const fromFiles = {
      icon: 'file-pdf-box',
      title: t('files.fromFiles'),
      onPress: () => device.pickers.pickFiles({limit}).then(keep),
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
        ? sheets.open(Camera, {limit}).then(keep)
        : explainDenied('camera');
    const pickImages = () =>
      device.pickers
        .pickImages({limit})
        .then(keep, error =>
          error.code === 'access_denied'
            ? explainDenied('photos')
            : Promise.reject(error),
        );
    const sources = [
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
    ];

    return (
      (await sheets.menu({title}, [
        ...(limit > 0 ? sources : []),
        ...others,
      ])) ?? []
    );
  };
}
