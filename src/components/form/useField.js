import {createContext, useContext} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

// Only the form's control is shared, which never changes, so that typing in one
// field renders no other.
export const FormControlContext = createContext(null);

/** {label, value, onChange, error} for a field of the form around it. */
export function useField(name) {
  const {t} = useTranslation();
  const control = useContext(FormControlContext);
  const {field, fieldState} = useController({name, control});
  return {
    label: t(`common.fields.${name}`),
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error,
    inputRef: field.ref,
  };
}

/** Makes a form field, found by its `name`, of an input that takes those props. */
export const asField = Input =>
  function FormField({name, ...props}) {
    return <Input {...useField(name)} {...props} />;
  };
