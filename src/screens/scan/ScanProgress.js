import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {useStore} from 'zustand';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {useServices} from '../../hooks/useServices';
import {readFile} from './readFile';

/** Closes with {scan} or {error}, or with nothing if it is cancelled. */
export default function ScanProgress({localKey, onClose}) {
  const {t} = useTranslation();
  const {client, uploads} = useServices();
  const {fileKey, progress} = useStore(uploads.store, all => all[localKey]);

  useEffect(() => {
    const leaving = new AbortController();
    readFile(
      {client: client.cancelledBy(leaving.signal), uploads},
      localKey,
    ).then(
      scan => onClose({scan}),
      error => onClose({error}),
    );
    return () => leaving.abort();
  }, [client, uploads, localKey, onClose]);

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
        <ProgressBar
          indeterminate={Boolean(fileKey)}
          progress={progress ?? 0}
        />
      </View>
      <EmptyState
        icon="line-scan"
        title={t(fileKey ? 'scan.reading' : 'scan.uploading')}
        text={t('scan.readingText')}
      />
    </Page>
  );
}
