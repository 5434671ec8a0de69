import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAdding} from '../../hooks/useAdding';
import {useSheets} from '../../hooks/useSheets';
import {useAddPapers} from '../tray/useAddPapers';

/** The header action that offers every way to add, or null if there is none. */
export function useAddMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const document = useAdding('document');
  const expense = useAdding('expense');
  const papers = useAddPapers();
  const label = t('common.add');

  return (
    document && {
      icon: 'plus',
      label,
      onPress: () =>
        sheets.menu({title: label}, [
          {...document, icon: 'file-document-outline'},
          {...expense, icon: 'wallet-outline'},
          papers,
          {
            icon: 'table-arrow-left',
            title: t('common.screens.Imports'),
            onPress: () => navigation.navigate('Imports'),
          },
        ]),
    }
  );
}
