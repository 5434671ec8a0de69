import {withTypedAmounts} from '@foredue/domain/schemas/fields';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {messageOf} from '../components/toasts';

/**
 * A form for FormScreen. `onSubmit` saves the schema's clean values; if it
 * throws, all that was typed stays, with the reason. `onSaved` gets its result
 * and leaves the screen. Amounts are in the form's own currency field, or `currency`.
 */
export function useScreenForm({
  schema,
  currency,
  defaultValues,
  onSubmit,
  onSaved,
}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(
      withTypedAmounts(schema, {language: i18n.language, currency}),
    ),
    defaultValues,
  });
  // 'editing', 'saving' or 'leaving'.
  const stage = useRef('editing');
  const announceFailure = () =>
    AccessibilityInfo.announceForAccessibility(t('common.notSaved'));

  function showFailure(error) {
    announceFailure();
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

  async function save(values, leave) {
    if (stage.current !== 'editing') {
      return;
    }
    Keyboard.dismiss();
    stage.current = 'saving';
    try {
      const result = await onSubmit(values);
      stage.current = 'leaving';
      leave?.(result);
    } catch (error) {
      showFailure(error);
    }
    stage.current = 'editing';
  }

  const submitThen = leave =>
    form.handleSubmit(values => save(values, leave), announceFailure)();

  return {...form, stage, submitThen, submit: () => submitThen(onSaved)};
}
