import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Icon from '../../components/Icon';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {messageOf} from '../../components/toasts';
import Touchable from '../../components/Touchable';
import {useFileQuery, useFiles} from '../../hooks/useFiles';
import {useDevice} from '../../hooks/useServices';
import {radius, space, themed} from '../../styles/theme';

const PAGE_SHAPE = 210 / 297;

function FirstPage({file}) {
  const styles = useStyles();
  const {PdfView} = useDevice();
  return (
    <View style={styles.page}>
      {file.type === 'application/pdf' ? (
        <PdfView
          uri={file.uri}
          style={styles.fill}
          onPage={() => {}}
          onError={() => {}}
        />
      ) : (
        <Image
          source={{uri: file.uri}}
          resizeMethod="resize"
          style={styles.fill}
        />
      )}
    </View>
  );
}

/** The top of the first page of the first file, which opens the viewer. */
export default function FilePreview({fileKeys: [fileKey, ...others], onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const files = useFiles();
  // A thumbnail is made after the upload, and some files never get one.
  const {data, error} = useFileQuery(['preview', fileKey], () =>
    files.thumbnail(fileKey).catch(() => files.original(fileKey)),
  );

  return (
    <Touchable label={t('files.open')} style={styles.frame} onPress={onPress}>
      {data && <FirstPage file={data} />}
      {!data && !error && <ActivityIndicator />}
      {error && (
        <>
          <Icon name="file-alert-outline" color="neutral" size={32} />
          <Text variant="small" color="neutral" style={styles.problem}>
            {error.code === 'offline'
              ? t('files.notOnPhone')
              : messageOf(error)}
          </Text>
        </>
      )}
      {others.length > 0 && (
        <View style={styles.count}>
          <Tag
            tone="primary"
            title={t('files.count', {count: others.length + 1})}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: {
      height: 190,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.s,
      borderRadius: radius.card,
      backgroundColor: colors.neutralFill,
      overflow: 'hidden',
    },
    page: {
      position: 'absolute',
      top: space.gap,
      width: '80%',
      aspectRatio: PAGE_SHAPE,
      pointerEvents: 'none',
    },
    fill: {width: '100%', height: '100%'},
    problem: {paddingHorizontal: space.m, textAlign: 'center'},
    count: {position: 'absolute', end: space.s, bottom: space.s},
  }),
);
