import {monthOf, periodOf} from '@foredue/domain/dates';
import {expensesIn} from '@foredue/domain/lists';
import {totalIn} from '@foredue/domain/money';
import {withUnpaidAsOwed} from '@foredue/domain/status';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActiveFilters} from '../../components/Filters';
import GroupedList from '../../components/GroupedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import {useAdding} from '../../hooks/useAdding';
import {useFilterAction} from '../../hooks/useFilterAction';
import {useFormat} from '../../hooks/useFormat';
import {useIsCramped} from '../../hooks/useIsCramped';
import {useList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {renderExpenseRow} from './ExpenseRow';
import MonthSummary from './MonthSummary';

const NO_FILTERS = {};
const FILTERS = ['status', 'companyId', 'branchId', 'categoryId'];
const GROUP_NAMES = {
  overdue: 'overdue',
  unpaid: 'toPay',
  planned: 'planned',
  paid: 'paid',
};

/** A search looks in every month. This month also shows what is overdue from earlier ones. */
function shownExpensesIn(records, {day, ...filters}) {
  if (filters.q) {
    return expensesIn(records, filters);
  }
  const {from, to} = periodOf(day, 'month');
  return monthOf(day) === monthOf(records.today)
    ? expensesIn(records, {...filters, to}).filter(
        ({status, date}) => date >= from || status === 'overdue',
      )
    : expensesIn(records, {...filters, from, to});
}

export default function ExpensesScreen({navigation, route}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today, workspace} = useWorkspace();
  const isCramped = useIsCramped();
  // The month and filters live in the route, so that the Dashboard can set them.
  const {day = today, filters = NO_FILTERS, isSearching} = route.params ?? {};
  const setFilters = next => navigation.setParams({filters: next});
  const [query, setQuery] = useState('');
  const q = (isSearching && query) || undefined;
  const list = useList(shownExpensesIn, {...withUnpaidAsOwed(filters), day, q});
  const add = useAdding('expense', {
    dueDate: monthOf(day) === monthOf(today) ? today : day,
  });
  const filtering = {
    names: FILTERS,
    kind: 'expense',
    filters,
    onChange: setFilters,
  };
  const summary = (
    <MonthSummary
      day={day}
      filters={filters}
      onDay={next => navigation.setParams({day: next})}
      onFilters={setFilters}
    />
  );

  const groupsOf = expenses =>
    Object.entries(GROUP_NAMES).map(([status, name]) => {
      const items = expenses.filter(each => each.status === status);
      return {
        items,
        title: t(`common.status.${name}`),
        note: format.total(totalIn(workspace.currency, items)),
        color: status === 'overdue' ? 'danger' : undefined,
      };
    });

  return (
    <Screen
      title={t('common.screens.Expenses')}
      actions={[
        {
          icon: isSearching ? 'close' : 'magnify',
          label: t(isSearching ? 'expenses.endSearch' : 'common.search'),
          onPress: () => navigation.setParams({isSearching: !isSearching}),
        },
        useFilterAction(filtering),
        add && {...add, label: add.title},
      ]}
      overlap={
        isSearching ? (
          <SearchField
            autoFocus
            placeholder={t('expenses.search')}
            onSearch={setQuery}
          />
        ) : (
          !isCramped && summary
        )
      }>
      <ActiveFilters {...filtering} />
      <GroupedList
        startsOverWith={JSON.stringify([day, filters, q])}
        list={list}
        groupsOf={groupsOf}
        renderRow={renderExpenseRow}
        ListHeaderComponent={isCramped && !isSearching ? summary : null}
        empty={
          q
            ? {icon: 'magnify', title: t('common.noMatches')}
            : {
                icon: 'wallet-outline',
                title: t(
                  Object.keys(filters).length > 0
                    ? 'expenses.noMatches'
                    : 'expenses.empty',
                ),
                action: add,
              }
        }
      />
    </Screen>
  );
}
