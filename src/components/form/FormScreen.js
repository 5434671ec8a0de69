import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSheets} from '../../hooks/useSheets';
import Banner from '../Banner';
import Button from '../Button';
import Screen from '../Screen';
import Scroll from '../Scroll';
import SideBySide from '../SideBySide';
import {FormControlContext} from './useField';

function LeavingGuard({form}) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const {isDirty, isSubmitting} = useFormState({control: form.control});

  usePreventRemove(isDirty || isSubmitting, async ({data}) => {
    // A refusal may still come, and needs the form to show itself in.
    if (form.stage.current === 'saving') {
      return;
    }
    const mayLeave =
      form.stage.current === 'leaving' || (await sheets.confirmDiscard());
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}

/** A field with a problem may be scrolled out of sight, so they are named here. */
export function SubmitButton({form, other, ...button}) {
  const {t} = useTranslation();
  const {errors, isSubmitting} = useFormState({control: form.control});
  const {root, ...fieldErrors} = errors;
  const isLongForm = Object.keys(form.getValues()).length > 4;
  const fields = Object.keys(fieldErrors)
    .map(name => t(`common.fields.${name}`))
    .join(', ');
  return (
    <>
      {root && <Banner tone="danger" text={root.message} />}
      {isLongForm && fields !== '' && (
        <Banner tone="danger" text={t('common.checkFields', {fields})} />
      )}
      <SideBySide>
        {other && <Button look="text" disabled={isSubmitting} {...other} />}
        <Button
          title={t('common.save')}
          isBusy={isSubmitting}
          onPress={form.submit}
          {...button}
        />
      </SideBySide>
    </>
  );
}

/** A screen for a form from useScreenForm. `submit` is its Button's props, with `other` for a second one's. */
export default function FormScreen({form, submit, children, ...screen}) {
  return (
    <Screen footer={<SubmitButton form={form} {...submit} />} {...screen}>
      <LeavingGuard form={form} />
      <FormControlContext value={form.control}>
        <Scroll refreshControl={undefined}>{children}</Scroll>
      </FormControlContext>
    </Screen>
  );
}
