import {MAX_FILES} from '@foredue/domain/files';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../hooks/useAction';
import {useSave} from '../../hooks/useSave';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing} from '../../sync/edits';
import {usePickFiles} from '../files/usePickFiles';

/** The action that picks files and attaches them to a saved document, or false if none may be. */
export function useAttach(document) {
  const {t} = useTranslation();
  const {canEdit} = useWorkspace();
  const pickFiles = usePickFiles();
  const save = useSave();
  const title = t('files.attach');
  const limit = MAX_FILES - document.fileKeys.length;
  const attach = useAction(async () => {
    const picked = await pickFiles({title, limit});
    return (
      picked.length > 0 &&
      save(changing(document, {fileKeys: [...document.fileKeys, ...picked]}))
    );
  });
  return canEdit(document) && limit > 0 && {title, onPress: attach.run};
}
