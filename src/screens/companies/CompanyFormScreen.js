import {companyFields} from '@foredue/domain/schemas/workspaces';
import {useTranslation} from 'react-i18next';
import {companyCalls} from '../../api/companies';
import FormScreen from '../../components/form/FormScreen';
import TextField, {AS_CODE} from '../../components/form/TextField';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useEntryForm} from './useEntryForm';

export default function CompanyFormScreen({route}) {
  const {t} = useTranslation();
  const {workspace, companies} = useWorkspace();
  const {
    id,
    name = companies.length === 0 ? workspace.name : '',
    taxId = null,
    notes = '',
  } = route.params.company ?? {};
  const form = useEntryForm(companyCalls, companyFields, {
    id,
    shown: {name, taxId, notes},
  });
  return (
    <FormScreen form={form} title={t(id ? 'companies.edit' : 'companies.add')}>
      <TextField name="name" />
      <TextField name="taxId" {...AS_CODE} />
      <TextField name="notes" multiline />
    </FormScreen>
  );
}
