import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import EmptyState from '../../components/EmptyState';
import {ErrorState} from '../../components/Loaded';
import Screen from '../../components/Screen';
import Stepper from '../../components/Stepper';
import Tag from '../../components/Tag';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useFileQuery, useFiles} from '../../hooks/useFiles';
import {useDevice} from '../../hooks/useServices';
import {space, themed} from '../../styles/theme';
import {useShareFiles} from './useShareFiles';
import ZoomableImage from './ZoomableImage';

function FileView({fileKey, title}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {PdfView} = useDevice();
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
  const note = file.isPreview
    ? t('files.previewOnly')
    : position && t('files.pageOf', position);
  return (
    <View style={styles.stage}>
      {file.type === 'application/pdf' ? (
        <PdfView
          uri={file.uri}
          style={styles.stage}
          onPage={(page, pages) => setPosition({page, pages})}
          onError={() => setIsUnreadable(true)}
        />
      ) : (
        <ZoomableImage uri={file.uri} label={title} />
      )}
      {note && (
        <View style={styles.note}>
          <Tag tone="primary" title={note} />
        </View>
      )}
    </View>
  );
}

/** Takes the `title` and `fileKeys` of a document, or of an expense's receipt. */
export default function ViewerScreen({route: {params: shown}}) {
  const {t} = useTranslation();
  const {viewer} = useDevice();
  const files = useFiles();
  const share = useShareFiles();
  const [index, setIndex] = useState(0);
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
          onPress: () => share.run([shown]),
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
      <FileView key={fileKey} fileKey={fileKey} title={title} />
    </Screen>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    stage: {flex: 1, backgroundColor: colors.neutralFill},
    note: {position: 'absolute', bottom: space.m, alignSelf: 'center'},
  }),
);
