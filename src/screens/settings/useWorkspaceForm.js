import {workspaceChanges} from '@foredue/domain/schemas/workspaces';
import {pick} from 'es-toolkit';
import {changeWorkspace} from '../../api/workspaces';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';

export function useWorkspaceForm(fields) {
  const {workspace} = useWorkspace();
  return useWriteForm(
    workspaceChanges,
    pick(workspace, fields),
    (client, values) => changeWorkspace(client, workspace.id, values),
  );
}
