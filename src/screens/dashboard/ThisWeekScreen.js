import {thisWeekIn} from '@foredue/domain/figures';
import {useTranslation} from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import Screen from '../../components/Screen';
import {useDayGroups} from '../../hooks/useGroups';
import {useList} from '../../hooks/useRecords';
import {renderActionableRow} from '../calendar/ActionableRow';

export default function ThisWeekScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('dashboard.week.title')}>
      <GroupedList
        list={useList(thisWeekIn)}
        groupsOf={useDayGroups()}
        renderRow={renderActionableRow}
        empty={{icon: 'check-circle-outline', title: t('dashboard.week.none')}}
      />
    </Screen>
  );
}
