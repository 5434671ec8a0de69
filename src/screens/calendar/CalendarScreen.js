import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Chip, {ChipBar} from '../../components/Chip';
import {ActiveFilters} from '../../components/Filters';
import Screen from '../../components/Screen';
import {useFilterAction} from '../../hooks/useFilterAction';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import AgendaView from './AgendaView';
import FeedSheet from './FeedSheet';
import MonthView from './MonthView';
import YearView from './YearView';

const VIEWS = {month: MonthView, agenda: AgendaView, year: YearView};
const FILTERS = ['kind', 'companyId', 'branchId', 'responsibleUid'];

export default function CalendarScreen({navigation, route}) {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  const sheets = useSheets();
  const {view = 'month'} = route.params ?? {};
  const [day, setDay] = useState(today);
  const [filters, setFilters] = useState({});
  const View = VIEWS[view];

  function openMonth(chosen) {
    setDay(chosen);
    navigation.setParams({view: 'month'});
  }

  return (
    <Screen
      title={t('common.screens.Calendar')}
      actions={[
        {title: t('common.distance.today'), onPress: () => openMonth(today)},
        {
          icon: 'calendar-sync-outline',
          label: t('calendar.feed.title'),
          onPress: () => sheets.open(FeedSheet),
        },
        useFilterAction({names: FILTERS, filters, onChange: setFilters}),
      ]}>
      <ChipBar>
        {Object.keys(VIEWS).map(name => (
          <Chip
            key={name}
            title={t(`calendar.views.${name}`)}
            isChosen={name === view}
            onPress={() => navigation.setParams({view: name})}
          />
        ))}
      </ChipBar>
      <ActiveFilters names={FILTERS} filters={filters} onChange={setFilters} />
      <View
        day={day}
        filters={filters}
        onChoose={setDay}
        onOpenMonth={openMonth}
      />
    </Screen>
  );
}
