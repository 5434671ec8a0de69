import {documentsIn} from '@foredue/domain/lists';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AddButton from '../../components/AddButton';
import {ActiveFilters, FilterSheet} from '../../components/Filters';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Text from '../../components/Text';
import {useAdding} from '../../hooks/useAdding';
import {useRecentDocuments} from '../../hooks/useRecentDocuments';
import {useList} from '../../hooks/useRecords';
import {useSettled} from '../../hooks/useSettled';
import {useSheets} from '../../hooks/useSheets';
import {radius, space, themed} from '../../styles/theme';
import SelectableDocument from './SelectableDocument';
import SelectionActions from './SelectionActions';
import StatusChips from './StatusChips';
import {useSelection} from './useSelection';

const NO_FILTERS = {};
const FILTERS = [
  'status',
  'notStarted',
  'expiresFrom',
  'expiresTo',
  'companyId',
  'branchId',
  'categoryId',
  'holder',
  'responsibleUid',
];

export default function DocumentsScreen({navigation, route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const sheets = useSheets();
  const add = useAdding('document');
  const recent = useRecentDocuments();
  // The filters live in the route, so that the Dashboard can set them.
  const {filters = NO_FILTERS, openedAt} = route.params ?? {};
  const setFilters = next => next && navigation.setParams({filters: next});
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState('asc');
  const [isSearching, setIsSearching] = useState(false);
  const selection = useSelection();

  const wanted = useMemo(
    () => ({...filters, q: query || undefined}),
    [filters, query],
  );
  const list = useList(documentsIn, {...wanted, order});
  // Settled, so that a tap which takes the focus away still lands on its row.
  const showsRecent = useSettled(isSearching) && !query && recent.length > 0;
  const isNarrowed = Object.values(wanted).some(Boolean);
  const filtering = {names: FILTERS, kind: 'document', filters};

  const renderItem = useCallback(
    ({item}) => <SelectableDocument document={item} selection={selection} />,
    [selection],
  );

  return (
    <Screen
      title={
        selection.isOn
          ? t('documents.selected', {count: selection.ids.length})
          : t('common.screens.Documents')
      }
      actions={
        selection.isOn
          ? [
              {
                title: t('common.all'),
                label: t('documents.selectAll'),
                onPress: () => selection.select(list.data.map(({id}) => id)),
              },
              {title: t('common.cancel'), onPress: selection.clear},
            ]
          : [
              list.data?.length > 1 && {
                title: t('documents.select'),
                onPress: () => selection.select([]),
              },
              {
                icon:
                  order === 'asc'
                    ? 'sort-calendar-ascending'
                    : 'sort-calendar-descending',
                label: t(
                  order === 'asc'
                    ? 'documents.sortLatest'
                    : 'documents.sortSoonest',
                ),
                onPress: () => setOrder(order === 'asc' ? 'desc' : 'asc'),
              },
            ]
      }
      overlap={
        <View style={styles.tools}>
          <View style={styles.search}>
            <SearchField
              key={openedAt}
              placeholder={t('documents.search')}
              onSearch={setQuery}
              onFocusChange={setIsSearching}
            />
          </View>
          <IconButton
            icon="tune-variant"
            color="onPrimary"
            label={t('common.filters')}
            style={styles.filter}
            onPress={async () =>
              setFilters(await sheets.open(FilterSheet, filtering))
            }
          />
        </View>
      }
      footer={selection.isOn && <SelectionActions selection={selection} />}>
      {showsRecent ? (
        <Text variant="heading" role="heading" style={styles.recent}>
          {t('documents.recent')}
        </Text>
      ) : (
        <>
          <StatusChips
            filters={filters}
            query={wanted.q}
            onChange={setFilters}
          />
          <ActiveFilters
            {...filtering}
            names={FILTERS.filter(
              name => name !== 'status' || filters.status === 'archived',
            )}
            onChange={setFilters}
          />
        </>
      )}
      <List
        startsOverWith={JSON.stringify([wanted, order, showsRecent])}
        list={showsRecent ? {data: recent} : list}
        renderItem={renderItem}
        empty={
          isNarrowed
            ? {
                icon: 'file-search-outline',
                title: t('documents.noMatches'),
                action: {
                  title: t('documents.showAll'),
                  onPress: () =>
                    navigation.setParams({
                      filters: NO_FILTERS,
                      openedAt: Date.now(),
                    }),
                },
              }
            : {
                icon: 'file-document-outline',
                title: t('documents.empty'),
                text: t(
                  add ? 'documents.emptyText' : 'documents.emptyForOthers',
                ),
                action: add,
              }
        }
      />
      {add && !selection.isOn && list.data?.length !== 0 && (
        <AddButton {...add} />
      )}
    </Screen>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    tools: {flexDirection: 'row', gap: space.s},
    search: {flex: 1},
    filter: {
      width: 54,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.outline,
      backgroundColor: colors.primary,
    },
    recent: {paddingHorizontal: space.m, paddingTop: space.gap},
  }),
);
