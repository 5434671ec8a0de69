import {monthOf, periodOf} from '@foredue/domain/dates';
import {expenseTotalsIn} from '@foredue/domain/figures';
import {expensesIn} from '@foredue/domain/lists';
import {isZero} from '@foredue/domain/money';
import {withUnpaidAsOwed} from '@foredue/domain/status';
import {omit} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AddButton from '../../components/AddButton';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import {ActiveFilters} from '../../components/Filters';
import List from '../../components/List';
import Screen from '../../components/Screen';
import SideBySide from '../../components/SideBySide';
import MonthStepper from '../../components/dates/MonthStepper';
import {useAdding} from '../../hooks/useAdding';
import {useFilterAction} from '../../hooks/useFilterAction';
import {useFigures, useList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import {renderActionableRow} from '../calendar/ActionableRow';

const NO_FILTERS = {};
const FILTERS = ['status', 'companyId', 'branchId', 'categoryId'];

function Totals({day, filters, onChange}) {
  const {t} = useTranslation();
  const anyStatus = omit(filters, ['status']);
  const totals = useFigures(expenseTotalsIn, {
    ...anyStatus,
    ...periodOf(day, 'month'),
  });
  const figureFor = status => (
    <Figure
      label={t(`common.status.${status}`)}
      total={totals?.[status]}
      onPress={() => onChange({...anyStatus, status})}
    />
  );
  return (
    <View style={styles.totals}>
      <SideBySide>
        {figureFor('unpaid')}
        {figureFor('paid')}
      </SideBySide>
      {totals && !isZero(totals.planned) && figureFor('planned')}
    </View>
  );
}

export default function ExpensesScreen({navigation, route}) {
  const {t} = useTranslation();
  const {today, can} = useWorkspace();
  // The month and filters live in the route, so that the Dashboard can set them.
  const {day = today, filters = NO_FILTERS} = route.params ?? {};
  const setFilters = next => navigation.setParams({filters: next});
  const list = useList(expensesIn, {
    ...withUnpaidAsOwed(filters),
    ...periodOf(day, 'month'),
  });
  const add = useAdding('expense', {
    dueDate: monthOf(day) === monthOf(today) ? today : day,
  });
  const filtering = {
    names: FILTERS,
    kind: 'expense',
    filters,
    onChange: setFilters,
  };

  return (
    <Screen
      title={t('common.screens.Expenses')}
      actions={[
        can('seeReports') && {
          title: t('common.screens.Compare'),
          onPress: () => navigation.navigate('Compare'),
        },
        useFilterAction(filtering),
      ]}
      overlap={
        <Card>
          <MonthStepper
            day={day}
            onChange={next => navigation.setParams({day: next})}
          />
        </Card>
      }>
      <ActiveFilters {...filtering} />
      <List
        startsOverWith={JSON.stringify([day, filters])}
        list={list}
        renderItem={renderActionableRow}
        ListHeaderComponent={
          <Totals day={day} filters={filters} onChange={setFilters} />
        }
        empty={{
          icon: 'wallet-outline',
          title: t(
            Object.keys(filters).length > 0
              ? 'expenses.noMatches'
              : 'expenses.empty',
          ),
          action: add,
        }}
      />
      {add && list.data?.length !== 0 && <AddButton {...add} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: {gap: space.gap, marginBottom: space.gap},
});
