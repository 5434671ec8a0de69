import {line} from '@foredue/domain/schemas/fields';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useScreenForm} from '../../hooks/useScreenForm';
import Banner from '../Banner';
import FormScreen from './FormScreen';
import TextField from './TextField';

const schema = z.object({confirmName: line});

/** Deletes something large once its name is typed, which the server checks. */
export default function TypedConfirmation({
  title,
  warning,
  name,
  confirm,
  onDelete,
  onDeleted,
  children,
}) {
  const {t} = useTranslation();
  const form = useScreenForm({
    schema,
    defaultValues: {confirmName: ''},
    onSubmit: ({confirmName}) => onDelete(confirmName),
    onSaved: onDeleted,
  });
  return (
    <FormScreen
      form={form}
      title={title}
      submit={{title: confirm, color: 'danger'}}>
      <Banner tone="danger" text={warning} />
      {children}
      <TextField
        name="confirmName"
        hint={t('common.typeName', {name})}
        autoCorrect={false}
      />
    </FormScreen>
  );
}
