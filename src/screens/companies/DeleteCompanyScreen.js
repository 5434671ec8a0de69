import {useTranslation} from 'react-i18next';
import {deleteCompany} from '../../api/companies';
import TypedConfirmation from '../../components/form/TypedConfirmation';
import {showToast} from '../../components/toasts';
import {useAction, useWrite} from '../../hooks/useAction';
import {useSheets} from '../../hooks/useSheets';

function useDeletion(navigation, {id}) {
  const {t} = useTranslation();
  const write = useWrite();
  return async confirmName => {
    await write(deleteCompany, id, confirmName);
    showToast(t('common.deleted'));
    navigation.popTo('Companies');
  };
}

/** An empty company goes after a question. Any other needs its name typed. */
export function useDeleteCompany(navigation, company) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const remove = useDeletion(navigation, company);
  return useAction(async () => {
    if (
      await sheets.confirm({
        title: t('common.deleteNamed', {name: company.name}),
        confirm: t('common.delete'),
      })
    ) {
      await remove().catch(error =>
        error.code === 'company_not_empty'
          ? navigation.navigate('DeleteCompany', {
              company,
              warning: error.message,
            })
          : Promise.reject(error),
      );
    }
  });
}

export default function DeleteCompanyScreen({navigation, route}) {
  const {t} = useTranslation();
  const {company, warning} = route.params;
  return (
    <TypedConfirmation
      title={t('companies.delete')}
      name={company.name}
      warning={warning}
      onDelete={useDeletion(navigation, company)}
    />
  );
}
