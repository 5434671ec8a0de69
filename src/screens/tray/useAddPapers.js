import {MAX_FILES, MAX_PICKED_PAPERS} from '@foredue/domain/files';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {showError, showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useSave} from '../../hooks/useSave';
import {useDevice, useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing} from '../../sync/edits';
import {wait} from '../../utils/wait';
import DocumentSheet from '../documents/DocumentSheet';
import {useKeepFiles, usePickFiles} from '../files/usePickFiles';

function useSendToTray() {
  const navigation = useNavigation();
  const {outbox} = useServices();
  return async localKeys => {
    if (localKeys.length > 0) {
      await outbox.addPapers(localKeys);
      navigation.navigate('Tray');
    }
  };
}

/** The action that picks many papers for the tray. */
export function useAddPapers() {
  const {t} = useTranslation();
  const pickFiles = usePickFiles();
  const sendToTray = useSendToTray();
  const title = t('tray.add');
  const add = useAction(async () =>
    sendToTray(await pickFiles({title, limit: MAX_PICKED_PAPERS})),
  );
  return {icon: 'file-multiple-outline', title, onPress: add.run};
}

/** What other apps share goes to the tray. A Member, who has none, attaches it to a document. */
export function useIncomingFiles() {
  const {t} = useTranslation();
  const {incomingFiles} = useDevice();
  const {can} = useWorkspace();
  const keepFiles = useKeepFiles();
  const sendToTray = useSendToTray();
  const sheets = useSheets();
  const save = useSave();

  async function attach(picked) {
    const document = await sheets.open(DocumentSheet, {
      title: t('tray.attachTo'),
    });
    if (document) {
      const added = await keepFiles(
        picked,
        MAX_FILES - document.fileKeys.length,
      );
      await save(
        changing(document, {fileKeys: [...document.fileKeys, ...added]}),
      );
    }
  }

  const receive = useEffectEvent(async picked => {
    if (can('manageItems')) {
      await sendToTray(await keepFiles(picked, MAX_PICKED_PAPERS));
    } else {
      await (can('editItems')
        ? attach(picked)
        : showToast(t('tray.cannotAdd')));
    }
  });

  // A share that started the app comes before the navigator has a screen, so it waits a moment.
  useEffect(
    () =>
      incomingFiles.subscribe(picked =>
        wait(0)
          .then(() => receive(picked))
          .catch(showError),
      ),
    [incomingFiles],
  );
}
