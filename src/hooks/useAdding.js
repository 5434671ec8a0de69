import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/toasts';
import {useWorkspace} from './useWorkspace';

const FORMS = {document: 'DocumentForm', expense: 'ExpenseForm'};

/** The action that adds a document or an expense, or null if the role cannot. */
export function useAdding(kind, initialValues) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {can, companies} = useWorkspace();

  function onPress() {
    if (companies.length > 0) {
      navigation.navigate(FORMS[kind], {initialValues});
    } else {
      showToast(t('companies.neededFirst'));
      navigation.navigate('Companies');
    }
  }
  return can('manageItems')
    ? {title: t(`${kind}s.add`), icon: 'plus', onPress}
    : null;
}
