import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/toasts';
import {useScreenForm} from './useScreenForm';
import {useWrite} from './useWrite';

/** A form that sends its values with `call(client, values)`, then goes back. */
export function useWriteForm(schema, defaultValues, call) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  return useScreenForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await write(call, values);
      showToast(t('common.saved'));
    },
    onSaved: () => navigation.goBack(),
  });
}
