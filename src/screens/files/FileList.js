import {without} from 'es-toolkit';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/form/Field';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import FileRow from './FileRow';
import {usePickFiles, useStartUpload} from './usePickFiles';

/** A form's files. `names` are those of the files that the server already has. */
export default function FileList({
  value,
  onChange,
  most,
  names,
  addTitle,
  ...field
}) {
  const {uploads} = useServices();
  const pickFiles = usePickFiles();
  const startUpload = useStartUpload();
  const add = useAction(async () => {
    const picked = await pickFiles({
      title: addTitle,
      limit: most - value.length,
    });
    onChange([...value, ...picked]);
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
