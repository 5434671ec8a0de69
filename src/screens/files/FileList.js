import {useNavigation} from '@react-navigation/native';
import {without} from 'es-toolkit';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/form/Field';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import FileRow from './FileRow';
import {usePickFiles} from './usePickFiles';

/** A form's files. `names` are those of the files that the server already has. */
export default function FileList({
  value,
  onChange,
  most,
  names,
  addTitle,
  ...field
}) {
  const navigation = useNavigation();
  const {uploads, connection} = useServices();
  const pickFiles = usePickFiles();
  // A failure shows on the file's row.
  const startUpload = localKey => uploads.upload(localKey).catch(() => {});
  const add = useAction(async () => {
    const picked = await pickFiles({
      title: addTitle,
      limit: most - value.length,
    });
    onChange([...value, ...picked]);
    if (connection.isOnline()) {
      picked.forEach(startUpload);
    }
  });

  function remove(fileKey) {
    uploads.cancel(fileKey);
    onChange(without(value, fileKey));
  }

  return (
    <Field {...field}>
      <Card>
        {value.map(fileKey => (
          <FileRow
            key={fileKey}
            fileKey={fileKey}
            name={names?.find(file => file.fileKey === fileKey)?.name}
            onOpen={name =>
              navigation.navigate('Viewer', {
                title: name.replace(/\.\w+$/, ''),
                fileKeys: [fileKey],
              })
            }
            onRetry={() => startUpload(fileKey)}
            onRemove={() => remove(fileKey)}
          />
        ))}
      </Card>
      {value.length < most && (
        <Button
          look="outlined"
          icon="paperclip"
          title={addTitle}
          onPress={add.run}
        />
      )}
    </Field>
  );
}
