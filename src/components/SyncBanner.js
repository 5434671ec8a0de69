import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {joined, useFormat} from '../hooks/useFormat';
import {useEdits, useIsOnline, useServices} from '../hooks/useServices';
import {useSettled} from '../hooks/useSettled';
import {TOUCH_SIZE, space, useColors} from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

// An edit that is sent straight away should not flash a banner.
const WAITING_SHOWN_AFTER_MS = 1500;

const lastSyncOf = queries =>
  queries
    .getQueryCache()
    .findAll({queryKey: ['server']})
    .reduce((latest, {state}) => Math.max(latest, state.dataUpdatedAt), 0);

/** Says that the phone is offline, or that edits wait or need a look. */
export default function SyncBanner() {
  const {t} = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const navigation = useNavigation();
  const route = useRoute();
  const {queries} = useServices();
  const isOnline = useIsOnline();
  const edits = useEdits();
  const waiting = edits.filter(({state}) => state === 'waiting').length;
  const toReview = edits.length - waiting;
  const isHeldUp = useSettled(waiting > 0, WAITING_SHOWN_AFTER_MS) || !isOnline;

  const text = joined(
    !isOnline &&
      t('changes.offline', {time: format.instant(lastSyncOf(queries))}),
    isHeldUp && waiting > 0 && t('changes.waiting', {count: waiting}),
    toReview > 0 && t('changes.toReview', {count: toReview}),
  );
  if (!text || route.name === 'Changes') {
    return null;
  }
  const tone = toReview > 0 ? 'warning' : 'neutral';
  return (
    <Touchable
      style={[styles.banner, {backgroundColor: colors[`${tone}Fill`]}]}
      onPress={() => navigation.navigate('Changes')}>
      <Icon
        name={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
        color={tone}
        size={18}
      />
      <Text variant="caption" color={tone} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" color={tone} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  text: {flex: 1},
});
