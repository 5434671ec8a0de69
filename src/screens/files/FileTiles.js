import {extensionOf} from '@foredue/domain/files';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useFileQuery, useFiles} from '../../hooks/useFiles';
import {radius, space, themed} from '../../styles/theme';

// No PDF is drawn here: leaving a screen while one draws can crash Android.
function FileTile({fileKey, ...touch}) {
  const styles = useStyles();
  const files = useFiles();
  const [isDamaged, setIsDamaged] = useState(false);
  // A thumbnail is made after the upload, and some files never get one.
  const {data} = useFileQuery(['thumbnail', fileKey], () =>
    files.thumbnail(fileKey),
  );

  return (
    <Touchable style={styles.tile} {...touch}>
      {data?.type.startsWith('image/') && !isDamaged ? (
        <Image
          source={{uri: data.uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={() => setIsDamaged(true)}
        />
      ) : (
        <>
          <Icon name="file-outline" color="muted" size={32} />
          <Text variant="tag" color="muted">
            {extensionOf(fileKey).toUpperCase()}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** `add` is an action, {title, onPress}. */
export default function FileTiles({fileKeys, add, onOpen}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {fileKeys.map((fileKey, place) => (
        <FileTile
          key={fileKey}
          fileKey={fileKey}
          label={
            fileKeys.length > 1
              ? `${t('files.open')}: ${place + 1}`
              : t('files.open')
          }
          onPress={() => onOpen(fileKey)}
        />
      ))}
      {add && (
        <Touchable
          label={add.title}
          style={[
            styles.tile,
            styles.adding,
            fileKeys.length === 0 && styles.alone,
          ]}
          onPress={add.onPress}>
          <Icon name="plus" />
          {fileKeys.length === 0 && (
            <Text variant="label" color="primary">
              {add.title}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
    tile: {
      width: 88,
      minHeight: 112,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    adding: {
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: colors.page,
    },
    alone: {width: '100%', minHeight: 52, flexDirection: 'row'},
  }),
);
