import {overdueIn} from '@foredue/domain/figures';
import {useTranslation} from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import Screen from '../../components/Screen';
import {useDayGroups} from '../../hooks/useGroups';
import {useList} from '../../hooks/useRecords';
import {renderActionableRow} from './ActionableRow';

export default function OverdueScreen({route}) {
  const {t} = useTranslation();
  const {filters} = route.params;
  const list = useList(overdueIn, filters);
  return (
    <Screen title={t('calendar.overdue')}>
      <GroupedList
        list={list}
        groupsOf={useDayGroups()}
        renderRow={renderActionableRow}
        empty={{
          icon: 'check-circle-outline',
          title: t('calendar.nothingOverdue'),
        }}
      />
    </Screen>
  );
}
