import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/form/FormScreen';
import WorkspaceFields from '../account/WorkspaceFields';
import {useWorkspaceForm} from './useWorkspaceForm';

export default function WorkspaceFormScreen() {
  const {t} = useTranslation();
  return (
    <FormScreen
      form={useWorkspaceForm(['name', 'currency', 'timeZone'])}
      title={t('settings.workspace')}>
      <WorkspaceFields />
    </FormScreen>
  );
}
