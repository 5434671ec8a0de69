import {companyFields} from '@foredue/domain/schemas/workspaces';
import {useTranslation} from 'react-i18next';
import {saveCompany} from '../../api/companies';
import FormScreen from '../../components/form/FormScreen';
import TextField, {AS_CODE} from '../../components/form/TextField';
import {useWriteForm} from '../../hooks/useWriteForm';

export default function CompanyFormScreen({route}) {
  const {t} = useTranslation();
  const {id, name = '', taxId = '', notes = ''} = route.params.company ?? {};
  const form = useWriteForm(
    companyFields,
    {name, taxId, notes},
    (client, values) => saveCompany(client, id, values),
  );
  return (
    <FormScreen form={form} title={t(id ? 'companies.edit' : 'companies.add')}>
      <TextField name="name" />
      <TextField name="taxId" {...AS_CODE} />
      <TextField name="notes" multiline />
    </FormScreen>
  );
}
