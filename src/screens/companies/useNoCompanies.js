import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../hooks/useWorkspace';

/** EmptyState's props for a workspace that has no company yet. */
export function useNoCompanies() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwner = useWorkspace().can('manageWorkspace');
  return {
    icon: 'domain',
    title: t('companies.none'),
    text: t(isOwner ? 'companies.noneText' : 'companies.askOwner'),
    action: isOwner && {
      title: t('companies.addFirst'),
      onPress: () => navigation.navigate('CompanyForm', {}),
    },
  };
}
