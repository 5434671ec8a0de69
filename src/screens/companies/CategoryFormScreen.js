import {categoryFields} from '@foredue/domain/schemas/workspaces';
import {useTranslation} from 'react-i18next';
import {categoryCalls, deleteCategory} from '../../api/companies';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {useDeleteAction} from './useDeleteAction';
import {useEntryForm} from './useEntryForm';

export default function CategoryFormScreen({route}) {
  const {t} = useTranslation();
  const {id, kind, name = ''} = route.params.category;
  const form = useEntryForm(categoryCalls, categoryFields, {
    id,
    shown: {name},
    fixed: {kind},
  });
  return (
    <FormScreen
      form={form}
      title={t(id ? 'companies.renameCategory' : 'companies.addCategory')}
      subtitle={t(`common.kinds.${kind}`)}
      actions={[useDeleteAction(deleteCategory, {id, name})]}>
      <TextField name="name" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
