import {openCountsIn} from '@foredue/domain/figures';
import {useTranslation} from 'react-i18next';
import {useFigures} from '../../hooks/useRecords';

/** Words for {documents, expenses}: "2 documents and 1 expense", or ''. */
export const itemCounts = (t, counts) =>
  ['documents', 'expenses']
    .filter(kind => counts[kind] > 0)
    .map(kind => t(`${kind}.count`, {count: counts[kind]}))
    .join(t('common.and'));

/** Gives those words for each value of the filing field `by`. */
export function useOpenCounts(filters) {
  const {t} = useTranslation();
  const countsOf = useFigures(openCountsIn, filters);
  return id => (countsOf ? itemCounts(t, countsOf(id)) : '');
}
