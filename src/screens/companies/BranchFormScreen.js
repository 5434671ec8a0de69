import {branchFields} from '@foredue/domain/schemas/workspaces';
import {useTranslation} from 'react-i18next';
import {branchCalls, deleteBranch} from '../../api/companies';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {ReadOnlyBanner} from '../../components/RecordBanners';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useDeleteAction} from './useDeleteAction';
import {useEntryForm} from './useEntryForm';

export default function BranchFormScreen({route}) {
  const {t} = useTranslation();
  const {nameOf} = useWorkspace();
  const {id, companyId, readOnly, name = '', city = ''} = route.params.branch;
  const form = useEntryForm(branchCalls, branchFields, {
    id,
    shown: {name, city},
    fixed: {companyId},
  });
  return (
    <FormScreen
      form={form}
      title={t(id ? 'companies.editBranch' : 'companies.addBranch')}
      submit={{disabled: readOnly}}
      subtitle={nameOf(companyId)}
      actions={[useDeleteAction(deleteBranch, {id, name})]}>
      <ReadOnlyBanner place={{branchId: id}} />
      <TextField name="name" />
      <TextField name="city" />
    </FormScreen>
  );
}
