import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import Screen from '../../components/Screen';
import {useRecordList} from '../../hooks/useRecords';
import {calendarList} from '../../sync/lists';
import {renderActionableRow} from './ActionableRow';

export default function OverdueScreen({route}) {
  const {t} = useTranslation();
  const {filters} = route.params;
  const list = useRecordList(
    useMemo(() => calendarList({...filters, owed: true}), [filters]),
  );
  return (
    <Screen title={t('calendar.overdue')}>
      <List
        list={list}
        renderItem={renderActionableRow}
        empty={{
          icon: 'check-circle-outline',
          title: t('calendar.nothingOverdue'),
        }}
      />
    </Screen>
  );
}
