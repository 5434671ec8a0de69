import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import {ErrorState} from '../../components/Loaded';
import Screen from '../../components/Screen';
import Stepper from '../../components/Stepper';
import Tag from '../../components/Tag';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useFileQuery, useFiles} from '../../hooks/useFiles';
import {useFinder} from '../../hooks/useRecords';
import {useDevice, useServices} from '../../hooks/useServices';
import {space, themed} from '../../styles/theme';
import ZoomableImage from './ZoomableImage';
import {useShareFiles} from './useShareFiles';

function FileView({fileKey, title, firstPage}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {
    device: {PdfView},
    connection,
  } = useServices();
  const files = useFiles();
  const [position, setPosition] = useState(null);
  const [isUnreadable, setIsUnreadable] = useState(false);
  // With no signal, the picture of the first page is much better than nothing.
  const {
    data: file,
    error,
    refetch,
  } = useFileQuery(['whole', fileKey], () =>
    files.original(fileKey).catch(async () => ({
      ...(await files.thumbnail(fileKey)),
      isPreview: true,
    })),
  );

  if (error) {
    return <ErrorState error={error} onRetry={() => refetch()} />;
  }
  if (isUnreadable) {
    return (
      <EmptyState
        icon="file-lock-outline"
        title={t('files.unreadable')}
        text={t('files.unreadableText')}
      />
    );
  }
  if (!file) {
    return <ActivityIndicator style={styles.stage} />;
  }
  const note = position && t('files.pageOf', position);
  return (
    <View style={styles.stage}>
      {file.isPreview && (
        <Banner
          icon="refresh"
          text={t('files.previewOnly')}
          onPress={() => connection.checkIfOffline().then(refetch)}
        />
      )}
      {file.type === 'application/pdf' ? (
        <PdfView
          uri={file.uri}
          page={firstPage}
          style={styles.stage}
          onPage={(page, pages) => setPosition({page, pages})}
          onError={() => setIsUnreadable(true)}
        />
      ) : (
        <ZoomableImage
          uri={file.uri}
          label={title}
          onError={() => setIsUnreadable(true)}
        />
      )}
      {note && (
        <View style={styles.note}>
          <Tag tone="primary" title={note} />
        </View>
      )}
    </View>
  );
}

/** Takes a `title` and `fileKeys`, the `id` of their document if they have one, and a `fileKey` and `page` to open on. */
export default function ViewerScreen({route: {params}}) {
  const shown = {...useFinder()(params.id), ...params};
  const {t} = useTranslation();
  const {viewer} = useDevice();
  const files = useFiles();
  const share = useShareFiles();
  const [index, setIndex] = useState(
    Math.max(0, params.fileKeys.indexOf(params.fileKey)),
  );
  const {title, fileKeys} = shown;
  const fileKey = fileKeys[index];
  const openElsewhere = useAction(async () => {
    const file = await files.named(shown, fileKey);
    await viewer.open(file).catch(() => showToast(t('files.noApp')));
  });

  return (
    <Screen
      title={title}
      actions={[
        {
          icon: 'open-in-new',
          label: t('files.openIn'),
          disabled: openElsewhere.isRunning,
          onPress: openElsewhere.run,
        },
        {
          icon: 'share-variant-outline',
          label: t('files.share'),
          disabled: share.isRunning,
          onPress: () => share.run([{...shown, onlyKey: fileKey}]),
        },
      ]}
      footer={
        fileKeys.length > 1 && (
          <Stepper
            unit="file"
            title={t('files.fileOf', {file: index + 1, files: fileKeys.length})}
            onStep={step =>
              setIndex((index + step + fileKeys.length) % fileKeys.length)
            }
          />
        )
      }>
      <FileView
        key={fileKey}
        fileKey={fileKey}
        title={title}
        firstPage={(fileKey === params.fileKey && params.page) || 1}
      />
    </Screen>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    stage: {flex: 1, backgroundColor: colors.neutralFill},
    note: {position: 'absolute', bottom: space.m, alignSelf: 'center'},
  }),
);
