import {documentsIn} from '@foredue/domain/lists';
import {categoryChanges} from '@foredue/domain/schemas/workspaces';
import {useTranslation} from 'react-i18next';
import {categoryCalls, deleteCategory} from '../../api/companies';
import Card from '../../components/Card';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {ResponsibleField} from '../../components/form/FilingFields';
import FormScreen from '../../components/form/FormScreen';
import IconPicker from '../../components/form/IconPicker';
import {ReminderDaysPicker} from '../../components/form/ReminderDaysField';
import TextField from '../../components/form/TextField';
import {asField, useField} from '../../components/form/useField';
import {useList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useDeleteAction} from './useDeleteAction';
import {useEntryForm} from './useEntryForm';

function DocumentDefaults({count}) {
  const {t} = useTranslation();
  const {workspace, isAlone} = useWorkspace();
  const days = useField('reminderDays');
  const responsible = useField('responsibleUid');
  const apply = useField('applyToExisting');
  return (
    <>
      <Section title={t('companies.forNewDocuments')} />
      <Card>
        <SwitchRow
          title={t('companies.ownDays')}
          value={days.value !== null}
          onChange={isOn =>
            days.onChange(isOn ? workspace.defaultReminderDays : null)
          }
        />
      </Card>
      {days.value && <ReminderDaysPicker {...days} />}
      {!isAlone && <ResponsibleField />}
      {count > 0 && Boolean(days.value ?? responsible.value) && (
        <Card>
          <SwitchRow
            title={apply.label}
            detail={t('documents.count', {count})}
            value={Boolean(apply.value)}
            onChange={apply.onChange}
          />
        </Card>
      )}
    </>
  );
}

const IconField = asField(IconPicker);

export default function CategoryFormScreen({route}) {
  const {t} = useTranslation();
  const {
    id,
    kind,
    name = '',
    icon = null,
    reminderDays = null,
    responsibleUid = null,
  } = route.params.category;
  const form = useEntryForm(categoryCalls, categoryChanges, {
    id,
    shown: {name, icon, reminderDays, responsibleUid},
    fixed: {kind},
  });
  const {data: filed = []} = useList(documentsIn, {categoryId: id});
  return (
    <FormScreen
      form={form}
      title={t(id ? 'companies.editCategory' : 'companies.addCategory')}
      subtitle={t(`common.kinds.${kind}`)}
      actions={[useDeleteAction(deleteCategory, {id, name})]}>
      <TextField name="name" onSubmitEditing={form.submit} />
      <IconField name="icon" />
      {kind === 'document' && (
        <DocumentDefaults count={id ? filed.length : 0} />
      )}
    </FormScreen>
  );
}
