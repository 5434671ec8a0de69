import {extensionOf} from '@foredue/domain/files';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import IconButton from '../../components/IconButton';
import Meter from '../../components/Meter';
import Row from '../../components/Row';
import {useServices} from '../../hooks/useServices';
import {isLocalKey} from '../../stores/uploads';

/** An attached file, and how its upload is going. */
export default function FileRow({
  fileKey,
  name,
  hasFailedBefore,
  onOpen,
  onRetry,
  onRemove,
}) {
  const {t} = useTranslation();
  const upload =
    useStore(useServices().uploads.store, all => all[fileKey]) ?? {};
  const title = upload.name ?? name ?? extensionOf(fileKey).toUpperCase();
  const isOnlyHere = isLocalKey(fileKey) && !upload.fileKey;
  const isUploading = typeof upload.progress === 'number';
  const hasFailed =
    isOnlyHere && !isUploading && Boolean(upload.error ?? hasFailedBefore);
  const canRetry = hasFailed && !upload.error?.isRefusal;

  function describe() {
    if (isUploading) {
      return t(upload.progress < 1 ? 'files.uploading' : 'files.finishing', {
        percent: Math.round(upload.progress * 100),
      });
    }
    if (hasFailed) {
      return canRetry ? t('files.uploadFailed') : upload.error.message;
    }
    return t(isOnlyHere ? 'files.waiting' : 'files.uploaded');
  }

  const typeIcon =
    extensionOf(fileKey) === 'pdf' ? 'file-pdf-box' : 'file-image-outline';
  return (
    <View>
      <Row
        icon={canRetry ? 'refresh' : typeIcon}
        color={hasFailed ? 'danger' : undefined}
        title={title}
        detail={describe()}
        action={
          onRemove && (
            <IconButton
              icon="close"
              color="muted"
              label={t('files.remove', {name: title})}
              onPress={onRemove}
            />
          )
        }
        {...(onOpen && {onPress: () => onOpen(title)})}
        {...(canRetry && {onPress: onRetry})}
      />
      {isUploading && <Meter share={upload.progress} />}
    </View>
  );
}
