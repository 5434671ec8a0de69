import {LINK_DAYS, newLinkToMany} from '@foredue/domain/schemas/documents';
import {useTranslation} from 'react-i18next';
import {createLink} from '../../api/documents';
import Chip, {ChipGroup} from '../../components/Chip';
import Field from '../../components/form/Field';
import {SubmitButton} from '../../components/form/FormScreen';
import TextField, {renderInSheet} from '../../components/form/TextField';
import {FormControlContext, asField} from '../../components/form/useField';
import Sheet from '../../components/sheets/Sheet';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useWrite} from '../../hooks/useWrite';

/** Closes with the link that it has made. */
export default function NewLinkSheet({documents, onClose}) {
  const {t} = useTranslation();
  const write = useWrite();
  const form = useScreenForm({
    schema: newLinkToMany,
    defaultValues: {
      documentIds: documents.map(({id}) => id),
      days: 7,
      recipient: '',
      password: '',
    },
    onSubmit: values => write(createLink, values),
    onSaved: onClose,
  });

  return (
    <Sheet
      title={t('files.shareLink')}
      text={t('files.linkText')}
      onClose={onClose}>
      <FormControlContext value={form.control}>
        <DaysField name="days" />
        <TextField
          name="recipient"
          isOptional
          hint={t('files.recipientHint')}
          render={renderInSheet}
        />
        <TextField
          name="password"
          isOptional
          hint={t('files.passwordHint')}
          autoCapitalize="none"
          autoCorrect={false}
          render={renderInSheet}
        />
      </FormControlContext>
      <SubmitButton form={form} title={t('files.makeLink')} />
    </Sheet>
  );
}

const DaysField = asField(function DaysPicker({label, value, onChange}) {
  const {t} = useTranslation();
  return (
    <Field label={label}>
      <ChipGroup>
        {LINK_DAYS.map(count => (
          <Chip
            key={count}
            title={t('common.days', {count})}
            isChosen={count === value}
            onPress={() => onChange(count)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
});
