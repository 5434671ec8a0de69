import {createUniqueNamer} from '@foredue/domain/files';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useFiles} from '../../hooks/useFiles';
import {useServices} from '../../hooks/useServices';

/** `run(documents)` hands their files to the system's share sheet: all of each, or its `onlyKey`. */
export function useShareFiles() {
  const {t} = useTranslation();
  const {device, connection} = useServices();
  const files = useFiles();

  return useAction(async documents => {
    if (!connection.isOnline()) {
      showToast(t('files.shareOffline'));
      return;
    }
    const bare = documents.filter(({fileKeys}) => fileKeys.length === 0);
    if (bare.length > 0) {
      showToast(
        t('files.noneToShare', {
          titles: bare.map(({title}) => title).join(', '),
        }),
      );
    }
    const named = await Promise.all(
      documents.flatMap(document =>
        (document.onlyKey ? [document.onlyKey] : document.fileKeys).map(key =>
          files.named(document, key),
        ),
      ),
    );
    if (named.length > 0) {
      const unique = createUniqueNamer();
      await device.share.files(
        named.map(file => ({...file, name: unique(file.name)})),
      );
    }
  });
}
