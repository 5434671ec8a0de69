import {calendarItemsIn} from '@foredue/domain/lists';
import {useTranslation} from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import {useAdding} from '../../hooks/useAdding';
import {useDayGroups} from '../../hooks/useGroups';
import {useList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {renderActionableRow} from './ActionableRow';

export default function AgendaView({filters}) {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  return (
    <GroupedList
      list={useList(calendarItemsIn, {...filters, from: today})}
      groupsOf={useDayGroups()}
      renderRow={renderActionableRow}
      empty={{
        icon: 'calendar-check-outline',
        title: t('calendar.nothingAhead'),
        action: useAdding('document'),
      }}
    />
  );
}
