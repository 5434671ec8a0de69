import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/toasts';
import {useWorkspace} from './useWorkspace';

const FORMS = {document: 'DocumentForm', expense: 'ExpenseForm'};

/** The action that adds a document or an expense, or null if none may be. */
export function useAdding(kind, initialValues = {}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {can, canEdit, companies} = useWorkspace();

  function onPress() {
    if (companies.length > 0) {
      navigation.navigate(FORMS[kind], {initialValues});
    } else {
      showToast(t('companies.neededFirst'));
      navigation.navigate('Companies');
    }
  }
  return can('manageItems') && canEdit(initialValues)
    ? {title: t(`${kind}s.add`), icon: 'plus', onPress}
    : null;
}
