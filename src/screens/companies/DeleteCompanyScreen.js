import {useTranslation} from 'react-i18next';
import {deleteCompany} from '../../api/companies';
import TypedConfirmation from '../../components/form/TypedConfirmation';
import {useWrite} from '../../hooks/useWrite';

export default function DeleteCompanyScreen({navigation, route}) {
  const {t} = useTranslation();
  const write = useWrite();
  const {company, warning} = route.params;
  return (
    <TypedConfirmation
      title={t('companies.delete')}
      name={company.name}
      warning={warning}
      onDelete={confirmName => write(deleteCompany, company.id, confirmName)}
      onDeleted={() => navigation.popTo('Companies')}
    />
  );
}
