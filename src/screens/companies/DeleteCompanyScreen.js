import {useTranslation} from 'react-i18next';
import {deleteCompany} from '../../api/companies';
import TypedConfirmation from '../../components/form/TypedConfirmation';
import {showToast} from '../../components/toasts';
import {useWrite} from '../../hooks/useWrite';
import {useRestoreCompany} from './useDeleteAction';

export default function DeleteCompanyScreen({navigation, route}) {
  const {t} = useTranslation();
  const write = useWrite();
  const {company, warning} = route.params;
  const restore = useRestoreCompany(company.id);

  function leave() {
    showToast(t('history.binned'), {title: t('common.undo'), onPress: restore});
    navigation.popTo('Companies');
  }

  return (
    <TypedConfirmation
      title={t('companies.delete')}
      name={company.name}
      warning={warning}
      confirm={t('common.delete')}
      onDelete={confirmName => write(deleteCompany, company.id, confirmName)}
      onDeleted={leave}
    />
  );
}
