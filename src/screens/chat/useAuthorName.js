import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../hooks/useWorkspace';

/** Gives `authorOf(message)`. A deleted account leaves no name. */
export function useAuthorName() {
  const {t} = useTranslation();
  const {me} = useWorkspace();
  return ({authorUid, authorName}) =>
    authorUid === me.uid
      ? t('common.you')
      : authorName || t('common.formerMember');
}
