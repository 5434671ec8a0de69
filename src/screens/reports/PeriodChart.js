import {formatPeriod} from '@foredue/domain/reports';
import {maxBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import ColumnChart from '../../components/ColumnChart';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {space} from '../../styles/theme';
import {withEmptyPeriods} from './periods';

const HEIGHT = 120;
const COLUMN_POINTS = {week: 28, month: 21, quarter: 40, year: 40};

/** A column for each period. `measured(group)` gives its {size, text}. */
export default function PeriodChart({groups, measured, onOpen}) {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const periods = withEmptyPeriods(groups);
  const nameOf = group => formatPeriod(group, i18n.language);
  const captionOf = group =>
    group.period === 'month'
      ? format.heading(group.from, 'monthName')[0]
      : (group.period === 'week'
          ? format.day(group.from, 'shortest')
          : nameOf(group)
        ).replace(' ', '\n');
  const highest = maxBy(groups, group => measured(group).size);

  const columnOf = group => ({
    size: 0,
    caption: captionOf(group),
    ...(group.count > 0 && {
      size: measured(group).size,
      label: `${nameOf(group)}: ${measured(group).text}`,
      color: group === highest ? 'primary' : undefined,
      onPress: () => onOpen(group),
    }),
  });

  return (
    <>
      <ScrollView
        horizontal
        contentContainerStyle={[
          styles.columns,
          {minWidth: periods.length * COLUMN_POINTS[groups[0].period]},
        ]}>
        <ColumnChart height={HEIGHT} columns={periods.map(columnOf)} />
      </ScrollView>
      <Text variant="caption" color="muted">
        {t('reports.highest', {
          period: nameOf(highest),
          size: measured(highest).text,
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {width: '100%', paddingTop: space.s},
});
