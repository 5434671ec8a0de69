import {line} from '@foredue/domain/schemas/fields';
import {workspaceFields} from '@foredue/domain/schemas/workspaces';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {createWorkspace} from '../../api/workspaces';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useServices} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import WorkspaceFields from './WorkspaceFields';

const schema = workspaceFields.extend({displayName: line});

export default function NewWorkspaceScreen() {
  const {t} = useTranslation();
  const {device, client, connection, session} = useServices();
  const {currency, timeZone} = device.locale;
  const [id] = useState(() => uuid());
  const form = useScreenForm({
    schema,
    defaultValues: {
      displayName: useWorkspace()?.me.displayName ?? '',
      name: '',
      currency,
      timeZone,
    },
    async onSubmit(values) {
      await connection.checkIfOffline();
      // If the id is taken, an earlier try went through and its reply was lost.
      await createWorkspace(client, {...values, id}).catch(
        error => error.fields?.id ?? Promise.reject(error),
      );
      await session.switchWorkspace(id);
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('account.newWorkspace')}
      submit={{title: t('account.create')}}>
      <TextField name="displayName" autoComplete="name" />
      <WorkspaceFields />
    </FormScreen>
  );
}
