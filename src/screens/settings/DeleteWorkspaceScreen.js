import {useTranslation} from 'react-i18next';
import {deleteWorkspace} from '../../api/workspaces';
import Card from '../../components/Card';
import TypedConfirmation from '../../components/form/TypedConfirmation';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import ExportRow from './ExportRow';

export default function DeleteWorkspaceScreen() {
  const {t} = useTranslation();
  const write = useWrite();
  const {id, name} = useWorkspace().workspace;
  return (
    <TypedConfirmation
      title={t('settings.deleteWorkspace')}
      name={name}
      confirm={t('common.deleteForGood')}
      warning={t('settings.deleteWorkspaceText', {name})}
      onDelete={confirmName => write(deleteWorkspace, id, confirmName)}>
      <Card>
        <ExportRow title={t('settings.exportFirst')} />
      </Card>
    </TypedConfirmation>
  );
}
