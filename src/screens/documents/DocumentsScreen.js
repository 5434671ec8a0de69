import {deadlinesIn} from '@foredue/domain/lists';
import {without} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActiveFilters, FilterSheet} from '../../components/Filters';
import GroupedList from '../../components/GroupedList';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Text from '../../components/Text';
import {useAdding} from '../../hooks/useAdding';
import {useMonthGroups} from '../../hooks/useGroups';
import {useRecentDocuments} from '../../hooks/useRecentDocuments';
import {useList} from '../../hooks/useRecords';
import {useSettled} from '../../hooks/useSettled';
import {useSheets} from '../../hooks/useSheets';
import {radius, space, themed} from '../../styles/theme';
import {useAddMenu} from '../dashboard/useAddMenu';
import DocumentRow from './DocumentRow';
import FurtherMatches from './FurtherMatches';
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
  'order',
];

export default function DocumentsScreen({navigation, route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const sheets = useSheets();
  const add = useAdding('document');
  const addMenu = useAddMenu();
  const monthGroups = useMonthGroups();
  const recent = useRecentDocuments();
  // The filters live in the route, so that the Dashboard can set them.
  const {filters = NO_FILTERS, openedAt, isForSearch} = route.params ?? {};
  const setFilters = next => next && navigation.setParams({filters: next});
  const [query, setQuery] = useState('');

  const [isSearching, setIsSearching] = useState(false);
  const selection = useSelection();

  const wanted = useMemo(
    () => ({...filters, q: query || undefined}),
    [filters, query],
  );
  const list = useList(deadlinesIn, wanted);
  // Settled, so that a tap which takes the focus away still lands on its row.
  const showsRecent = useSettled(isSearching) && !query && recent.length > 0;
  const isNarrowed = Object.values(wanted).some(Boolean);
  const noMatches = {
    icon: 'file-search-outline',
    title: t('documents.noMatches'),
    action: {
      title: t('documents.showAll'),
      onPress: () =>
        navigation.setParams({
          filters: NO_FILTERS,
          openedAt: Date.now(),
          isForSearch: false,
        }),
    },
  };
  const filtering = {names: FILTERS, kind: 'document', filters};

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
              addMenu,
            ]
      }
      overlap={
        <View style={styles.tools}>
          <View style={styles.search}>
            <SearchField
              key={openedAt}
              autoFocus={isForSearch}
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
            names={without(
              FILTERS,
              'notStarted',
              filters.status !== 'archived' && 'status',
            )}
            onChange={setFilters}
          />
        </>
      )}
      <GroupedList
        groupsOf={showsRecent ? undefined : monthGroups}
        startsOverWith={JSON.stringify([wanted, showsRecent])}
        list={showsRecent ? {data: recent} : list}
        renderRow={document => (
          <DocumentRow document={document} selection={selection} />
        )}
        ListFooterComponent={
          query ? (
            <FurtherMatches
              filters={wanted}
              shown={list.data ?? []}
              empty={noMatches}
              onShowArchived={() =>
                setFilters({...filters, status: 'archived'})
              }
            />
          ) : null
        }
        {...(query && {ListEmptyComponent: null})}
        empty={
          isNarrowed
            ? noMatches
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
