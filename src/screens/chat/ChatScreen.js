import {GENERAL} from '@foredue/domain/schemas/messages';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {showTab} from '../../navigation/targets';
import {space} from '../../styles/theme';
import ThreadRow from './ThreadRow';
import {useThread, useThreads} from './useThreads';

/** The channel comes first, and can be opened before anything has loaded. */
function ListTop() {
  const {t} = useTranslation();
  const {data} = useThread(GENERAL);
  return (
    <View style={styles.top}>
      <ThreadRow thread={data ?? {id: GENERAL}} />
      <Section title={t('chat.documentThreads')} />
    </View>
  );
}

const renderThread = ({item}) => <ThreadRow thread={item} />;

export default function ChatScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.screens.Chat')}>
      <List
        list={useThreads()}
        ListHeaderComponent={ListTop}
        renderItem={renderThread}
        empty={{
          icon: 'message-outline',
          title: t('chat.noThreads'),
          text: t('chat.noThreadsText'),
          action: {
            title: t('chat.seeDocuments'),
            onPress: () => showTab(navigation, 'Documents'),
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {gap: space.gap, paddingBottom: space.s},
});
