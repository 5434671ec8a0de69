import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Entry, {currencyChangeIn} from './Entry';
import {useHistory} from './useHistory';

export default function HistoryScreen({route: {params: record}}) {
  const {t} = useTranslation();
  const history = useHistory(record);
  // An amount is in the currency that the next change of currency replaced.
  const currencyAt = index =>
    history.data.slice(0, index).map(currencyChangeIn).findLast(Boolean)?.from;
  return (
    <Screen title={t('history.title')} subtitle={record.title}>
      <List
        list={history}
        renderItem={({item, index}) => (
          <Entry
            entry={item}
            recordId={record.id}
            currency={currencyAt(index)}
          />
        )}
        empty={{
          icon: 'history',
          title: t('history.none'),
          text: t('history.noneText'),
        }}
      />
    </Screen>
  );
}
