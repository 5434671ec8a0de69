import {useNavigation} from '@react-navigation/native';
import Card from '../../components/Card';
import {useEdits, useServices} from '../../hooks/useServices';
import FilePreview from './FilePreview';
import FileRow from './FileRow';

/** A saved document's or expense's files, with any that are still to upload. */
export default function RecordFiles({record: {id, title}, fileKeys}) {
  const navigation = useNavigation();
  const {outbox} = useServices();
  const uploading = useEdits().filter(
    edit => edit.id === id && edit.file && edit.state === 'waiting',
  );
  return (
    fileKeys.length > 0 && (
      <>
        <FilePreview
          fileKeys={fileKeys}
          onPress={() => navigation.navigate('Viewer', {title, fileKeys})}
        />
        <Card>
          {uploading.map(edit => (
            <FileRow
              key={edit.key}
              fileKey={edit.file.localKey}
              hasFailedBefore={edit.uploadFailed}
              onRetry={() => outbox.retry(edit)}
              onRemove={() => outbox.discard(edit)}
            />
          ))}
        </Card>
      </>
    )
  );
}
