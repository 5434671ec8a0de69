import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/toasts';
import {useAction, useWrite} from '../../hooks/useAction';
import {useSheets} from '../../hooks/useSheets';

/** The header action that deletes a saved branch or category, after asking. */
export function useDeleteAction(call, {id, name}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const write = useWrite();
  const remove = useAction(async () => {
    if (
      await sheets.confirm({
        title: t('common.deleteNamed', {name}),
        confirm: t('common.delete'),
      })
    ) {
      await write(call, id);
      showToast(t('common.deleted'));
      navigation.goBack();
    }
  });
  return (
    id && {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      onPress: remove.run,
    }
  );
}
