import {addDays, periodOf} from '@foredue/domain/dates';
import {comparisonIn} from '@foredue/domain/figures';
import {formatPeriod} from '@foredue/domain/reports';
import {withUnpaidAsOwed} from '@foredue/domain/status';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import {ActiveFilters} from '../../components/Filters';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import SideBySide from '../../components/SideBySide';
import {useFilterAction} from '../../hooks/useFilterAction';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {PeriodChips} from './ChoiceChips';
import Comparison from './Comparison';
import PeriodPicker from './PeriodPicker';

const FILTERS = ['status', 'companyId', 'branchId'];

/** The month, quarter or year that holds today, and the one before it. */
function latestTwo(period, today) {
  const current = periodOf(today, period).from;
  const previous = periodOf(addDays(current, -1), period).from;
  return {period, previous, current};
}

export default function CompareScreen() {
  const {t, i18n} = useTranslation();
  const {today} = useWorkspace();
  const [chosen, setChosen] = useState(() => latestTwo('month', today));
  const [filters, setFilters] = useState({});
  const filtering = {
    names: FILTERS,
    kind: 'expense',
    filters,
    onChange: setFilters,
  };
  const filterAction = useFilterAction(filtering);
  const data = useFigures(comparisonIn, {
    ...chosen,
    ...withUnpaidAsOwed(filters),
  });
  const {period, previous, current} = chosen;
  const nameOf = from => formatPeriod({period, from}, i18n.language);
  const names = {previous: nameOf(previous), current: nameOf(current)};

  return (
    <Screen title={t('common.screens.Compare')} actions={[filterAction]}>
      <ActiveFilters {...filtering} />
      <Scroll>
        <PeriodChips
          value={period}
          onChange={next => setChosen(latestTwo(next, today))}
        />
        <SideBySide>
          {['previous', 'current'].map(side => (
            <PeriodPicker
              key={side}
              label={t(`reports.${side}`)}
              period={period}
              value={chosen[side]}
              onChange={day => setChosen({...chosen, [side]: day})}
            />
          ))}
        </SideBySide>
        <Loaded query={{data}}>
          {comparison =>
            comparison.categories.length + comparison.others.length > 0 ? (
              <Comparison {...comparison} names={names} />
            ) : (
              <EmptyState
                icon="compare-horizontal"
                title={t('reports.nothingToCompare')}
                text={t('reports.nothingToCompareText')}
              />
            )
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}
