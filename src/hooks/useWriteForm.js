import {changesTo} from '@foredue/domain/changes';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/toasts';
import {useScreenForm} from './useScreenForm';
import {useWrite} from './useWrite';

/** A form that is saved by `call(client, changes, values)`, then goes back. */
export function useWriteForm(schema, defaultValues, call) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  // Only what its author changed is sent, so that a colleague's change stays.
  const [shownAtFirst] = useState(defaultValues);
  return useScreenForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await write(call, changesTo(shownAtFirst, values), values);
      showToast(t('common.saved'));
    },
    onSaved: () => navigation.goBack(),
  });
}
