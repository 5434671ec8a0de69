import {meanBy} from 'es-toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {useStore} from 'zustand';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {useServices} from '../../hooks/useServices';
import {isLocalKey} from '../../stores/uploads';
import {readFiles} from './readFiles';

/** Closes with what readFiles gives, or with nothing if it is cancelled. */
export default function ScanProgress({fileKeys, purpose, onClose}) {
  const {t} = useTranslation();
  const services = useServices();
  const uploads = useStore(services.uploads.store);
  const shareOf = key =>
    !isLocalKey(key) || uploads[key].fileKey ? 1 : (uploads[key].progress ?? 0);
  const progress = meanBy(fileKeys, shareOf);

  useEffect(() => {
    const leaving = new AbortController();
    readFiles(services, fileKeys, purpose, leaving.signal).then(onClose);
    return () => leaving.abort();
  }, [services, fileKeys, purpose, onClose]);

  return (
    <Page
      title={t('scan.title')}
      onBack={() => onClose()}
      footer={
        <Button
          look="outlined"
          title={t('common.cancel')}
          onPress={() => onClose()}
        />
      }>
      <View>
        <ProgressBar indeterminate={progress === 1} progress={progress} />
      </View>
      <EmptyState
        icon="line-scan"
        title={t(progress === 1 ? 'scan.reading' : 'scan.uploading')}
        text={t('scan.readingText')}
      />
    </Page>
  );
}
