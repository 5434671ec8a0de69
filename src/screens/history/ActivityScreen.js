import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Entry from './Entry';
import {useActivity} from './useHistory';

const SCREENS = {document: 'Document', expense: 'Expense'};

export default function ActivityScreen({navigation}) {
  const {t} = useTranslation();

  function renderEntry({item}) {
    const {kind, recordId, count} = item;
    const title = item.title || t(`history.kinds.${kind}`);
    return (
      <Entry
        entry={item}
        recordId={recordId}
        subject={
          count > 1 ? t('history.andMore', {title, more: count - 1}) : title
        }
        {...(recordId &&
          SCREENS[kind] && {
            onPress: () => navigation.push(SCREENS[kind], {id: recordId}),
          })}
      />
    );
  }

  return (
    <Screen title={t('common.screens.Activity')}>
      <List
        list={useActivity()}
        renderItem={renderEntry}
        empty={{
          icon: 'history',
          title: t('history.none'),
          text: t('history.noneText'),
        }}
      />
    </Screen>
  );
}
