import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import {joined} from '../../hooks/useFormat';
import {useEdits} from '../../hooks/useServices';
import {space} from '../../styles/theme';
import ForwardingRow from './ForwardingRow';
import {useAddPapers} from './useAddPapers';
import {usePaperWords} from './usePaperWords';
import {usePapers} from './useTray';

/** "To review": the papers that are not filed yet. */
export default function TrayScreen({navigation}) {
  const {t} = useTranslation();
  const list = usePapers();
  const add = useAddPapers();
  const wordsFor = usePaperWords();
  const uploading = useEdits().filter(
    ({kind, state}) => kind === 'paper' && state === 'waiting',
  ).length;
  const open = ({position}) => navigation.navigate('Paper', {position});

  function renderItem({item}) {
    const {detail, tag} = wordsFor(item);
    const title = item.result?.title?.value;
    return (
      <Card>
        <Row
          title={title ?? item.name}
          titleLines={2}
          detail={joined(title && item.name, detail)}
          badge={
            item.scanState === 'pending' && <ActivityIndicator size={16} />
          }
          end={<Tag {...tag} />}
          onPress={() => open(item)}
        />
      </Card>
    );
  }

  return (
    <Screen
      title={t('common.screens.Tray')}
      actions={[{...add, icon: 'plus', label: add.title}]}
      footer={
        list.data?.length > 0 && (
          <Button
            title={t('tray.review', {count: list.data.length})}
            onPress={() => open(list.data[0])}
          />
        )
      }>
      <List
        list={list}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.top}>
            <ForwardingRow />
            {uploading > 0 && (
              <Banner
                tone="primary"
                icon="cloud-upload-outline"
                text={t('tray.uploading', {count: uploading})}
                onPress={() => navigation.navigate('Changes')}
              />
            )}
          </View>
        }
        empty={{
          icon: 'tray',
          title: t('tray.empty'),
          text: t('tray.emptyText'),
          action: add,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({top: {gap: space.s, marginBottom: space.s}});
