import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {space} from '../styles/theme';
import EmptyState from './EmptyState';
import Loaded from './Loaded';

const NOTHING = [];
// Rows arrive above the first one when a search is cleared, and must show.
const STAY_AT_TOP = {disabled: true};

const keyOf = item => item.id;

const Gap = () => <View style={styles.gap} />;

/**
 * A long list of {data, error, loadMore}. `empty` is EmptyState's props. It goes
 * back to its top when `startsOverWith` changes.
 */
export default function List({list, empty, startsOverWith, ...props}) {
  const view = useRef(null);
  useEffect(() => {
    view.current.scrollToTop();
  }, [startsOverWith]);

  return (
    <FlashList
      ref={view}
      data={list.data ?? NOTHING}
      keyExtractor={keyOf}
      onEndReached={list.loadMore}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={
        <Loaded query={list}>{() => <EmptyState {...empty} />}</Loaded>
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={usePullToRefresh()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.m,
    paddingTop: space.s,
    paddingBottom: space.l,
  },
  gap: {height: space.s},
});
