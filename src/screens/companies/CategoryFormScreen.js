import {categoryFields} from '@foredue/domain/schemas/workspaces';
import {useTranslation} from 'react-i18next';
import {deleteCategory, saveCategory} from '../../api/companies';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {useWriteForm} from '../../hooks/useWriteForm';
import {useDeleteAction} from './useDeleteAction';

export default function CategoryFormScreen({route}) {
  const {t} = useTranslation();
  const {id, kind, name = ''} = route.params.category;
  const form = useWriteForm(categoryFields, {name}, (client, values) =>
    saveCategory(client, id, id ? values : {...values, kind}),
  );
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
