import {overdueIn} from '@foredue/domain/figures';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../components/Chip';
import {ActiveFilters} from '../../components/Filters';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import Touchable from '../../components/Touchable';
import {useFilterAction} from '../../hooks/useFilterAction';
import {useIsCramped} from '../../hooks/useIsCramped';
import {useFigures} from '../../hooks/useRecords';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {TOUCH_SIZE, space} from '../../styles/theme';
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
  const Content = VIEWS[view];
  const overdue = useFigures(overdueIn, filters)?.length;
  const overdueText = t('calendar.overdueCount', {count: overdue});
  const isCramped = useIsCramped();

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
      <View style={styles.views}>
        {Object.keys(VIEWS).map(name => (
          <Chip
            key={name}
            title={t(`calendar.views.${name}`)}
            isChosen={name === view}
            onPress={() => navigation.setParams({view: name})}
          />
        ))}
        {overdue > 0 && (
          <Touchable
            style={styles.overdue}
            label={overdueText}
            onPress={() => navigation.navigate('Overdue', {filters})}>
            <Tag
              tone="danger"
              title={isCramped ? `! ${overdue}` : overdueText}
            />
          </Touchable>
        )}
      </View>
      <ActiveFilters names={FILTERS} filters={filters} onChange={setFilters} />
      <Content
        day={day}
        filters={filters}
        onChoose={setDay}
        onOpenMonth={openMonth}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: space.m,
    paddingTop: space.xs,
  },
  overdue: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginStart: 'auto',
  },
});
