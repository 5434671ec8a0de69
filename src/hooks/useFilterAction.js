import {useTranslation} from 'react-i18next';
import {FilterSheet} from '../components/Filters';
import {useSheets} from './useSheets';

/** The header's action that opens the filters. It takes ActiveFilters' props. */
export function useFilterAction({onChange, ...filtering}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  return {
    icon: 'tune-variant',
    label: t('common.filters'),
    async onPress() {
      const filters = await sheets.open(FilterSheet, filtering);
      if (filters) {
        onChange(filters);
      }
    },
  };
}
