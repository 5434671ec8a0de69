import {useNavigation} from '@react-navigation/native';
import Card from '../../components/Card';
import {useEdits, useServices} from '../../hooks/useServices';
import FileRow from './FileRow';
import FileTiles from './FileTiles';

/** A saved document's or expense's files, with any that are still to upload. */
export default function RecordFiles({record: {id, title}, fileKeys, add}) {
  const navigation = useNavigation();
  const {outbox} = useServices();
  const uploading = useEdits().filter(
    edit => edit.id === id && edit.file && edit.state === 'waiting',
  );
  return (
    (fileKeys.length > 0 || Boolean(add)) && (
      <>
        <FileTiles
          fileKeys={fileKeys}
          add={add}
          onOpen={fileKey =>
            navigation.navigate('Viewer', {id, title, fileKeys, fileKey})
          }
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
