import {MAX_FILE_MATCHES} from '@foredue/domain/files';
import {documentsIn} from '@foredue/domain/lists';
import {useNavigation} from '@react-navigation/native';
import {differenceBy, omit} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {searchFiles} from '../../api/files';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import {joined, useFormat} from '../../hooks/useFormat';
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

/** What a search finds beyond the `shown` documents: archived ones, and words inside files. With nothing at all, it is `empty`. */
export default function FurtherMatches({
  filters,
  shown,
  empty,
  onShowArchived,
}) {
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
  const format = useFormat();
  const narrowing = omit(filters, ['q', 'order']);
  const {data: passing = []} = useList(documentsIn, narrowing);
  const inFiles = matches.filter(({documentId}) =>
    Object.values(narrowing).some(Boolean)
      ? passing.includes(find(documentId))
      : find(documentId),
  );

  return (
    <View style={styles.further}>
      {shown.length + count + inFiles.length === 0 && <EmptyState {...empty} />}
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
                  title={joined(title, holder, format.shortPlace(find(id)))}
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
          {matches.length === MAX_FILE_MATCHES && (
            <Text variant="caption" color="muted">
              {t('documents.moreInFiles')}
            </Text>
          )}
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  further: {gap: space.s, marginTop: space.gap},
});
