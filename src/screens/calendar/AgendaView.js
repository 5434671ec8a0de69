import {yearOf} from '@foredue/domain/dates';
import {calendarItemsIn} from '@foredue/domain/lists';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import List from '../../components/List';
import Section from '../../components/Section';
import {useAdding} from '../../hooks/useAdding';
import {useFormat} from '../../hooks/useFormat';
import {useList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import ActionableRow from './ActionableRow';
import OverdueBanner from './OverdueBanner';

export default function AgendaView({filters}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = useWorkspace();
  const list = useList(calendarItemsIn, {...filters, from: today});

  function renderItem({item, index}) {
    const day = item.date;
    const above = list.data[index - 1];
    const row = <ActionableRow record={item} />;
    if (above?.date === day) {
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
