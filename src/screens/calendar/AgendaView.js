import {yearOf} from '@foredue/domain/dates';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import List from '../../components/List';
import Section from '../../components/Section';
import {useAdding} from '../../hooks/useAdding';
import {useFormat} from '../../hooks/useFormat';
import {useRecordList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import {calendarList, dateOf} from '../../sync/lists';
import ActionableRow from './ActionableRow';
import OverdueBanner from './OverdueBanner';

export default function AgendaView({filters}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = useWorkspace();
  const list = useRecordList(
    useMemo(() => calendarList({...filters, from: today}), [filters, today]),
  );

  function renderItem({item, index}) {
    const day = dateOf(item);
    const above = list.data[index - 1];
    const row = <ActionableRow record={item} />;
    if (above && dateOf(above) === day) {
      return row;
    }
    return (
      <Section
        title={format.heading(
          day,
          yearOf(day) === yearOf(today) ? 'weekday' : 'long',
        )}>
        {row}
      </Section>
    );
  }

  return (
    <List
      list={list}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.top}>
          <OverdueBanner before={today} filters={filters} />
        </View>
      }
      empty={{
        icon: 'calendar-check-outline',
        title: t('calendar.nothingAhead'),
        action: useAdding('document'),
      }}
    />
  );
}

const styles = StyleSheet.create({top: {marginBottom: space.xs}});
