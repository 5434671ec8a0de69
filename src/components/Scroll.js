import {ScrollView, StyleSheet} from 'react-native';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {space} from '../styles/theme';

/** A screen's scrolling content, which can be pulled to refresh. */
export default function Scroll(props) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: space.gap, padding: space.m, paddingTop: space.gap},
});
