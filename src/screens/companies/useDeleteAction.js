import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {restoreFromBin} from '../../api/history';
import {showError, showToast} from '../../components/toasts';
import {useSheets} from '../../hooks/useSheets';
import {useWrite} from '../../hooks/useWrite';

/** The header action that deletes a saved company, branch or category, after asking. */
export function useDeleteAction(
  call,
  {id, name},
  {onRefused = showError, onUndo} = {},
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const write = useWrite();

  function leave() {
    showToast(
      t(onUndo ? 'history.binned' : 'common.deleted'),
      onUndo && {title: t('common.undo'), onPress: onUndo},
    );
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function onPress() {
    const isSure = await sheets.confirm({
      title: t('common.deleteNamed', {name}),
      confirm: t('common.delete'),
    });
    if (isSure) {
      await write(call, id).then(leave, onRefused);
    }
  }
  return id && {icon: 'trash-can-outline', label: t('common.delete'), onPress};
}

export function useRestoreCompany(id) {
  const write = useWrite();
  return () => write(restoreFromBin, {kind: 'company', id}).catch(showError);
}
