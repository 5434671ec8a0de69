import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {messageOf} from '../components/toasts';

/**
 * A form for FormScreen. `onSubmit` gets the schema's clean values and may
 * leave the screen. If it throws, all that was typed stays, with the reason.
 */
export function useScreenForm({schema, defaultValues, onSubmit}) {
  const navigation = useNavigation();
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const isSaving = useRef(false);

  function showFailure(error) {
    const problems = Object.entries(error.fields ?? {});
    const elsewhere = problems.filter(([name]) => !(name in defaultValues));
    for (const [name, message] of problems.filter(
      ([each]) => each in defaultValues,
    )) {
      form.setError(name, {type: 'server', message}, {shouldFocus: true});
    }
    if (problems.length === 0 || elsewhere.length > 0) {
      form.setError('root', {message: elsewhere[0]?.[1] ?? messageOf(error)});
    }
    if (error.code === 'plan_limit') {
      navigation.navigate('Plan', {reason: error.message});
    }
  }

  async function save(values) {
    if (isSaving.current) {
      return;
    }
    Keyboard.dismiss();
    isSaving.current = true;
    await onSubmit(values).catch(showFailure);
    isSaving.current = false;
  }

  return {...form, isSaving, submit: () => form.handleSubmit(save)()};
}
