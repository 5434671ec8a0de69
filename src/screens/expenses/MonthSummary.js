import {periodOf, stepMonth} from '@foredue/domain/dates';
import {comparisonIn, expenseTotalsIn} from '@foredue/domain/figures';
import {expensesIn} from '@foredue/domain/lists';
import {isZero, totalIn} from '@foredue/domain/money';
import {useNavigation} from '@react-navigation/native';
import {groupBy, omit} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import MonthStepper from '../../components/dates/MonthStepper';
import {useFormat} from '../../hooks/useFormat';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {TOUCH_SIZE, radius, space, useColors} from '../../styles/theme';

const BAR_COLORS = {
  overdue: 'danger',
  unpaid: 'primary',
  planned: 'outline',
  paid: 'successMark',
};

/** A month's totals, each of which narrows the list to its own. */
export default function MonthSummary({day, filters, onDay, onFilters}) {
  const {t, i18n} = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const navigation = useNavigation();
  const {can, workspace} = useWorkspace();
  const anyStatus = omit(filters, ['status']);
  const inMonth = {...anyStatus, ...periodOf(day, 'month')};
  const totals = useFigures(expenseTotalsIn, inMonth);
  const byStatus = groupBy(
    useFigures(expensesIn, inMonth) ?? [],
    ({status}) => status,
  );
  const previous = stepMonth(day, -1);
  const change = Math.round(
    useFigures(comparisonIn, {
      ...anyStatus,
      period: 'month',
      previous,
      current: day,
    })?.total.percentage,
  );

  const figureFor = (status, variant) => (
    <Touchable
      style={styles.figure}
      onPress={() => onFilters({...anyStatus, status})}>
      <Text variant="caption" color="muted">
        {t(`common.status.${status}`)}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={1.2}>
        {totals ? format.money(totals[status].amount, workspace.currency) : '—'}
      </Text>
      {totals?.[status].others.length > 0 && (
        <Text variant="caption" color="muted">
          {format.others(totals[status])}
        </Text>
      )}
    </Touchable>
  );

  return (
    <Card>
      <View>
        <MonthStepper day={day} onChange={onDay} />
        <View style={styles.line}>
          {figureFor('unpaid', 'title')}
          {totals && !isZero(totals.planned) && figureFor('planned', 'heading')}
          {figureFor('paid', 'heading')}
        </View>
        <View aria-hidden style={styles.bar}>
          {Object.entries(BAR_COLORS)
            .filter(([status]) => byStatus[status])
            .map(([status, color]) => (
              <View
                key={status}
                style={{
                  flexGrow: Number(
                    totalIn(workspace.currency, byStatus[status]).amount,
                  ),
                  backgroundColor: colors[color],
                }}
              />
            ))}
        </View>
        {can('seeReports') && (
          <View style={[styles.line, styles.comparison]}>
            <Text variant="caption" color="muted" style={styles.change}>
              {Boolean(change) &&
                t(change > 0 ? 'expenses.moreThan' : 'expenses.lessThan', {
                  percent: Math.abs(change).toLocaleString(i18n.language),
                  month: format.day(previous, 'month'),
                })}
            </Text>
            <Button
              look="text"
              title={t('common.screens.Compare')}
              onPress={() => navigation.navigate('Compare')}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
    paddingHorizontal: space.gap,
  },
  figure: {minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE},
  bar: {
    height: 6,
    flexDirection: 'row',
    gap: 2,
    margin: space.gap,
    marginTop: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  comparison: {alignItems: 'center', marginTop: -space.gap},
  change: {flex: 1},
});
