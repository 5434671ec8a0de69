import {addDays} from '@foredue/domain/dates';
import {overdueCountsIn} from '@foredue/domain/figures';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {joined} from '../../hooks/useFormat';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';

/** What expired or fell due before the days on show, and is still open. */
export default function OverdueBanner({before, filters}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {today} = useWorkspace();
  const earlier = {
    ...filters,
    to: addDays(before < today ? before : today, -1),
  };
  const {documents, expenses} = useFigures(overdueCountsIn, earlier) ?? {};
  const counts = joined(
    documents > 0 && t('calendar.expiredCount', {count: documents}),
    expenses > 0 && t('calendar.overdueCount', {count: expenses}),
  );
  return (
    counts !== '' && (
      <Banner
        tone="danger"
        text={t('calendar.fromEarlier', {counts})}
        onPress={() => navigation.navigate('Overdue', {filters: earlier})}
      />
    )
  );
}
