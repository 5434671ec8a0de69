import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Entry from './Entry';
import {useHistory} from './useHistory';

export default function HistoryScreen({route: {params: record}}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('history.title')} subtitle={record.title}>
      <List
        list={useHistory(record)}
        renderItem={({item}) => <Entry entry={item} recordId={record.id} />}
        empty={{
          icon: 'history',
          title: t('history.none'),
          text: t('history.noneText'),
        }}
      />
    </Screen>
  );
}
