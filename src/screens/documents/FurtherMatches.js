import {documentsIn} from '@foredue/domain/lists';
import {useNavigation} from '@react-navigation/native';
import {differenceBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {searchFiles} from '../../api/files';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import {joined} from '../../hooks/useFormat';
import {useFinder, useList} from '../../hooks/useRecords';
import {IN_MEMORY_ONLY, useServerQuery} from '../../hooks/useServerQuery';
import {useSettled} from '../../hooks/useSettled';
import {space} from '../../styles/theme';

const SHORTEST_QUERY = 2;

function useFileMatches(typed) {
  const q = useSettled(typed, 300);
  const {data, error} = useServerQuery(
    ['search', q],
    client => searchFiles(client, q),
    {...IN_MEMORY_ONLY, enabled: q.length >= SHORTEST_QUERY},
  );
  return {matches: (q === typed && data?.items) || [], error};
}

/** What a search finds beyond the `shown` documents: archived ones, and words inside files. */
export default function FurtherMatches({filters, shown, onShowArchived}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const find = useFinder();
  const {data: archived = []} = useList(documentsIn, {
    ...filters,
    status: 'archived',
  });
  const count = differenceBy(
    archived,
    shown,
    ({lastingId}) => lastingId,
  ).length;
  const {matches, error} = useFileMatches(filters.q);
  const inFiles = matches.filter(({documentId}) => find(documentId));

  return (
    <View style={styles.further}>
      {count > 0 && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          text={t('documents.archivedMatches', {count})}
          onPress={onShowArchived}
        />
      )}
      {error && (
        <Text variant="caption" color="muted">
          {t('documents.filesNotSearched')}
        </Text>
      )}
      {inFiles.length > 0 && (
        <Section title={t('documents.insideFiles')}>
          <Card>
            {inFiles.map(({documentId: id, snippet, ...place}) => {
              const {title, holder, fileKeys, status} = find(id);
              return (
                <Row
                  key={place.fileKey}
                  icon="text-search"
                  title={joined(title, holder)}
                  detail={joined(
                    status === 'archived' && t('common.status.archived'),
                    t('files.page', place),
                    snippet,
                  )}
                  onPress={() =>
                    navigation.navigate('Viewer', {
                      id,
                      title,
                      fileKeys,
                      ...place,
                    })
                  }
                />
              );
            })}
          </Card>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  further: {gap: space.s, marginTop: space.gap},
});
