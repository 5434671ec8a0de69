import {pick} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import Scroll from '../components/Scroll';
import {useCopy} from '../hooks/useRecords';
import {useServices} from '../hooks/useServices';
import {WorkspaceContext, describeWorkspace} from '../hooks/useWorkspace';

const DIRECTORY = [
  'today',
  'workspace',
  'member',
  'company',
  'branch',
  'category',
];

/** Holds the screens back until the workspace is known, from disk or the server. */
export default function WorkspaceGate({children}) {
  const {t, i18n} = useTranslation();
  const {session, person} = useServices();
  const directory = useCopy(
    useShallow(({records}) => pick(records, DIRECTORY)),
  );
  const workspace = useMemo(
    () =>
      directory.today &&
      describeWorkspace(directory, person.uid, i18n.language),
    [directory, person.uid, i18n.language],
  );
  const error = useCopy(copy => !workspace && copy.error);

  if (workspace) {
    return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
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
