import {addDays, monthOf, stepMonth} from '@foredue/domain/dates';
import {isToBeRenewed} from '@foredue/domain/figures';
import {documentsIn} from '@foredue/domain/lists';
import {useNavigation} from '@react-navigation/native';
import {countBy, range, sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import ColumnChart from '../../components/ColumnChart';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {showDocuments} from '../../navigation/targets';
import {space} from '../../styles/theme';

export default function YearAhead() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {today} = useWorkspace();
  const filters = {
    expiresFrom: today,
    expiresTo: addDays(stepMonth(today, 12), -1),
  };
  const counts = countBy(
    (useFigures(documentsIn, filters) ?? []).filter(isToBeRenewed),
    ({date}) => monthOf(date),
  );
  const months = range(12)
    .map(step => stepMonth(today, step))
    .map(first => ({first, expiries: counts[monthOf(first)] ?? 0}));

  return (
    months.some(({expiries}) => expiries > 0) && (
      <Card>
        <Touchable
          style={styles.card}
          onPress={() => showDocuments(navigation, filters)}>
          <Text variant="caption" color="muted">
            {t('dashboard.yearAhead', {
              count: sumBy(months, ({expiries}) => expiries),
              month: format.day(filters.expiresTo, 'month'),
            })}
          </Text>
          <ColumnChart
            height={48}
            columns={months.map(({first, expiries}, place) => ({
              size: expiries,
              caption: format.heading(first, 'monthName')[0],
              label: `${format.day(first, 'month')}: ${expiries}`,
              color: place === 0 ? 'primary' : undefined,
            }))}
          />
        </Touchable>
      </Card>
    )
  );
}

const styles = StyleSheet.create({card: {gap: space.s, padding: space.gap}});
