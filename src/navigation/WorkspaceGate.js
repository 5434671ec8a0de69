import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {fetchDirectory} from '../api/workspaces';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import Scroll from '../components/Scroll';
import {RecordsProvider} from '../hooks/useRecords';
import {serverQuery} from '../hooks/useServerQuery';
import {useServices} from '../hooks/useServices';
import {useToday} from '../hooks/useToday';
import {WorkspaceContext, describeWorkspace} from '../hooks/useWorkspace';

function WorkspaceProvider({directory, children}) {
  const today = useToday(directory.workspace.timeZone);
  const workspace = useMemo(
    () => describeWorkspace(directory, today),
    [directory, today],
  );
  return (
    <WorkspaceContext value={workspace}>
      <RecordsProvider>{children}</RecordsProvider>
    </WorkspaceContext>
  );
}

/** Holds the screens back until the workspace is known, from disk or the server. */
export default function WorkspaceGate({children}) {
  const {t} = useTranslation();
  const {client, session} = useServices();
  const {data, error} = useQuery(
    serverQuery(client, ['directory'], fetchDirectory),
  );
  if (data) {
    return <WorkspaceProvider directory={data}>{children}</WorkspaceProvider>;
  }
  return (
    <Page
      title={t('common.appName')}
      actions={[
        error && {title: t('account.signOut'), onPress: session.signOut},
      ]}>
      <Scroll>
        <Loaded query={{error}} />
      </Scroll>
    </Page>
  );
}
