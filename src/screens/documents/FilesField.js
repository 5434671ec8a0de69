import {MAX_FILES} from '@foredue/domain/files';
import {useTranslation} from 'react-i18next';
import {fetchFileNames} from '../../api/files';
import {useField} from '../../components/form/useField';
import {useServerQuery} from '../../hooks/useServerQuery';
import FileList from '../files/FileList';

export default function FilesField({documentId, hint}) {
  const {t} = useTranslation();
  const {data: names} = useServerQuery(
    ['fileNames', documentId],
    client => fetchFileNames(client, documentId),
    {enabled: Boolean(documentId)},
  );
  return (
    <FileList
      {...useField('fileKeys')}
      most={MAX_FILES}
      names={names}
      hint={hint}
      addTitle={t('files.attach')}
    />
  );
}
