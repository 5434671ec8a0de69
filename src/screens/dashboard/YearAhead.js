import {monthsIn} from '@foredue/domain/figures';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import ColumnChart from '../../components/ColumnChart';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';

export default function YearAhead() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const months =
    useFigures(monthsIn, {first: useWorkspace().today, kind: 'document'}) ?? [];

  return (
    months.some(({expiries}) => expiries > 0) && (
      <Card>
        <Touchable
          style={styles.card}
          onPress={() => navigation.navigate('Calendar', {view: 'year'})}>
          <Text variant="caption" color="muted">
            {t('dashboard.yearAhead', {
              count: sumBy(months, ({expiries}) => expiries),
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
